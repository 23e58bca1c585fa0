/**
 * The SyncStore interface. An entry point may hand one in as `services.syncStore`.
 *
 * status(): resolves to `{ isConfigured }` without making a request.
 *
 * pull(sinceToken, onProgress): resolves to `{ records, files, token, isSnapshot, unreadableCount }`.
 *   `records` is a record set with everything added since `sinceToken`, possibly in several
 *   versions. When `sinceToken` is null, or the store has lost data that the token covers,
 *   `isSnapshot` is true and `records` holds everything in the store. `files` has
 *   `readFile(fileName)`, which resolves to the whole file or to null,
 *   `listByteCounts(fileNames)`, which resolves to a map with the size of each stored file, and
 *   `deleteFile(fileName)`, which works even when a full store refuses every push.
 *
 * push(records, files, token): stores the record set `records` and `files`, each
 *   `{ fileName, bytes }`. `token` is that of the last pull or push,
 *   whose records the caller has merged, and `records` must hold all that the store still lacks.
 *   Resolves to `token` extended by what was pushed. Every pull is followed by a push, even an
 *   empty one, because only then may the store delete what has been superseded.
 *
 * A token is a JSON value that only its store interprets, and holds all of the store's state.
 * Failures reject with SyncError. The screens also use `account` and `diaryKey`; see
 * sealed/sealedStore.js.
 */

const TRANSIENT_REASONS = ["unreachable", "busy", "damagedFile", "upgradeUnfinished"];
const KEY_STEP_REASONS = ["newKeyNeeded", "upgradeKeyNeeded", "keyNeeded", "keyChanged"];

/** `reason` selects the message in components/Sync. */
export class SyncError extends Error {
  constructor(reason, cause) {
    super(`Sync failed: reason=${reason}`, { cause });
    this.name = "SyncError";
    this.reason = reason;
    this.isTransient = TRANSIENT_REASONS.includes(reason);
    this.isKeyStep = KEY_STEP_REASONS.includes(reason);
  }
}
