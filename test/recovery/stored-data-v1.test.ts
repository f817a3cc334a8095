import path from 'node:path';
import {selectSettings} from '../../store/settings';
import {readFileBytesSync} from '../file-store-fake';
import {decodePixels} from '../fixtures/images';
import {base64Files, entries} from '../fixtures/stored-data-v1.json';
import {createKeyValueStoreFake} from '../key-value-store-fake';
import {launchStore} from '../launch-store';
import {COMPLETE_ID} from '../seed-storage';
import {createServicesFake} from '../services-fake';

const PARTIAL_ID = '22222222-2222-4222-8222-222222222222';
const INTERRUPTED_ID = '33333333-3333-4333-8333-333333333333';

const getStoredData = key => JSON.parse(entries[key]).data;

let app;
beforeAll(async () => {
  const keyValueStore = createKeyValueStoreFake(
    new Map(Object.entries(entries)),
  );
  const services = createServicesFake({keyValueStore});
  const {fileStore, permissions} = services;
  for (const [filePath, base64] of Object.entries(base64Files)) {
    const uri = `${fileStore.documentDirectoryUri}/${filePath}`;
    await fileStore.createDirectory(path.dirname(uri));
    await fileStore.writeBytes(uri, Buffer.from(base64, 'base64'));
  }
  permissions.statuses.tracking = 'blocked';
  app = await launchStore(services);
  await app.waitForRunningSteps(INTERRUPTED_ID, 0);
});

it('lists every record', () => {
  expect(app.getAnalysisIds()).toEqual([
    INTERRUPTED_ID,
    PARTIAL_ID,
    COMPLETE_ID,
  ]);
});

it('restores the settings', () => {
  expect(app.selectState(selectSettings)).toEqual({
    analyticsEnabled: true,
    trackingStatus: 'denied',
    historyLimit: 250,
    anonymousId: '44444444-4444-4444-8444-444444444444',
    appearance: 'dark',
    hasAcceptedEviction: true,
  });
});

describe.each([
  ['complete JPEG', COMPLETE_ID, 16],
  ['partial PNG', PARTIAL_ID, 12],
])('the %s record', (_description, id, expectedWidth) => {
  it('has every field of its summary', () => {
    expect(app.getAnalysis(id)).toMatchObject(getStoredData(`summary:${id}`));
  });

  it('has every field of its report', async () => {
    expect(await app.loadReport(id)).toEqual(getStoredData(`report:${id}`));
  });

  it.each(['originalUri', 'analysisCopyUri', 'thumbnailUri'])(
    'has an image at %s',
    field => {
      const {width} = decodePixels(
        readFileBytesSync(app.getAnalysis(id)[field]),
      );

      expect(width).toBe(expectedWidth);
    },
  );
});

it('finishes the interrupted record', async () => {
  expect(await app.loadReport(INTERRUPTED_ID)).toMatchObject({
    ...getStoredData(`report:${INTERRUPTED_ID}`),
    textBlocks: [{text: 'Harbour Museum'}, {text: 'Open daily from 9 to 5'}],
  });
});
