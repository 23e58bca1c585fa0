import { Parser } from "htmlparser2";
import { isAttachment } from "./fileKinds";
import { createLineWriter } from "./lineWriter";

function createTagSet(...nameLists) {
  return new Set(nameLists.join(" ").split(" "));
}

const LINE_TAGS = createTagSet(
  "div section article header footer figure figcaption details summary center",
  "dl dt dd li tr"
);
const PARAGRAPH_TAGS = createTagSet("p h1 h2 h3 h4 h5 h6 blockquote pre table ul ol hr");
const MEDIA_TAGS = createTagSet("img video audio source");
const HIDDEN_TAGS = createTagSet("head style script");
const INLINE_TAGS = createTagSet(
  "a b i u s em strong strike del ins mark small sub sup span font code br",
  "thead tbody td th"
);

const TAG_NAMES = [...LINE_TAGS, ...PARAGRAPH_TAGS, ...MEDIA_TAGS, ...INLINE_TAGS].join("|");
const ATTRIBUTE = `\\s+(?:controls|[\\w-]+=(?:"[^"<]*"|'[^'<]*'|[^\\s"'<>]+))`;
const STRAY_BRACKET_PATTERN = new RegExp(`<(?!/?(?:${TAG_NAMES})(?:${ATTRIBUTE})*\\s*/?>)`, "gi");
const WEB_ADDRESS_PATTERN = /^https?:\/\//i;
// What editors write when the user gave no caption: a stock word, a size or a file name.
const GENERATED_ALT_PATTERN = /^(image|img|photo|alt text|\d+(x\d+)?|.*\.\w{3,4})?$/i;
const MAX_INDENT_LEVEL = 8;

/** For typed text that may hold tags: keeps "<sigh>" and "a<b" from being parsed as tags. */
export function escapeStrayBrackets(text) {
  return text.replace(STRAY_BRACKET_PATTERN, "&lt;");
}

/**
 * Converts `html` to `{ text, mediaReferences }`. Rich-text editors write each line as a <p>, and a
 * blank line as an empty one. With `separatesParagraphs`, a blank line follows every <p> instead.
 */
export function convertHtmlToText(html, { separatesParagraphs = false } = {}) {
  const writer = createLineWriter();
  const mediaReferences = [];
  // For each open list, the number of its next item, or null for bullets.
  const itemNumbers = [];
  const openCounts = { hidden: 0, pre: 0 };
  let linkAddress = "";
  let lastText = "";
  let lineCountAtParagraph = null;

  function requestTagBreaks(name) {
    if (LINE_TAGS.has(name)) writer.requestBreaks(1);
    if (!PARAGRAPH_TAGS.has(name)) return;
    writer.requestBreaks(separatesParagraphs && itemNumbers.length === 0 ? 2 : 1);
  }

  function startListItem({ value }) {
    const level = Math.max(itemNumbers.length - 1, 0);
    const number = value ?? itemNumbers[level] ?? null;
    if (number !== null && itemNumbers.length > 0) itemNumbers[level] = Number(number) + 1;
    const indent = "  ".repeat(Math.min(level, MAX_INDENT_LEVEL));
    writer.addMarker(indent, number === null ? "• " : `${number}. `);
  }

  function addMedia({ src = "", alt = "" }) {
    lineCountAtParagraph = null;
    if (!GENERATED_ALT_PATTERN.test(alt)) writer.writeText(`${alt} `);
    // The app fetches nothing, so a picture on the web is kept as its address.
    if (WEB_ADDRESS_PATTERN.test(src)) writer.writeText(src);
    else if (src !== "") mediaReferences.push(src);
  }

  function handleOpenTag(name, attributes) {
    requestTagBreaks(name);
    if (HIDDEN_TAGS.has(name)) openCounts.hidden += 1;
    else if (MEDIA_TAGS.has(name)) addMedia(attributes);
    else if (name === "p") lineCountAtParagraph = writer.countLines();
    else if (name === "pre") openCounts.pre += 1;
    else if (name === "br") writer.endLine();
    else if (name === "hr") writer.writeText("* * *");
    else if (name === "ul") itemNumbers.push(null);
    else if (name === "ol") itemNumbers.push(Number(attributes.start) || 1);
    else if (name === "li") startListItem(attributes);
    else if (name === "a") linkAddress = attributes.href ?? "";
    else if (name === "td" || name === "th") writer.endCell();
  }

  function endLink() {
    const isLocalFile = !WEB_ADDRESS_PATTERN.test(linkAddress) && isAttachment(linkAddress);
    const isShown = linkAddress === "" || linkAddress.replace(/^mailto:/, "") === lastText;
    if (isLocalFile) mediaReferences.push(linkAddress);
    else if (!isShown) writer.writeText(` (${linkAddress})`);
  }

  function handleCloseTag(name) {
    if (HIDDEN_TAGS.has(name)) openCounts.hidden -= 1;
    else if (name === "pre") openCounts.pre -= 1;
    else if (name === "ul" || name === "ol") itemNumbers.pop();
    else if (name === "a") endLink();
    requestTagBreaks(name);
    if (name === "li") writer.endItem();
    const isBlankLine = name === "p" && lineCountAtParagraph === writer.countLines();
    if (isBlankLine && !separatesParagraphs) writer.endLine();
  }

  function handleText(text) {
    if (openCounts.hidden > 0) return;
    lastText = text;
    if (openCounts.pre > 0) writer.writeText(text);
    else writer.writeText(text.replace(/\n\s*/g, " "));
  }

  const handlers = { onopentag: handleOpenTag, onclosetag: handleCloseTag, ontext: handleText };
  new Parser(handlers).end(html);
  return { text: writer.joinLines(), mediaReferences };
}
