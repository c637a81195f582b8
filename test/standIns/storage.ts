/** Storage in memory, with switches for the ways that real storage fails. */
export function memoryStore() {
  const store = {
    items: new Map<string, string>(),
    failsToRead: false,
    failsToWrite: false,
    quota: Infinity,
    get(key: string) {
      if (store.failsToRead) throw new Error('Storage cannot be read');
      return store.items.get(key) ?? null;
    },
    set(key: string, value: string) {
      const size = [...new Map(store.items).set(key, value).values()].join('').length;
      if (store.failsToWrite || size > store.quota) throw new Error('Storage refused the write');
      store.items.set(key, value);
    },
    delete(key: string) {
      store.items.delete(key);
    },
    reset() {
      Object.assign(store, {
        items: new Map(),
        failsToRead: false,
        failsToWrite: false,
        quota: Infinity,
      });
    },
  };
  return store;
}

export const storage = memoryStore();

export const stored = (key: string) => JSON.parse(storage.get(key) ?? '{}').data;

/** In the shape of react-native-mmkv. */
export const createMMKV = () => ({
  getString: (key: string) => storage.get(key) ?? undefined,
  set: storage.set,
  remove: storage.delete,
});
