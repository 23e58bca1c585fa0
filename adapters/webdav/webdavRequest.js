import { SyncError } from "../../features/sync/syncStore";
import { runWithTimeout, waitForDelay } from "../../utils/async";
import { encodeText } from "../../utils/bytes";

const DEFAULT_TIMEOUT_MS = 30 * 1000;

const REASONS_BY_STATUS = {
  401: "unauthorized",
  403: "forbidden",
  404: "notFound",
  409: "notFound",
  413: "tooLarge",
  423: "busy",
  429: "busy",
  501: "unexpectedResponse",
  507: "storageFull"
};

const MULTI_STATUS = 207;
const LOCKED = 423;
const LOCK_RETRY_DELAYS_MS = [50, 250, 700, 2000];
const WRITE_METHODS = ["PUT", "DELETE", "MKCOL"];

function acceptsBasicLogin(headers) {
  const challenges = headers.get("WWW-Authenticate");
  return !challenges || /(^|,)\s*Basic\b/i.test(challenges);
}

function getFailureReason({ status, headers }) {
  if (status === 401 && !acceptsBasicLogin(headers)) return "unsupportedLogin";
  if (status in REASONS_BY_STATUS) return REASONS_BY_STATUS[status];
  if (status >= 500) return "busy";
  // The Fetch standard reports an unfollowed redirect as status 0; Expo's fetch reports its 3xx.
  return status < 400 ? "redirected" : "unexpectedResponse";
}

/** A sign-in page answers any request with 200, and a partly failed DELETE answers with 207. */
function isFailedWrite(method, { status, headers }, bytes) {
  if (!WRITE_METHODS.includes(method)) return false;
  const isWebPage = bytes.length > 0 && /html/i.test(headers.get("Content-Type"));
  return status === MULTI_STATUS || (status === 200 && isWebPage);
}

/** On Android, expo/fetch resolves with the bytes that it had when the connection broke. */
function isTruncated({ headers }, bytes) {
  return !headers.has("Content-Encoding") && bytes.length < Number(headers.get("Content-Length"));
}

function buildAuthorization({ userName, password }) {
  return `Basic ${btoa(String.fromCharCode(...encodeText(`${userName}:${password}`)))}`;
}

async function fetchWholeResponse(url, init) {
  const response = await fetch(url, init);
  const bytes = new Uint8Array(await response.arrayBuffer());
  if (!WRITE_METHODS.includes(init.method) && isTruncated(response, bytes)) {
    throw new Error(`The body is shorter than Content-Length: byteCount=${bytes.length}`);
  }
  return { response, bytes };
}

/** Rejects with SyncError after a network failure, a timeout or an abort of `signal`. */
async function runAbortableRequest(url, init, { signal, timeoutMs }) {
  if (signal?.aborted) throw new SyncError("disconnected");
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  signal?.addEventListener("abort", abortRequest);
  try {
    const request = fetchWholeResponse(url, { ...init, signal: controller.signal });
    const result = await runWithTimeout(request, timeoutMs);
    // Android resolves a request that is aborted while its body arrives.
    if (signal?.aborted) throw new Error("The request was aborted");
    return result;
  } catch (error) {
    abortRequest();
    throw new SyncError(signal?.aborted ? "disconnected" : "unreachable", error);
  } finally {
    signal?.removeEventListener("abort", abortRequest);
  }
}

/** rclone and Nextcloud lock a path for as long as another device's request writes it. */
async function retryWhileLocked(runRequest) {
  for (const delayMs of LOCK_RETRY_DELAYS_MS) {
    const result = await runRequest();
    if (result.response.status !== LOCKED) return result;
    await waitForDelay(delayMs);
  }
  return runRequest();
}

/**
 * Sends `method` to `path` under `account.url`. Resolves to the response body, or to null for one
 * of `toleratedStatuses`; any other failure rejects with SyncError.
 */
export async function sendRequest(account, method, path, options = {}) {
  const { headers, body, signal, timeoutMs = DEFAULT_TIMEOUT_MS, toleratedStatuses = [] } = options;
  const init = {
    method,
    body,
    // no-store keeps responses out of Android's HTTP cache. On iOS the cache is switched off.
    headers: {
      ...headers,
      Authorization: buildAuthorization(account),
      "Cache-Control": "no-store"
    },
    // No redirect is followed, so the credentials can reach no other host.
    redirect: "manual",
    credentials: "omit"
  };
  const { response, bytes } = await retryWhileLocked(() =>
    runAbortableRequest(account.url + path, init, { signal, timeoutMs })
  );
  if (toleratedStatuses.includes(response.status)) return null;
  if (!response.ok) throw new SyncError(getFailureReason(response));
  if (isFailedWrite(method, response, bytes)) throw new SyncError("unexpectedResponse");
  return bytes;
}
