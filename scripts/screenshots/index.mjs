// Writes every screen and state to out/screenshots/<screen>-<state>-<theme>.png.
// Usage: npm run screenshots -- [--flow NAME]... [--photo JPEG_PATH]
import fs from 'node:fs';
import {parseArgs} from 'node:util';
import {startPreview} from '../preview/startPreview.mjs';
import {captureCameraStates} from './camera.mjs';
import {captureEdgeCases} from './edgeCases.mjs';
import {captureExportStates} from './export.mjs';
import {captureHomeStates} from './home.mjs';
import {captureMainScreens} from './main.mjs';
import {createPhotos} from './photos.mjs';
import {captureReportStates} from './report.mjs';
import {SCENE_DETECTIONS} from './results.mjs';
import {captureSettingsStates} from './settings.mjs';

const OUTPUT_DIRECTORY = 'out/screenshots';
// Frames instead of milliseconds, so that a busy machine waits longer.
const ANIMATION_FRAME_COUNT = 30;
const FLOWS = {
  main: {runSteps: captureMainScreens},
  small: {
    runSteps: captureMainScreens,
    suffix: '-320x568',
    viewport: {width: 320, height: 568},
  },
  'large-text': {
    runSteps: captureMainScreens,
    suffix: '-large-text',
    fontScale: 2,
  },
  home: {runSteps: captureHomeStates},
  camera: {runSteps: captureCameraStates},
  report: {runSteps: captureReportStates},
  'edge-cases': {runSteps: captureEdgeCases},
  export: {runSteps: captureExportStates},
  settings: {runSteps: captureSettingsStates},
};

const {values: options} = parseArgs({
  options: {
    flow: {type: 'string', multiple: true, default: Object.keys(FLOWS)},
    photo: {type: 'string'},
  },
});

/** Runs in the page. */
const waitForFrames = async frameCount => {
  for (let index = 0; index < frameCount; index++) {
    await new Promise(requestAnimationFrame);
  }
};

const runFlow = async (
  preview,
  {runSteps, suffix = '', viewport, fontScale},
) => {
  const {page, pageErrors} = await preview.openApp({
    viewport,
    standIns: {detections: SCENE_DETECTIONS, textLines: [], fontScale},
  });

  const captureTheme = async (name, theme) => {
    const path = `${OUTPUT_DIRECTORY}/${name}${suffix}-${theme}.png`;
    await page.evaluate(waitForFrames, ANIMATION_FRAME_COUNT);
    await page.screenshot({path});
    console.log(path);
  };
  /** enterState runs for each theme, for a state that ends by itself. */
  const captureState = async (name, enterState) => {
    // Chromium drops a theme change event if a mounting screen reads the theme first.
    await page.evaluate(waitForFrames, ANIMATION_FRAME_COUNT);
    for (const theme of ['dark', 'light']) {
      await page.emulateMedia({colorScheme: theme});
      await enterState?.();
      await captureTheme(name, theme);
    }
  };

  await runSteps({
    page,
    captureState,
    photos: await createPhotos(page, options.photo),
  });
  await page.close();
  if (pageErrors.length > 0) {
    throw new Error(pageErrors.join('\n'));
  }
};

fs.mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
const preview = await startPreview();
try {
  for (const flowName of options.flow) {
    await runFlow(preview, FLOWS[flowName]);
  }
} finally {
  await preview.stop();
}
