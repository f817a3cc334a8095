import {convertPathToUri, convertUriToPath} from './fileUri';

const CASES = [
  ['/data/photo.jpg', 'file:///data/photo.jpg'],
  ['/Application Support/a.jpg', 'file:///Application%20Support/a.jpg'],
  ['/data/100% #1?.jpg', 'file:///data/100%25%20%231%3F.jpg'],
  ['/data/é.jpg', 'file:///data/%C3%A9.jpg'],
];

it.each(CASES)('encodes %s as %s', (path, uri) => {
  expect(convertPathToUri(path)).toBe(uri);
});

it.each(CASES)('decodes %s from %s', (path, uri) => {
  expect(convertUriToPath(uri)).toBe(path);
});

it('rejects a URI with another scheme', () => {
  expect(() => convertUriToPath('content://media/1')).toThrow(
    'uri must start with file://, got content://media/1',
  );
});
