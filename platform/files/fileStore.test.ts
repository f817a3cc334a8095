import fs from 'node:fs';
import {pathToFileURL} from 'node:url';
import {disk, seedFile} from '../../test/native/disk';
import {nativeModules, PLATFORMS, simulatePhone} from '../../test/native/phone';
import {createFileStore} from './fileStore';

const getPath = name => `${disk.documentDirectory}/${name}`;
const getUri = name => pathToFileURL(getPath(name)).href;
const readText = name => fs.readFileSync(getPath(name), 'utf8');

it.each([
  ['ios', 5000],
  ['android', 134_222_728],
])('reports the free space as a number on %s', async (os, expectedCount) => {
  simulatePhone(os);
  disk.freeByteCount = 5000;

  expect(await createFileStore().getFreeByteCount()).toBe(expectedCount);
});

describe.each(PLATFORMS)('on %s', os => {
  let fileStore;

  beforeEach(() => {
    simulatePhone(os);
    fileStore = createFileStore();
    seedFile(getPath('source'), 'source text');
    seedFile(getPath('target'), 'old');
  });

  it('names its directories with percent-encoded URIs', () => {
    expect(fileStore).toMatchObject({
      documentDirectoryUri: pathToFileURL(disk.documentDirectory).href,
      cacheDirectoryUri: pathToFileURL(disk.cacheDirectory).href,
    });
  });

  it('reports a file size as a number', async () => {
    expect(await fileStore.getFileSize(getUri('source'))).toBe(11);
  });

  it('rejects for the size of a missing file', async () => {
    await expect(fileStore.getFileSize(getUri('missing'))).rejects.toThrow(
      'failed to stat',
    );
  });

  it.each(['new text', ''])('replaces a file with %j', async text => {
    await fileStore.writeBytes(getUri('target'), Buffer.from(text));

    expect(readText('target')).toBe(text);
  });

  it('appends bytes', async () => {
    await fileStore.appendBytes(getUri('target'), Buffer.from('er'));

    expect(readText('target')).toBe('older');
  });

  it.each(['copyFile', 'moveFile'])(
    'replaces the destination in %s',
    async method => {
      await fileStore[method](getUri('source'), getUri('target'));

      expect(readText('target')).toBe('source text');
    },
  );

  it.each([
    ['copyFile', ['source', 'target']],
    ['moveFile', ['target']],
  ])('after %s holds only %j', async (method, expectedNames) => {
    await fileStore[method](getUri('source'), getUri('target'));

    expect(fs.readdirSync(disk.documentDirectory)).toEqual(expectedNames);
  });

  it.each(['copyFile', 'moveFile'])(
    'keeps the destination if the source of %s is missing',
    async method => {
      await expect(
        fileStore[method](getUri('missing'), getUri('target')),
      ).rejects.toMatchObject({code: 'storageFailed'});

      expect(readText('target')).toBe('old');
    },
  );

  it('copies over the partial file of an interrupted copy', async () => {
    seedFile(getPath('target.partial'));

    await fileStore.copyFile(getUri('source'), getUri('target'));

    expect(readText('target')).toBe('source text');
  });

  describe.each([
    [
      'writeBytes',
      () => fileStore.writeBytes(getUri('target'), Buffer.alloc(11)),
    ],
    ['copyFile', () => fileStore.copyFile(getUri('source'), getUri('target'))],
  ])('when the disk fills during %s', (_method, writeTarget) => {
    beforeEach(() => {
      disk.freeByteCount = 10;
    });

    it('rejects with lowStorage', async () => {
      await expect(writeTarget()).rejects.toMatchObject({code: 'lowStorage'});
    });

    it('keeps the previous content', async () => {
      await writeTarget().catch(() => {});

      expect(readText('target')).toBe('old');
    });

    it('leaves no partial file', async () => {
      await writeTarget().catch(() => {});

      expect(fs.readdirSync(disk.documentDirectory)).toEqual([
        'source',
        'target',
      ]);
    });
  });

  it('rejects an append to a full disk with lowStorage', async () => {
    disk.freeByteCount = 0;

    await expect(
      fileStore.appendBytes(getUri('target'), Buffer.alloc(1)),
    ).rejects.toMatchObject({code: 'lowStorage'});
  });

  it('rejects a new directory on a full disk with lowStorage', async () => {
    disk.freeByteCount = 0;

    await expect(fileStore.createDirectory(getUri('a'))).rejects.toMatchObject({
      code: 'lowStorage',
    });
  });

  it('creates missing parent directories', async () => {
    await fileStore.createDirectory(getUri('a/b'));

    expect(fs.readdirSync(getPath('a'))).toEqual(['b']);
  });

  it('leaves an existing directory unchanged when creating it', async () => {
    seedFile(getPath('a/file'));

    await fileStore.createDirectory(getUri('a'));

    expect(fs.readdirSync(getPath('a'))).toEqual(['file']);
  });

  it('refuses to create a directory over a file', async () => {
    await expect(
      fileStore.createDirectory(getUri('target')),
    ).rejects.toMatchObject({code: 'storageFailed'});
  });

  it('lists the names in a directory', async () => {
    expect(
      await fileStore.listDirectory(fileStore.documentDirectoryUri),
    ).toEqual(['source', 'target']);
  });

  it('lists nothing for a missing directory', async () => {
    expect(await fileStore.listDirectory(getUri('missing'))).toEqual([]);
  });

  it('removes a directory tree', async () => {
    seedFile(getPath('a/b/file'));

    await fileStore.removePath(getUri('a'));

    expect(fs.existsSync(getPath('a'))).toBe(false);
  });

  it('succeeds in removing a missing path', async () => {
    await expect(
      fileStore.removePath(getUri('missing')),
    ).resolves.toBeUndefined();
  });

  it('rejects if an existing path cannot be removed', async () => {
    jest
      .spyOn(nativeModules.ReactNativeBlobUtil, 'unlink')
      .mockImplementationOnce((_path, callback) =>
        callback('Failed to delete'),
      );

    await expect(fileStore.removePath(getUri('target'))).rejects.toThrow(
      'Failed to delete',
    );
  });
});
