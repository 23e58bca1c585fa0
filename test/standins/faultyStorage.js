/** Wraps `storage` so that it fails while `flags.failsReads` or `flags.isDiskFull` is set. */
export function createFaultyStorage(storage, flags) {
  function throwIfSet(flagName) {
    if (flags[flagName]) throw new Error(`Injected storage fault: ${flagName}`);
  }

  return {
    getAllKeys: () => storage.getAllKeys(),
    async getMany(keys) {
      throwIfSet("failsReads");
      return storage.getMany(keys);
    },
    async setMany(batch) {
      throwIfSet("isDiskFull");
      return storage.setMany(batch);
    }
  };
}
