import {estimateExportByteCount} from './exportSize';

it.each([
  ['JPEG', null, 'jpeg', true, 3_000_000],
  ['JPEG', 'mono', 'jpeg', false, 3_000_000],
  ['JPEG', 'mono', 'jpeg', true, 12_000_000],
  ['HEIC', null, 'jpeg', true, 12_000_000],
  ['JPEG', null, 'png', true, 48_000_000],
])(
  'estimates a 12 MP %s with the filter %s as %s, applyFilter %s, at %i bytes',
  (format, filterId, imageFormat, applyFilter, expected) => {
    const analysis = {
      format,
      filterId,
      displaySize: {width: 4000, height: 3000},
      storedByteCount: 3_000_000,
    };

    expect(estimateExportByteCount(analysis, {imageFormat, applyFilter})).toBe(
      expected,
    );
  },
);
