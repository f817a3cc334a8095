import {
  createTransform,
  type Persistor,
  persistReducer,
  type Storage,
} from 'redux-persist';
import {number, object} from 'yup';
import type {KeyValueStore} from '../services/KeyValueStore';
import {FORMAT_VERSION} from '../storage/versionedJson';
import {settingsSlice, type SettingsState} from './settings';
import {type Settings, settingsSchema} from './settingsSchema';

interface WriteGuard {
  /** Asynchronous, because a flush starts its write inside a reducer. */
  canWrite(): Promise<boolean>;
  onWriteEnd(hasSucceeded: boolean): void;
}

const storedSettingsSchema = object({
  formatVersion: number().required().oneOf([FORMAT_VERSION]),
  data: settingsSchema.required(),
}).strict();

// redux-persist reports a validation error as a failed read.
const versionTransform = createTransform(
  (data: Settings) => ({formatVersion: FORMAT_VERSION, data}),
  stored => storedSettingsSchema.validateSync(stored).data,
  {whitelist: ['values']},
);

/** redux-persist writes its defaults after a failed read, unless refused here. */
const createGuardedStorage = (
  keyValueStore: KeyValueStore,
  {canWrite, onWriteEnd}: WriteGuard,
): Storage => ({
  getItem: key => keyValueStore.getItem(key),
  removeItem: key => keyValueStore.removeItem(key),
  setItem: async (key, value) => {
    if (await canWrite()) {
      await keyValueStore.setItem(key, value).then(
        () => onWriteEnd(true),
        () => onWriteEnd(false),
      );
    }
  },
});

export const createPersistedSettingsReducer = (
  keyValueStore: KeyValueStore,
  writeGuard: WriteGuard,
) =>
  persistReducer<SettingsState>(
    {
      key: settingsSlice.name,
      storage: createGuardedStorage(keyValueStore, writeGuard),
      whitelist: ['values'],
      transforms: [versionTransform],
      // The default timeout treats a read that takes 5 s as failed.
      timeout: 0,
    },
    settingsSlice.reducer,
  );

/** Call it in the same tick as persistStore. */
export const waitForRehydration = (persistor: Persistor) =>
  new Promise<void>(resolve => {
    persistor.subscribe(() => {
      if (persistor.getState().bootstrapped) {
        resolve();
      }
    });
  });
