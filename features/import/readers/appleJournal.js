import { DomUtils, parseDocument } from "htmlparser2";
import { getDayOfMonth, shiftDateKey } from "../../../utils/dates";
import { getFileKind } from "../fileKinds";
import { createDate, findDate } from "../findDate";
import { convertHtmlToText } from "../htmlToText";
import { ImportError } from "../importError";
import { findMood } from "../moodWords";
import { getBaseName, readEntryText } from "../sourceFiles";
import { appendLines, formatListLine, normalizeLineEnds } from "./entryFields";

// The exporter closes a <span> inside the <div> that it opened after it, which would end the <div>.
const SPAN_TAG_PATTERN = /<\/?span\b[^<>]*>/g;
const PHOTO_TILE_TYPES = ["photo", "livePhoto", "drawing"];
const OMISSIONS_BY_TILE_TYPE = new Map([
  ["video", "video"],
  ["audio", "audio"],
  ["genericMap", "location"],
  ["multiPinMap", "location"]
]);

/** Removes the elements of `className` from `document`, and returns them. */
function takeElements(document, className) {
  const hasClass = (element) => element.attribs.class?.split(/\s+/).includes(className);
  const elements = DomUtils.findAll(hasClass, document.children);
  elements.forEach(DomUtils.removeElement);
  return elements;
}

function convertNodes(nodes) {
  return convertHtmlToText(DomUtils.getOuterHTML(nodes, { encodeEntities: "utf8" }));
}

/**
 * The heading is what the writer saw, and the file's name can be a day off. For a heading in
 * another language, this is the day next to the name's whose number the heading holds.
 */
function findPageDate(heading, fileName) {
  const headingDate = findDate(heading);
  if (headingDate) return headingDate;
  const fileDateKey = findDate(fileName)?.dayFirst;
  if (!fileDateKey) throw new ImportError("undatedEntry", fileName);
  const numbers = heading.match(/\d+/g)?.map(Number) ?? [];
  const dateKeys = [0, 1, -1].map((dayCount) => shiftDateKey(fileDateKey, dayCount));
  return createDate(dateKeys.find((key) => numbers.includes(getDayOfMonth(key))) ?? fileDateKey);
}

/** Mood, contact, music and link tiles hold pictures too, but only their words are taken. */
function readTiles(source, tiles) {
  const content = { photoPaths: [], moodWords: [], lines: [] };
  for (const tile of tiles) {
    const type = /assetType_(\w+)/.exec(tile.attribs.class)?.[1];
    const { text, mediaReferences } = convertNodes(tile);
    const words = text.split("\n").filter(Boolean);
    if (OMISSIONS_BY_TILE_TYPE.has(type)) {
      source.addOmission(OMISSIONS_BY_TILE_TYPE.get(type));
    } else if (PHOTO_TILE_TYPES.includes(type)) {
      content.photoPaths.push(...mediaReferences.filter((path) => getFileKind(path) !== "video"));
    } else if (type === "stateOfMind") {
      content.moodWords.push(...words);
    } else {
      content.lines.push(words.join(", "));
    }
  }
  return content;
}

async function readEntry(source, file) {
  const html = normalizeLineEnds(await readEntryText(file));
  const document = parseDocument(html.replace(SPAN_TAG_PATTERN, ""));
  const heading = convertNodes(takeElements(document, "pageHeader")).text;
  const date = findPageDate(heading, getBaseName(file.path));
  const { photoPaths, moodWords, lines } = readTiles(source, takeElements(document, "gridItem"));
  const title = convertNodes(takeElements(document, "title")).text;
  // What remains is the prompt and the text, wherever the exporter has put them.
  const { text, mediaReferences } = convertNodes(document);
  return {
    date,
    title,
    body: appendLines(text, [...lines, formatListLine("Mood", moodWords)]),
    mood: findMood(moodWords.join(",")),
    photos: source.collectPhotos(file, [...photoPaths, ...mediaReferences])
  };
}

export const appleJournalReader = {
  auxiliaryPathPattern: /(^|\/)Resources\//i,
  readEntries(source) {
    const pageFiles = source.entryFiles.filter((file) => getBaseName(file.path) !== "index.html");
    return source.readEach(pageFiles, (file) => readEntry(source, file));
  }
};
