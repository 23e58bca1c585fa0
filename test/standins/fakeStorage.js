/** The part of AsyncStorage that the app uses, over a Map. */
export function createFakeStorage(values = new Map()) {
  return {
    values,
    getAllKeys: async () => [...values.keys()],
    getMany: async (keys) => Object.fromEntries(keys.map((key) => [key, values.get(key) ?? null])),
    async setMany(batch) {
      Object.entries(batch).forEach(([key, value]) => values.set(key, value));
    }
  };
}
