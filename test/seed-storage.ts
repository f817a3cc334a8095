import {getRecordDirectoryUri} from '../storage/paths';
import {
  base64Files,
  entries as STORED_ENTRIES,
} from './fixtures/stored-data-v1.json';
import {launchStore} from './launch-store';
import {createServicesFake} from './services-fake';

export const COMPLETE_ID = '11111111-1111-4111-8111-111111111111';
const COMPLETE_SUMMARY = JSON.parse(
  STORED_ENTRIES[`summary:${COMPLETE_ID}`],
).data;

const REPORT_TEXT = STORED_ENTRIES[`report:${COMPLETE_ID}`];

export const SEEDED_REPORT = JSON.parse(REPORT_TEXT).data;

/** Stores a copy of the fixture's complete record: a camera JPEG with Sepia. */
export const seedRecord = async (
  {fileStore, keyValueStore: {entries}},
  id,
  {formatVersion = 1, ...summaryFields} = {},
) => {
  const data = {...COMPLETE_SUMMARY, ...summaryFields};
  entries.set(`summary:${id}`, JSON.stringify({formatVersion, data}));
  entries.set(`report:${id}`, REPORT_TEXT);
  const directoryUri = getRecordDirectoryUri(fileStore, id);
  await fileStore.createDirectory(directoryUri);
  for (const fileName of ['original.jpg', 'analysis.jpg', 'thumbnail.jpg']) {
    const base64 = base64Files[`analyses/${COMPLETE_ID}/${fileName}`];
    await fileStore.writeBytes(
      `${directoryUri}/${fileName}`,
      Buffer.from(base64, 'base64'),
    );
  }
};

/** Returns services that hold record-1, the oldest, to record-<recordCount>. */
export const createServicesWithHistory = async recordCount => {
  const services = createServicesFake();
  for (let number = 1; number <= recordCount; number++) {
    const createdAt = new Date(Date.UTC(2020, 0, 1, 0, number)).toISOString();
    await seedRecord(services, `record-${number}`, {createdAt});
  }
  return services;
};

export const seedSettings = (
  {keyValueStore},
  {formatVersion = 1, ...settingsFields},
) => {
  const persistedState = JSON.parse(STORED_ENTRIES['persist:settings']);
  const data = {
    analyticsEnabled: false,
    trackingStatus: 'unknown',
    historyLimit: 100,
    anonymousId: 'anonymous-id',
    appearance: 'auto',
    hasAcceptedEviction: false,
    ...settingsFields,
  };
  const values = JSON.stringify({formatVersion, data});
  keyValueStore.entries.set(
    'persist:settings',
    JSON.stringify({...persistedState, values}),
  );
};

/** Launches on seeded storage. prepareServices runs just before the launch. */
export const launchSeededStore = async (
  {recordCount = 0, ...settingsFields},
  prepareServices = () => {},
) => {
  const services = await createServicesWithHistory(recordCount);
  seedSettings(services, settingsFields);
  await prepareServices(services);
  return launchStore(services);
};
