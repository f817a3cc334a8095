// Serves the FileStore stand-in's files, so that Image and Skia load its URIs.
const readFile = async url =>
  (await caches.match(url)) ?? new Response(null, {status: 404});

self.addEventListener('fetch', event => {
  const {url} = event.request;
  if (url.startsWith(`${location.origin}/files/`)) {
    event.respondWith(readFile(url));
  }
});

self.addEventListener('message', event => {
  event.waitUntil(self.clients.claim());
});
