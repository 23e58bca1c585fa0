/**
 * The SyncStore interface. An entry point may hand one in as `services.syncStore`.
 *
 * status(): resolves to `{ isConfigured }` without making a request.
 *
 * pull(sinceToken): resolves to `{ records, files, token, isSnapshot, unreadableCount }`.
 *   `records` is a record set with everything added since `sinceToken`, possibly in several
 *   versions. When `sinceToken` is null, or the store has lost data that the token covers,
 *   `isSnapshot` is true and `records` holds everything in the store. `files` has
 *   `readFile(fileName)`, which resolves to bytes or null, and `listFileNames()`.
 *   A store that deletes purged data adds two flags: `hasPendingCleanup` asks for a push even when
 *   nothing has changed, and `followsCleanup` says that files may be gone since `sinceToken`.
 *
 * push(records, files): stores `files`, each `{ fileName, readBytes() }`, and the record set
 *   `records`. It follows a pull, and resolves to that pull's token extended by what was pushed, or
 *   to null when the next pull must be a snapshot.
 *
 * A token is a JSON value that only its store interprets. Failures reject with SyncError.
 */

const TRANSIENT_REASONS = ["unreachable", "busy"];

/** `reason` selects the message in components/Sync/syncMessages.js. */
export class SyncError extends Error {
  constructor(reason, cause) {
    super(`Sync failed: reason=${reason}`, { cause });
    this.name = "SyncError";
    this.reason = reason;
    this.isTransient = TRANSIENT_REASONS.includes(reason);
  }
}
