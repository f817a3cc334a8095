import assert from 'node:assert/strict';
import {readFile} from 'node:fs/promises';
import ExifReader from 'exifreader';
import {PDFDocument} from 'pdf-lib';
import {importPhoto, pressButton} from '../../scripts/preview/actions.mjs';
import {createCameraPhoto} from './fixtures.mjs';
import {testApp} from './harness.mjs';
import {readLeftHalfColor, waitForLeftHalfColor} from './screenColor.mjs';

const selectOption = (page, name) => page.getByRole('radio', {name}).click();

const openFromReport = async (page, buttonName) => {
  await importPhoto(page, await createCameraPhoto(page));
  await pressButton(page, buttonName);
};

/** Presses a button and resolves to the bytes of its download with extension. */
const downloadFile = async (page, buttonName, extension) => {
  const [download] = await Promise.all([
    page.waitForEvent('download', event =>
      event.suggestedFilename().endsWith(extension),
    ),
    pressButton(page, buttonName),
  ]);
  return readFile(await download.path());
};

testApp('draws the filter preview grey with Mono', async page => {
  await openFromReport(page, 'Filters');
  await waitForLeftHalfColor(page, 'Preview without a filter', [255, 0, 0]);

  await selectOption(page, 'Mono');

  await waitForLeftHalfColor(page, 'Preview with Mono', [76, 76, 76]);
});

testApp('saves the photo with the applied filter', async page => {
  await openFromReport(page, 'Filters');
  await selectOption(page, 'Mono');
  await pressButton(page, 'Apply');
  await pressButton(page, 'Export');

  const jpeg = await downloadFile(page, 'Save to Photos', '.jpg');

  assert.deepEqual(readLeftHalfColor(jpeg), [76, 76, 76]);
});

testApp(
  'strips only the position from a shared photo by default',
  async page => {
    await openFromReport(page, 'Export');

    const tags = ExifReader.load(await downloadFile(page, 'Share', '.jpg'));

    assert.equal(tags.GPSLatitude, undefined);
    assert.equal(tags.Model.description, 'Canon EOS R6');
  },
);

testApp('shares a PDF report by default', async page => {
  await openFromReport(page, 'Export');

  const pdf = await PDFDocument.load(await downloadFile(page, 'Share', '.pdf'));

  assert.equal(pdf.getTitle(), 'Photo report');
});

testApp(
  'keeps the position in a JSON report with Strip GPS off',
  async page => {
    await openFromReport(page, 'Export');
    await selectOption(page, 'JSON');
    await page.getByRole('switch', {name: 'Strip GPS'}).click();

    const report = JSON.parse(await downloadFile(page, 'Share', '.json'));

    assert.equal(report.exif.latitude, 48.5);
  },
);
