import orderBy from 'lodash/orderBy';
import type {Box} from '../geometry';
import {clampBox, computeArea, computeOverlapRatio} from './boxes';
import {formatLabel, isCategoryLabel} from './labels';
import type {
  Classification,
  ClassifiedRegion,
  Detection,
  RawDetections,
} from './types';

export const MIN_CONFIDENCE = 0.1;
const MAX_DETECTION_COUNT = 20;
const MIN_DUPLICATE_OVERLAP = 0.6;

const sortDetections = (detections: Detection[]): Detection[] =>
  orderBy(
    detections,
    ['confidence', ({label}) => isCategoryLabel(label)],
    ['desc', 'asc'],
  );

const createDetections = (
  classifications: Classification[],
  box: Box | null,
): Detection[] =>
  classifications
    .filter(({confidence}) => confidence >= MIN_CONFIDENCE)
    .map(({identifier, confidence}): Detection => ({
      label: formatLabel(identifier),
      kind: box ? 'object' : 'scene',
      confidence,
      box,
    }))
    .filter(({label}) => label !== '');

/** Returns the region's best label, or nothing. */
const labelRegion = (region: ClassifiedRegion): Detection[] => {
  const box = clampBox(region.box);
  return computeArea(box) > 0
    ? sortDetections(createDetections(region.classifications, box)).slice(0, 1)
    : [];
};

// Separate boxes with one label are separate objects, such as two dogs.
const isDuplicate = (first: Detection, second: Detection): boolean =>
  first.label === second.label &&
  (first.box === null ||
    second.box === null ||
    computeOverlapRatio(first.box, second.box) >= MIN_DUPLICATE_OVERLAP);

/** Keeps the first of each set of duplicates, with the set's highest confidence. */
const mergeDuplicates = (detections: Detection[]): Detection[] => {
  const merged: Detection[] = [];
  for (const detection of detections) {
    const match = merged.find(other => isDuplicate(other, detection));
    if (match) {
      match.confidence = Math.max(match.confidence, detection.confidence);
    } else {
      merged.push({...detection});
    }
  }
  return merged;
};

export const buildDetections = (raw: RawDetections): Detection[] => {
  const objects = sortDetections(raw.regions.flatMap(labelRegion));
  const scenes = createDetections(raw.scene, null);
  const detections = mergeDuplicates([...objects, ...scenes]);
  return sortDetections(detections).slice(0, MAX_DETECTION_COUNT);
};
