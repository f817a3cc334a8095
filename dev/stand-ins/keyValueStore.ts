import type {KeyValueStore} from '../../services/KeyValueStore';

export const keyValueStore: KeyValueStore = {
  getAllKeys: async () => Object.keys(localStorage),
  getItem: async key => localStorage.getItem(key),
  getItems: async keys => keys.map(key => localStorage.getItem(key)),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
};
