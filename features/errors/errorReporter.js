import { createTaskQueue, ignoreError } from "../../utils/async";
import { decodeText, encodeText } from "../../utils/bytes";
import { isOutOfSpaceError } from "./failures";

// A file, so that a failure of the database can be recorded too.
const LOG_PATH = "errors.log";
const MAX_LINE_COUNT = 100;
const MAX_CAUSE_DEPTH = 3;
const MAX_FRAME_COUNT = 5;
const IDENTIFIER_PATTERN = /^[A-Za-z]\w{0,63}$/;
const FRAME_POSITION_PATTERN = /^\s+at .*:(\d+:\d+)\)?$/gm;

/** Identifiers only. A message is never used: it can quote diary text, a path or an address. */
function listErrorLabels(error, depth = 0) {
  if (!error || depth > MAX_CAUSE_DEPTH) return [];
  const label = [error.name, error.code, error.reason]
    .filter((value) => typeof value === "string" && IDENTIFIER_PATTERN.test(value))
    .join("/");
  return [label || "Unknown", ...listErrorLabels(error.cause, depth + 1)];
}

/** The line and column of the top stack frames, which the release's source map resolves. */
function listFramePositions(error) {
  const frames = String(error?.stack ?? "").replace(error?.message, "");
  return [...frames.matchAll(FRAME_POSITION_PATTERN)]
    .slice(0, MAX_FRAME_COUNT)
    .map(([, position]) => position);
}

/** Records failures in a bounded log on the device. Nothing is sent anywhere. */
export function createErrorReporter({ files, clock }) {
  const enqueueTask = createTaskQueue();
  // Also holds what a full disk has refused, for as long as the app runs.
  let lines = null;

  async function loadLines() {
    // A missing or unreadable log starts empty.
    lines ??= await files
      .readBytes(LOG_PATH)
      .then((bytes) => decodeText(bytes).split("\n"))
      .catch(() => []);
    return lines;
  }

  async function appendLine(line) {
    lines = [...(await loadLines()), line].slice(-MAX_LINE_COUNT);
    await files.writeBytes(LOG_PATH, encodeText(lines.join("\n")));
  }

  /** `operation` is a string literal that names what failed, such as "saveEntry". Never throws. */
  function reportError(operation, error) {
    const parts = [
      clock.getNow().toISOString(),
      operation,
      listErrorLabels(error).join(" < "),
      isOutOfSpaceError(error) && "outOfSpace",
      ...listFramePositions(error)
    ];
    enqueueTask(() => appendLine(parts.filter(Boolean).join(" "))).catch(ignoreError);
  }

  return {
    reportError,
    /** A rejection handler for best-effort work. */
    createHandler: (operation) => (error) => reportError(operation, error),
    readLogLines: () => enqueueTask(loadLines)
  };
}
