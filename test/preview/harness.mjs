import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {startPreview} from '../../scripts/preview/startPreview.mjs';

const preview = await startPreview();
after(preview.stop);

/**
 * Declares a test that runs on a fresh install. A page error, a console error
 * or a request to another origin fails it.
 */
export const testApp = (name, runSteps) =>
  test(name, async context => {
    const {page, pageErrors} = await preview.openApp({deviceScaleFactor: 1});
    context.after(() => page.close());
    try {
      await runSteps(page);
    } finally {
      // A crash explains a failure better than the timeout that follows it.
      assert.deepEqual(pageErrors, []);
    }
  });
