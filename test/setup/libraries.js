import fs from 'node:fs';
import {fileURLToPath} from 'node:url';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// react-native-navigation's mock calls remx's deprecated connect, which warns.
jest.mock('remx', () => {
  const remx = jest.requireActual('remx');
  return {...remx, connect: () => remx.observer};
});

// Jest has no native views to measure, and Reanimated warns on each attempt.
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  measure: () => ({pageX: 0}),
}));

// Under Jest, Skia.Data.fromURI calls fetch, and Node's fetch rejects file URLs.
const fetchFromNetwork = global.fetch;
global.fetch = async (url, options) =>
  String(url).startsWith('file://')
    ? new Response(fs.readFileSync(fileURLToPath(url)))
    : fetchFromNetwork(url, options);
