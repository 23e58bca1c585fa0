/** `reason` selects the message in components/Backup/backupMessages.js. */
export class BackupError extends Error {
  constructor(reason, cause) {
    super(`Backup rejected: reason=${reason}`, { cause });
    this.name = "BackupError";
    this.reason = reason;
  }
}
