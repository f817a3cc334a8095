/** public/fileWorker.js serves the URIs below this one. */
export const ROOT_DIRECTORY_URI = `${location.origin}/files`;
export const TEMPORARY_DIRECTORY_URI = `${ROOT_DIRECTORY_URI}/temporary`;

const cachePromise = caches.open('files');

export const readBlob = async (uri: string) => {
  const cache = await cachePromise;
  const response = await cache.match(uri);
  if (!response) {
    throw new Error(`No file exists at ${uri}`);
  }
  return response.blob();
};

export const writeBlob = async (uri: string, blob: Blob) => {
  const cache = await cachePromise;
  await cache.put(uri, new Response(blob));
};

export const removeBlob = async (uri: string) => {
  const cache = await cachePromise;
  await cache.delete(uri);
};

/** Returns the URI of every entry below directoryUri, at any depth. */
export const listBlobUris = async (directoryUri: string) => {
  const cache = await cachePromise;
  const uris = (await cache.keys()).map(request => request.url);
  return uris.filter(uri => uri.startsWith(`${directoryUri}/`));
};

/** Resolves to the new file's URI. */
export const writeTemporaryBlob = async (blob: Blob) => {
  const uri = `${TEMPORARY_DIRECTORY_URI}/${crypto.randomUUID()}`;
  await writeBlob(uri, blob);
  return uri;
};
