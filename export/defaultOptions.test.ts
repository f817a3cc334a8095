import {getDefaultExportOptions} from './defaultOptions';

it('defaults to the filtered photo without GPS, and a PDF', () => {
  expect(getDefaultExportOptions({format: 'JPEG', filterId: 'mono'})).toEqual({
    imageFormat: 'jpeg',
    applyFilter: true,
    stripGps: true,
    reportFormat: 'pdf',
  });
});

it.each([
  ['HEIC', 'jpeg'],
  ['PNG', 'png'],
])('exports a %s source as %s', (format, expected) => {
  expect(getDefaultExportOptions({format, filterId: null}).imageFormat).toBe(
    expected,
  );
});
