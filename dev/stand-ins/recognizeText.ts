import once from 'lodash/once';
import {createWorker, OEM, PSM} from 'tesseract.js';
import type {TextLine} from '../../analysis/text/types';
import {readBlob} from './blobStorage';
import {parseTesseractTsv} from './parseTesseractTsv';

const SAUVOLA_THRESHOLDING = '2';

const getWorker = once(async () => {
  const worker = await createWorker('eng', OEM.LSTM_ONLY, {
    workerPath: '/textWorker.js',
    workerBlobURL: false,
    corePath: '/node_modules/tesseract.js-core',
    langPath: '/node_modules/@tesseract.js-data/eng/4.0.0_best_int',
    cacheMethod: 'none',
  });
  await worker.setParameters({
    tessedit_pageseg_mode: PSM.AUTO,
    thresholding_method: SAUVOLA_THRESHOLDING,
  });
  return worker;
});

export const recognizeText = async (uri: string): Promise<TextLine[]> => {
  const [worker, blob] = await Promise.all([getWorker(), readBlob(uri)]);
  // The `blocks` output is invalid JSON for some photos without text.
  const {data} = await worker.recognize(blob, {}, {tsv: true});
  return parseTesseractTsv(data.tsv ?? '');
};
