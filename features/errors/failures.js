// The wording of SQLite, Android's ErrnoException, Foundation and IndexedDB for a full disk.
const OUT_OF_SPACE_PATTERN =
  /SQLITE_FULL|disk is full|ENOSPC|No space left on device|out of space|n[’']t enough space|NSCocoaErrorDomain Code=640|QuotaExceeded/i;

export function isOutOfSpaceError(error) {
  if (!error) return false;
  const description = `${error.name} ${error.code} ${error.message}`;
  return OUT_OF_SPACE_PATTERN.test(description) || isOutOfSpaceError(error.cause);
}

/** The sentence that tells the user what to do about `error`, when its cause is not known. */
export function getRecoveryAdvice(error) {
  return isOutOfSpaceError(error)
    ? "Free some space, then try again."
    : "Try again. If it keeps happening, there is a report to share in Settings, under About.";
}
