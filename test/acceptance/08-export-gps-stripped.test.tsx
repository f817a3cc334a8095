import ExifReader from 'exifreader';
import {createCameraJpeg} from '../fixtures/metadata';
import {findText, pressButton, pressRole, renderReport} from '../render-app';

const POSITION = {latitude: 48.85837, longitude: 2.29448};

const renderPositionedReport = async () => {
  const {services} = await renderReport({
    bytes: createCameraJpeg({position: POSITION}),
  });
  return services;
};

const shareWithJsonReport = async ({shareSheet}) => {
  await pressRole('radio', 'JSON');
  await pressButton('Share');
  await findText('Export ready');
  const [image, report] = shareSheet.sharedFiles.map(({bytes}) =>
    Buffer.from(bytes),
  );
  const tagNames = Object.keys(ExifReader.load(image));
  return {
    gpsTagNames: tagNames.filter(name => name.startsWith('GPS')),
    reportText: report.toString(),
  };
};

it('exports an image without location tags', async () => {
  const services = await renderPositionedReport();
  await pressButton('Export');

  const {gpsTagNames} = await shareWithJsonReport(services);

  expect(gpsTagNames).toEqual([]);
});

it('exports a JSON report with the camera and without the latitude', async () => {
  const services = await renderPositionedReport();
  await pressButton('Export');

  const {reportText} = await shareWithJsonReport(services);

  expect(reportText).toContain('Canon EOS R6');
  expect(reportText).not.toMatch(/latitude|48\.858/i);
});

it('strips the location that an encoder copies into a filtered image', async () => {
  const services = await renderPositionedReport();
  services.imageRenderer.copiesSourceExif = true;
  await pressButton('Filters');
  await pressRole('radio', 'Mono');
  await pressButton('Apply');
  await pressButton('Export');

  const {gpsTagNames} = await shareWithJsonReport(services);

  expect(services.imageRenderer.renderImage).toHaveBeenCalledTimes(1);
  expect(gpsTagNames).toEqual([]);
});

it('keeps the location in both files once Strip GPS is turned off', async () => {
  const services = await renderPositionedReport();
  await pressButton('Export');
  await pressRole('switch', 'Strip GPS');

  const {gpsTagNames, reportText} = await shareWithJsonReport(services);

  expect(gpsTagNames).toContain('GPSLatitude');
  expect(reportText).toMatch(/"latitude": 48\.858/);
});
