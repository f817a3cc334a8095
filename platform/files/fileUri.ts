const FILE_SCHEME = 'file://';

export const convertPathToUri = (path: string) =>
  FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');

/** blob-util takes paths: it never decodes a URI, and on iOS never strips its scheme. */
export const convertUriToPath = (uri: string) => {
  if (!uri.startsWith(FILE_SCHEME)) {
    throw new Error(`uri must start with ${FILE_SCHEME}, got ${uri}`);
  }
  return decodeURIComponent(uri.slice(FILE_SCHEME.length));
};
