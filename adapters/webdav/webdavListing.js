import { XMLParser } from "fast-xml-parser";
import { SyncError } from "../../features/sync/syncStore";
import { yieldToEventLoop } from "../../utils/async";
import { decodeText } from "../../utils/bytes";

const PROPFIND_BODY =
  '<?xml version="1.0"?><propfind xmlns="DAV:"><prop><getcontentlength/><resourcetype/></prop></propfind>';
const OPENING_TAG_PATTERN = /<([\w.-]+:)?multistatus/;
// Anchored, because a server that fails midway may close the element and then append its error.
const CLOSING_TAG_PATTERN = /<\/([\w.-]+:)?multistatus\s*>\s*$/;
const RESPONSE_PATTERN = /<((?:[\w.-]+:)?response)[\s>][\s\S]*?<\/\1\s*>/g;
const RESPONSES_PER_SLICE = 50;

const XML_OPTIONS = {
  removeNSPrefix: true,
  parseTagValue: false,
  // The app's own file names hold no entities.
  processEntities: false,
  isArray: (tagName) => tagName === "propstat"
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

/** In slices, because parsing ten years of photos at once would freeze the screen. */
async function parseItems(text) {
  const parser = new XMLParser(XML_OPTIONS);
  const items = [];
  for (const [element] of text.matchAll(RESPONSE_PATTERN)) {
    items.push(parseItem(parser.parse(element).response));
    if (items.length % RESPONSES_PER_SLICE === 0) await yieldToEventLoop();
  }
  if (items.length === 0) throw new Error("The listing has no response element");
  return items;
}

async function parseFiles(text) {
  // The files that a cut-off listing lacks would count as lost.
  if (!CLOSING_TAG_PATTERN.test(text)) {
    throw new SyncError(OPENING_TAG_PATTERN.test(text) ? "unreachable" : "unexpectedResponse");
  }
  const items = await parseItems(text);
  // Hidden files are the server's own, such as Apache's uploads in progress.
  const files = items.filter(({ name, isCollection }) => !isCollection && /^[^.]/.test(name));
  if (files.some(({ byteCount }) => Number.isNaN(byteCount))) {
    throw new Error("A listed file has no getcontentlength");
  }
  return files.map(({ name, byteCount }) => ({ name, byteCount }));
}

/** The files of a PROPFIND response, as `{ name, byteCount }`. Rejects with SyncError. */
export async function parseListing(bytes) {
  try {
    return await parseFiles(decodeText(bytes));
  } catch (error) {
    throw error instanceof SyncError ? error : new SyncError("unexpectedResponse", error);
  }
}
