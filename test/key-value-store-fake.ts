import type {KeyValueStore} from '../services/KeyValueStore';

/** An in-memory KeyValueStore. Tests inspect and seed it through entries. */
export const createKeyValueStoreFake = (
  entries = new Map(),
): KeyValueStore & {entries: Map<string, string>} => ({
  entries,
  getAllKeys: async () => [...entries.keys()],
  getItem: async key => entries.get(key) ?? null,
  getItems: async keys => keys.map(key => entries.get(key) ?? null),
  setItem: async (key, value) => {
    entries.set(key, value);
  },
  removeItem: async key => {
    entries.delete(key);
  },
});
