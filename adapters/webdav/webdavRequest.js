import { SyncError } from "../../features/sync/syncStore";
import { runWithTimeout } from "../../utils/async";
import { encodeText } from "../../utils/bytes";

const TIMEOUT_MS = 30 * 1000;
// Enough for a 1 MB batch or a photo on a slow mobile connection.
const TRANSFER_TIMEOUT_MS = 120 * 1000;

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

function getFailureReason(status) {
  if (status in REASONS_BY_STATUS) return REASONS_BY_STATUS[status];
  if (status >= 500) return "busy";
  // The Fetch standard reports an unfollowed redirect as status 0; Expo's fetch reports its 3xx.
  return status < 400 ? "redirected" : "unexpectedResponse";
}

function buildAuthorization({ userName, password }) {
  return `Basic ${btoa(String.fromCharCode(...encodeText(`${userName}:${password}`)))}`;
}

async function fetchResponse(url, init) {
  const response = await fetch(url, init);
  const { ok, status } = response;
  return { ok, status, bytes: new Uint8Array(await response.arrayBuffer()) };
}

/**
 * Sends `method` to `path` under `account.url`. Resolves to the response body, or to null for one
 * of `toleratedStatuses`; any other failure rejects with SyncError.
 */
export async function sendRequest(account, method, path, options = {}) {
  const { headers, body, toleratedStatuses = [] } = options;
  const controller = new AbortController();
  const request = fetchResponse(account.url + path, {
    method,
    body,
    // no-store keeps diary text out of the system's HTTP cache.
    headers: {
      ...headers,
      Authorization: buildAuthorization(account),
      "Cache-Control": "no-store"
    },
    // No redirect is followed, so the credentials can reach no other host.
    redirect: "manual",
    credentials: "omit",
    signal: controller.signal
  });

  const timeoutMs = ["GET", "PUT"].includes(method) ? TRANSFER_TIMEOUT_MS : TIMEOUT_MS;
  const response = await runWithTimeout(request, timeoutMs).catch((error) => {
    controller.abort();
    throw new SyncError("unreachable", error);
  });
  if (toleratedStatuses.includes(response.status)) return null;
  if (!response.ok) throw new SyncError(getFailureReason(response.status));
  return response.bytes;
}
