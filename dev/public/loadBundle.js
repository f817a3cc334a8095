// The phone's transform profile, which also leaves modern syntax in place.
const BUNDLE_QUERY = 'platform=web&unstable_transformProfile=hermes-stable';

/** Metro answers a failed build with JSON that holds the compiler's message. */
const readLoadError = async url => {
  const response = await fetch(url);
  const {message = ''} = await response.json().catch(() => ({}));
  const [summary] = message.split('\n');
  return new Error(`GET ${url} returned ${response.status}. ${summary}`);
};

const loadScript = url =>
  new Promise((resolve, reject) => {
    const script = document.createElement('script');
    script.src = url;
    script.onload = resolve;
    script.onerror = () => readLoadError(url).then(reject, reject);
    document.head.append(script);
  });

const startFileWorker = async () => {
  const {serviceWorker} = navigator;
  await serviceWorker.register('fileWorker.js');
  const {active} = await serviceWorker.ready;
  // A page has no controller on its first visit and after a hard reload.
  if (serviceWorker.controller === null) {
    await new Promise(resolve => {
      serviceWorker.oncontrollerchange = resolve;
      active.postMessage('claim');
    });
  }
};

const loadCanvasKit = async () => {
  await loadScript('/node_modules/canvaskit-wasm/bin/full/canvaskit.js');
  window.CanvasKit = await window.CanvasKitInit();
  // Skia tags its sRGB canvases as Display P3, which would oversaturate them.
  delete WebGL2RenderingContext.prototype.drawingBufferColorSpace;
  // This turns off React's performance tracks. They list each changed prop's
  // contents, and a Skia object leads to every byte of CanvasKit's heap.
  console.timeStamp = undefined;
};

/** Runs an entry point after the globals that its modules read at import. */
export const loadBundle = async entryPath => {
  window.global = window;
  await Promise.all([
    startFileWorker(),
    loadCanvasKit(),
    loadScript('/node_modules/libheif-js/libheif-wasm/libheif-bundle.js'),
    ...[...document.fonts].map(font => font.load()),
  ]);
  await loadScript(`/${entryPath}.bundle?${BUNDLE_QUERY}`);
};
