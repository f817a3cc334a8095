import {
  configureStandIns,
  importPhoto,
  pressButton,
} from '../preview/actions.mjs';
import {openTab, scrollBy} from './actions.mjs';
import {createPageLines, NO_DETECTIONS, TWENTY_DETECTIONS} from './results.mjs';

export const captureEdgeCases = async ({page, captureState, photos}) => {
  await importPhoto(page, photos.portrait);
  await captureState('report-portrait-photo');
  await pressButton(page, 'Back');

  await configureStandIns(page, {detections: TWENTY_DETECTIONS});
  await importPhoto(page, photos.panorama);
  await captureState('report-panorama');
  await openTab(page, 'Objects');
  await scrollBy(page, 290);
  await captureState('report-20-labels');
  await openTab(page, 'Metadata');
  await captureState('report-long-values');
  await pressButton(page, /^Browse/);
  await captureState('report-long-tag-values');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');

  await configureStandIns(page, {detections: NO_DETECTIONS});
  await importPhoto(page, photos.singlePixel);
  for (const [tab, name] of [
    ['Info', '1x1-info'],
    ['Color', '1x1-color'],
    ['Objects', 'no-objects'],
    ['Text', 'no-text'],
    ['Metadata', 'no-metadata'],
  ]) {
    await openTab(page, tab);
    await captureState(`report-${name}`);
  }
  await pressButton(page, 'Back');

  await configureStandIns(page, {textLines: createPageLines(8)});
  await importPhoto(page, photos.fullPage);
  await openTab(page, 'Text');
  await captureState('report-full-page-of-text');
  await pressButton(page, 'Back');
  await captureState('home-long-label');
};
