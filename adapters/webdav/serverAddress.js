import { SyncError } from "../../features/sync/syncStore";

const SCHEME_PATTERN = /^[a-z][a-z0-9+.-]*:\/\//i;
const LOOPBACK_PATTERN = /^(localhost|127(\.\d{1,3}){3}|\[::1\])$/;

function parseUrl(address) {
  try {
    return new URL(SCHEME_PATTERN.test(address) ? address : `https://${address}`);
  } catch {
    throw new SyncError("invalidAddress");
  }
}

/** The directory URL for `address` as a person typed it. Throws SyncError. */
export function normalizeAddress(address) {
  const url = parseUrl(address.trim());
  if (!["https:", "http:"].includes(url.protocol)) throw new SyncError("invalidAddress");
  if (url.protocol === "http:" && !LOOPBACK_PATTERN.test(url.hostname)) {
    throw new SyncError("insecureAddress");
  }
  return `${url.origin}${url.pathname.replace(/\/*$/, "/")}`;
}

/**
 * The URL as given, then where Nextcloud and ownCloud keep a user's files under it. The first of
 * those needs the user's id, which an email address or an LDAP name is not.
 */
export function listCandidateUrls(address, userName) {
  const url = normalizeAddress(address);
  return [
    url,
    `${url}remote.php/dav/files/${encodeURIComponent(userName)}/`,
    `${url}remote.php/webdav/`
  ];
}
