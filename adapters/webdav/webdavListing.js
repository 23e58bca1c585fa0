import { XMLParser } from "fast-xml-parser";
import { SyncError } from "../../features/sync/syncStore";
import { decodeText } from "../../utils/bytes";

const PROPFIND_BODY =
  '<?xml version="1.0"?><propfind xmlns="DAV:"><prop><getcontentlength/><resourcetype/></prop></propfind>';
const OPENING_TAG_PATTERN = /<([\w.-]+:)?multistatus/;
// Anchored, because a server that fails midway may close the element and then append its error.
const CLOSING_TAG_PATTERN = /<\/([\w.-]+:)?multistatus\s*>\s*$/;

const XML_OPTIONS = {
  removeNSPrefix: true,
  parseTagValue: false,
  // The app's own file names hold no entities.
  processEntities: false,
  isArray: (tagName) => ["response", "propstat"].includes(tagName)
};

export function buildPropfindOptions(depth) {
  return { headers: { Depth: depth, "Content-Type": "application/xml" }, body: PROPFIND_BODY };
}

function findProperty({ propstat = [] }, name) {
  return propstat.map(({ prop }) => prop?.[name]).find(Boolean);
}

function parseItem(response) {
  return {
    name: response.href.split("/").pop(),
    byteCount: Number(findProperty(response, "getcontentlength")),
    isCollection: findProperty(response, "resourcetype")?.collection !== undefined
  };
}

function parseFiles(text) {
  // The parser accepts a cut-off document, whose missing files would count as deleted.
  if (!CLOSING_TAG_PATTERN.test(text)) {
    throw new SyncError(OPENING_TAG_PATTERN.test(text) ? "unreachable" : "unexpectedResponse");
  }
  const items = new XMLParser(XML_OPTIONS).parse(text).multistatus.response.map(parseItem);
  // Hidden files are the server's own, such as Apache's uploads in progress.
  const files = items.filter(({ name, isCollection }) => !isCollection && /^[^.]/.test(name));
  if (files.some(({ byteCount }) => Number.isNaN(byteCount))) {
    throw new Error("A listed file has no getcontentlength");
  }
  return files.map(({ name, byteCount }) => ({ name, byteCount }));
}

/** The files of a PROPFIND response, as `{ name, byteCount }`. Throws SyncError. */
export function parseListing(bytes) {
  try {
    return parseFiles(decodeText(bytes));
  } catch (error) {
    throw error instanceof SyncError ? error : new SyncError("unexpectedResponse", error);
  }
}
