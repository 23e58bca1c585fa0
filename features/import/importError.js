/**
 * `reason` selects the message in components/Import/importMessages.js. `detail` names the file or
 * row for the user. It may be personal, so it is not part of `message`.
 */
export class ImportError extends Error {
  constructor(reason, detail = null) {
    super(`Import rejected: reason=${reason}`);
    this.name = "ImportError";
    this.reason = reason;
    this.detail = detail;
  }
}
