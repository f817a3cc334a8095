import {toBase64} from '@exodus/bytes/base64.js';
import {strToU8} from 'fflate';
import type {Analysis} from '../analysis/types';
import {getDefaultExportOptions} from '../export/defaultOptions';
import {createStore} from '../store/createStore';
import {selectAnalysis} from '../store/history';
import {selectImportFailure} from '../store/imports';
import {deleteAnalysis} from '../store/thunks/deleteAnalysis';
import {exportAnalysis} from '../store/thunks/exportAnalysis';
import {importPhoto} from '../store/thunks/importPhoto';
import {launchApp} from '../store/thunks/launchApp';
import {pickPhoto} from '../store/thunks/pickPhoto';
import {strings} from '../views/home/strings';
import {readBlob} from './stand-ins/blobStorage';
import {createServices} from './stand-ins/createServices';

interface OutputFile {
  name: string;
  base64: string;
}

let sharedUris: string[] = [];

const store = createStore({
  ...createServices(),
  shareSheet: {
    shareFiles: async uris => {
      sharedUris = uris;
    },
  },
});

const readOutputFile = async (uri: string, baseName: string) => {
  const blob = await readBlob(uri);
  return {
    name: baseName + uri.slice(uri.lastIndexOf('.')),
    base64: toBase64(new Uint8Array(await blob.arrayBuffer())),
  };
};

/** Resolves to the URIs of the image and the JSON report. */
const exportFiles = async (analysis: Analysis, stripGps: boolean) => {
  const defaultOptions = getDefaultExportOptions(analysis);
  const errorCode = await store.dispatch(
    exportAnalysis({
      analysisId: analysis.id,
      options: {...defaultOptions, stripGps, reportFormat: 'json'},
      destination: 'share',
    }),
  );
  if (errorCode) {
    throw new Error(`Export with stripGps ${stripGps} failed: ${errorCode}`);
  }
  return sharedUris;
};

const buildResultFiles = async (analysis: Analysis): Promise<OutputFile[]> => {
  if (analysis.status !== 'complete') {
    throw new Error(`stepStatus is ${JSON.stringify(analysis.stepStatus)}`);
  }
  const [imageUri, reportUri] = await exportFiles(analysis, false);
  const strippedUris = await exportFiles(analysis, true);
  return Promise.all([
    readOutputFile(imageUri, 'image'),
    readOutputFile(reportUri, 'report'),
    ...strippedUris.map(uri => readOutputFile(uri, 'stripped')),
  ]);
};

const buildRefusalFile = (): OutputFile => {
  const errorCode = selectImportFailure(store.getState())?.errorCode;
  const {title, message} = strings.getImportError(errorCode ?? 'unknown');
  const text = `${title}\n${message}\n`;
  return {name: 'error.txt', base64: toBase64(strToU8(text))};
};

/** Opens the file chooser, then imports, analyzes and exports the chosen file. */
const processPickedPhoto = async (): Promise<OutputFile[]> => {
  const photo = await store.dispatch(pickPhoto('library'));
  if (!photo) {
    throw new Error('pickPhoto resolved to null');
  }
  const {analysisId, completion} = store.dispatch(
    importPhoto(photo, 'library'),
  );
  await completion;
  const analysis = selectAnalysis(store.getState(), analysisId);
  if (!analysis) {
    return [buildRefusalFile()];
  }
  try {
    return await buildResultFiles(analysis);
  } finally {
    await store.dispatch(deleteAnalysis(analysisId));
  }
};

// scripts/corpus.mjs calls this once for each file.
Object.assign(window, {processPickedPhoto});
store.dispatch(launchApp());
