import {readBlob} from './blobStorage';

export const downloadFile = async (uri: string) => {
  const link = document.createElement('a');
  // A download bypasses the service worker, so it needs an object URL.
  link.href = URL.createObjectURL(await readBlob(uri));
  link.download = decodeURIComponent(uri.slice(uri.lastIndexOf('/') + 1));
  link.click();
  URL.revokeObjectURL(link.href);
};
