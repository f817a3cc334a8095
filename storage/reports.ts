import pick from 'lodash/pick';
import {type Analysis, type Report, type Step, STEPS} from '../analysis/types';
import type {KeyValueStore} from '../services/KeyValueStore';
import {getRecordKey} from './recordKeys';
import {isReport} from './reportSchema';
import {parseVersioned, serializeVersioned} from './versionedJson';

export const EMPTY_REPORT: Report = {
  imageInfo: null,
  detections: null,
  textBlocks: null,
  swatches: null,
  histogram: null,
  quality: null,
  exif: null,
};

const STEP_FIELDS: Record<Step, (keyof Report)[]> = {
  info: ['imageInfo'],
  objects: ['detections'],
  text: ['textBlocks'],
  color: ['swatches', 'histogram'],
  quality: ['quality'],
  metadata: ['exif'],
};

export const writeReport = async (
  keyValueStore: KeyValueStore,
  id: string,
  report: Report,
) => {
  // JSON turns NaN into null, so one bad result would damage the whole report.
  if (!isReport(report)) {
    throw new Error(`Report ${id} does not match the stored format`);
  }
  await keyValueStore.setItem(
    getRecordKey('report', id),
    serializeVersioned(report),
  );
};

/**
 * Resolves to the results of the steps that analysis lists as done. The stored
 * report has more if the summary write that followed it failed.
 */
export const readReport = async (
  keyValueStore: KeyValueStore,
  {id, stepStatus}: Analysis,
): Promise<Report> => {
  const text = await keyValueStore.getItem(getRecordKey('report', id));
  const result = parseVersioned(text, isReport);
  if ('reason' in result) {
    throw new Error(`Report ${id} is unreadable: ${result.reason}`);
  }
  const doneSteps = STEPS.filter(step => stepStatus[step] === 'done');
  const doneFields = doneSteps.flatMap(step => STEP_FIELDS[step]);
  return {...EMPTY_REPORT, ...pick(result.data, doneFields)};
};
