// Android before version 12: SQLITE_MAX_VARIABLE_NUMBER, and the size of a CursorWindow.
const MAX_KEY_COUNT = 999;
const MAX_ROW_BYTES = 2 * 1024 * 1024;

function checkKeyCount(keys) {
  if (keys.length > MAX_KEY_COUNT) throw new Error("too many SQL variables (code 1 SQLITE_ERROR)");
}

function checkRowSize(text) {
  const mayExceedLimit = text.length * 3 > MAX_ROW_BYTES;
  if (mayExceedLimit && new TextEncoder().encode(text).length > MAX_ROW_BYTES) {
    throw new Error("Row too big to fit into CursorWindow");
  }
}

/** Gives `storage` the limits of AsyncStorage on Android, whose setMany reads its keys back. */
export function addStorageLimits(storage) {
  return {
    getAllKeys: () => storage.getAllKeys(),
    getItem: (key) => storage.getItem(key),
    async getMany(keys) {
      checkKeyCount(keys);
      return storage.getMany(keys);
    },
    async setMany(batch) {
      checkKeyCount(Object.keys(batch));
      Object.values(batch).forEach(checkRowSize);
      return storage.setMany(batch);
    },
    async removeMany(keys) {
      checkKeyCount(keys);
      return storage.removeMany(keys);
    }
  };
}
