// Runs CenterNet off the main thread, as a phone runs its models.
import {Human} from '/node_modules/@vladmandic/human/dist/human.esm.js';

const DISABLED = {enabled: false};

const human = new Human({
  backend: 'wasm',
  wasmPath: '/node_modules/@tensorflow/tfjs-backend-wasm/dist/',
  modelBasePath: '/node_modules/@vladmandic/human/models/',
  cacheModels: false,
  // Otherwise a similar photo gets the previous photo's result.
  cacheSensitivity: 0,
  warmup: 'none',
  object: {enabled: true, minConfidence: 0.3, maxDetected: 20},
  body: DISABLED,
  face: DISABLED,
  filter: DISABLED,
  gesture: DISABLED,
  hand: DISABLED,
});

self.onmessage = async ({data: imageData, ports: [replyPort]}) => {
  // The lock serializes requests, because detect() keeps state between awaits.
  const {object, error} = await navigator.locks
    .request('detector', () => human.detect(imageData))
    .catch(cause => ({error: String(cause)}));
  replyPort.postMessage({objects: object, error});
};
