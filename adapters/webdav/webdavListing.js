import { XMLParser } from "fast-xml-parser";
import { SyncError } from "../../features/sync/syncStore";
import { decodeText } from "../../utils/bytes";

const PROPFIND_BODY =
  '<?xml version="1.0"?><propfind xmlns="DAV:"><prop><getcontentlength/><resourcetype/></prop></propfind>';
const CLOSING_TAG_PATTERN = /<\/([\w.-]+:)?multistatus\s*>/;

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

function isFile(response) {
  const isCollection = findProperty(response, "resourcetype")?.collection !== undefined;
  return !isCollection && !response.href.endsWith("/");
}

function parseFile(response) {
  const byteCount = Number(findProperty(response, "getcontentlength"));
  if (!Number.isInteger(byteCount)) throw new Error("A listed file has no getcontentlength");
  return { name: response.href.split("/").pop(), byteCount };
}

/** The files of a PROPFIND response, as `{ name, byteCount }`. Throws SyncError. */
export function parseListing(bytes) {
  try {
    const text = decodeText(bytes);
    // The parser accepts a cut-off document, whose missing files would count as deleted.
    if (!CLOSING_TAG_PATTERN.test(text)) throw new Error("The multistatus element is not closed");
    const { multistatus } = new XMLParser(XML_OPTIONS).parse(text);
    return multistatus.response.filter(isFile).map(parseFile);
  } catch (error) {
    throw new SyncError("unexpectedResponse", error);
  }
}
