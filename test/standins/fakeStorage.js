import { addStorageLimits } from "./storageLimits";

/** The part of AsyncStorage that the app uses, over a Map. */
export function createFakeStorage(values = new Map()) {
  const storage = addStorageLimits({
    getAllKeys: async () => [...values.keys()],
    getItem: async (key) => values.get(key) ?? null,
    getMany: async (keys) => Object.fromEntries(keys.map((key) => [key, values.get(key) ?? null])),
    setMany: async (batch) => Object.entries(batch).forEach(([key, text]) => values.set(key, text)),
    removeMany: async (keys) => keys.forEach((key) => values.delete(key))
  });
  return { ...storage, values };
}
