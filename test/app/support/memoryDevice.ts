import { randomBytes } from 'node:crypto';

/** Records and files in memory, on a phone that can die after so many changes. */
export function memoryDevice(stored = {}) {
  const records = new Map(Object.entries(stored));
  const touched = [];
  let changesLeft = Infinity;

  function change(keys, apply) {
    if (changesLeft-- <= 0) {
      throw new Error('The app was killed');
    }
    touched.push(...keys);
    keys.forEach(apply);
  }

  return {
    records,
    touched,
    killAfter: changes => (changesLeft = changes),
    secureRandomBytes: randomBytes,
    files: {
      uriOf: name => name,
      remove: async () => {},
      clearTemporary: async () => {},
    },
    storage: {
      async getMany(keys) {
        touched.push(...keys);
        return Object.fromEntries(
          keys.map(key => [key, records.get(key) ?? null]),
        );
      },
      setMany: async entries =>
        change(Object.keys(entries), key => records.set(key, entries[key])),
      removeMany: async keys => change(keys, key => records.delete(key)),
      async getAllKeys() {
        touched.push(...records.keys());
        return [...records.keys()];
      },
    },
  };
}
