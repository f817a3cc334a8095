import {formatPercent} from '../../../analysis/format/values';
import type {Box} from '../../../analysis/geometry';
import type {Detection} from '../../../analysis/objects/types';
import {findSharpTiles} from '../../../analysis/quality/focusMap';
import type {Report} from '../../../analysis/types';
import type {ReportView} from '../useReportView';

/** An area that is outlined on the photo. */
export interface Region {
  kind: 'object' | 'text' | 'focus';
  box: Box;
  label?: string;
  isHighlighted?: boolean;
}

const WHOLE_PHOTO: Box = {x: 0, y: 0, w: 1, h: 1};

const buildObjectRegion = ({box, label, confidence}: Detection): Region => ({
  kind: 'object',
  box: box ?? WHOLE_PHOTO,
  label: `${label} ${formatPercent(confidence)}`,
});

const getObjectRegions = (
  detections: Detection[],
  {highlightedIndex, areBoxesVisible}: ReportView,
): Region[] => {
  if (highlightedIndex !== null) {
    return [
      {...buildObjectRegion(detections[highlightedIndex]), isHighlighted: true},
    ];
  }
  if (!areBoxesVisible) {
    return [];
  }
  // Reversed, so that the most confident label is drawn on top.
  return detections
    .filter(({box}) => box !== null)
    .map(buildObjectRegion)
    .reverse();
};

export const getVisibleRegions = (
  {detections, textBlocks, quality}: Report,
  view: ReportView,
): Region[] => {
  if (view.tab === 'objects' && detections) {
    return getObjectRegions(detections, view);
  }
  if (view.tab === 'text' && textBlocks) {
    return textBlocks.map(({box}, index) => ({
      kind: 'text',
      box,
      isHighlighted: index === view.highlightedIndex,
    }));
  }
  if (view.tab === 'quality' && view.qualityOverlay === 'focus' && quality) {
    return findSharpTiles(quality).map(box => ({kind: 'focus', box}));
  }
  return [];
};
