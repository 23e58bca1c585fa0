/** Wraps `storage` so that it fails while `flags.failsReads` or `flags.isDiskFull` is set. */
export function createFaultyStorage(storage, flags) {
  return {
    ...storage,
    async getMany(keys) {
      if (flags.failsReads) throw new Error("disk I/O error (code 266 SQLITE_IOERR_READ)");
      return storage.getMany(keys);
    },
    async setMany(batch) {
      if (flags.isDiskFull) throw new Error("database or disk is full (code 13 SQLITE_FULL)");
      return storage.setMany(batch);
    }
  };
}
