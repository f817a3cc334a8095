import {listFilePaths} from '../test/file-store-fake';
import {rejectCalls} from '../test/launch-store';
import {seedRecord} from '../test/seed-storage';
import {createServicesFake} from '../test/services-fake';
import {recoverStorage} from './recovery';

let services;
let entries;
beforeEach(async () => {
  services = createServicesFake();
  entries = services.keyValueStore.entries;
  await seedRecord(services, 'id');
});

const countDocuments = () =>
  listFilePaths(services.fileStore.documentDirectoryUri).length;

const writeCapture = async id => {
  const {createDirectory, documentDirectoryUri, writeBytes} =
    services.fileStore;
  const uri = `${documentDirectoryUri}/captures/${id}.jpg`;
  await createDirectory(`${documentDirectoryUri}/captures`);
  await writeBytes(uri, new Uint8Array(1));
  return uri;
};

it("removes the pickers' and the camera's temporary files", async () => {
  await recoverStorage(services);

  expect(services.fileStore.removeTemporaryFiles).toHaveBeenCalledTimes(1);
});

it('removes a directory that no key names', async () => {
  entries.clear();

  await recoverStorage(services);

  expect(countDocuments()).toBe(0);
});

it('finishes a deletion that removed only the summary', async () => {
  entries.delete('summary:id');

  await recoverStorage(services);

  expect(entries.size).toBe(0);
  expect(countDocuments()).toBe(0);
});

it.each(['{"formatVersion":2}', 'not JSON'])(
  'keeps a record whose summary is %s',
  async text => {
    entries.set('summary:id', text);
    const expectedEntries = new Map(entries);

    await recoverStorage(services);

    expect(entries).toEqual(expectedEntries);
    expect(countDocuments()).toBe(3);
  },
);

it('removes no directory if listing the keys fails', async () => {
  rejectCalls(services.keyValueStore, 'getAllKeys');

  await expect(recoverStorage(services)).rejects.toThrow('I/O error');

  expect(countDocuments()).toBe(3);
});

it.each(['report:', 'report:..', 'report:id/'])(
  'takes no path from the key %j',
  async key => {
    entries.set(key, '');

    await recoverStorage(services);

    expect(countDocuments()).toBe(3);
  },
);

it('returns a camera photo that has no record', async () => {
  const uri = await writeCapture('other-id');

  expect(await recoverStorage(services)).toEqual([uri]);
});

it('removes a camera photo that has a record', async () => {
  await writeCapture('id');

  await recoverStorage(services);

  expect(countDocuments()).toBe(3);
});
