import net from 'node:net';
import path from 'node:path';
import {selectAnalyses} from '../../store/history';
import {findText, pressButton, pressRole, renderReport} from '../render-app';

const {fetch: fetchFile, WebSocket, XMLHttpRequest} = global;

// The mock also records a request whose failure the app would ignore.
const refuseRequest = jest.fn(() => {
  throw new TypeError('Network request failed');
});

beforeEach(() => {
  refuseRequest.mockClear();
  jest.spyOn(net.Socket.prototype, 'connect').mockImplementation(refuseRequest);
  Object.assign(global, {
    // Skia reads sandbox files through fetch under Jest.
    fetch: async url =>
      String(url).startsWith('file://') ? fetchFile(url) : refuseRequest(url),
    WebSocket: refuseRequest,
    XMLHttpRequest: refuseRequest,
  });
});

afterEach(() => {
  net.Socket.prototype.connect.mockRestore();
  Object.assign(global, {fetch: fetchFile, WebSocket, XMLHttpRequest});
});

const analyzeAndExport = async () => {
  const app = await renderReport();
  await pressButton('Export');
  await pressRole('radio', 'Both');
  await pressButton('Share');
  await findText('Export ready');
  return app;
};

it('completes an analysis without a network', async () => {
  const {store} = await renderReport();

  expect(selectAnalyses(store.getState())).toMatchObject([
    {status: 'complete'},
  ]);
});

it('exports the photo and both reports without a network', async () => {
  const {services} = await analyzeAndExport();

  const extensions = services.shareSheet.sharedFiles.map(({name}) =>
    path.extname(name),
  );
  expect(extensions).toEqual(['.jpg', '.pdf', '.json']);
});

it('attempts no network request', async () => {
  await analyzeAndExport();

  expect(refuseRequest).not.toHaveBeenCalled();
});
