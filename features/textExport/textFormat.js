import * as v from "valibot";
import { MAX_PHOTO_EDGE_PX } from "../../constants/limits";

// The files of a text export, specified in docs/importing.md. Front matter and file names hold no
// text of the user's, so neither needs quoting.
const PAGE_KIND = "dear-morrow-page";
const LETTER_KIND = "dear-morrow-letter";

// What a Markdown viewer would hide, or turn into a link, a picture or HTML. Lists stay lists.
const INLINE_MARKUP_PATTERN = /[\\`*_[<|~]|&(?=#?\w+;)/g;
const BLOCK_MARKUP_PATTERN = /^([ \t]*)([#>]|[-=](?=[-=\s]*$))/;
const CODE_INDENT_PATTERN = /^(?= {4}| {0,3}\t)./;
const LIST_NUMBER_PATTERN = /^( *\d+)([.)])(?=\s|$)/gm;
const CLOSING_HASH_PATTERN = /(\s)(#+\s*)$/;
const ESCAPE_PATTERN = /\\([\\`*_[<|~&#>=.)-])/g;
const INDENT_ENTITY_PATTERN = /^&#(32|9);/gm;
const HARD_BREAK = "  ";
const TITLE_BLOCK_PATTERN = /^\n?# ([^\n]*)\n?/;
const IMAGE_BLOCK_PATTERN = /\n!\[\]\(([^()\n]+)\)[ \t]*(?:\n|$)/g;

const wholeNumber = v.pipe(v.string(), v.transform(Number), v.integer(), v.minValue(1));
const pixelSize = v.pipe(wholeNumber, v.maxValue(MAX_PHOTO_EDGE_PX));
const PAGE_FIELDS_SCHEMA = v.object({
  id: v.fallback(v.string(), ""),
  created: v.fallback(v.string(), ""),
  cover: v.fallback(v.string(), ""),
  photos: v.fallback(
    v.array(
      v.object({
        path: v.string(),
        size: v.picklist(["large", "small"]),
        position: v.picklist(["above", "below"]),
        width: pixelSize,
        height: pixelSize,
        byteCount: wholeNumber
      })
    ),
    []
  )
});

function escapeLine(line) {
  return line
    .replace(INLINE_MARKUP_PATTERN, "\\$&")
    .replace(BLOCK_MARKUP_PATTERN, "$1\\$2")
    .replace(CODE_INDENT_PATTERN, (character) => `&#${character.charCodeAt(0)};`);
}

function encodeHeading(text) {
  return `# ${escapeLine(text).replace(CLOSING_HASH_PATTERN, "$1\\$2")}`;
}

/** A viewer renumbers a list, so lines whose numbers are not consecutive must not form one. */
function escapeListNumbers(markdown) {
  const numbers = [...markdown.matchAll(LIST_NUMBER_PATTERN)].map((match) => Number(match[1]));
  const isConsecutive = numbers.every((number, index) => number === numbers[0] + index);
  return isConsecutive ? markdown : markdown.replace(LIST_NUMBER_PATTERN, "$1\\$2");
}

/** Markdown joins consecutive lines unless the first ends in a HARD_BREAK. */
function mapLines(text, convertLine) {
  const lines = text.split(/\r\n?|\n/);
  return lines
    .map((line, index) => convertLine(line, Boolean(line && lines[index + 1])))
    .join("\n");
}

function escapeText(text) {
  const encodeLine = (line, needsBreak) => escapeLine(line) + (needsBreak ? HARD_BREAK : "");
  return escapeListNumbers(mapLines(text, encodeLine));
}

function unescapeText(markdown) {
  const removeBreak = (line, needsBreak) =>
    needsBreak && line.endsWith(HARD_BREAK) ? line.slice(0, -HARD_BREAK.length) : line;
  return mapLines(markdown, removeBreak)
    .replace(INDENT_ENTITY_PATTERN, (_entity, code) => String.fromCharCode(code))
    .replace(ESCAPE_PATTERN, "$1");
}

function encodeFile(fieldLines, blocks) {
  const frontMatter = ["---", ...fieldLines.filter(Boolean), "---"].join("\n");
  return `${[frontMatter, ...blocks.filter(Boolean)].join("\n\n")}\n`;
}

function encodePhotoField({ path, size, position, width, height, byteCount }) {
  return `  - ${JSON.stringify({ path, size, position, width, height, byteCount })}`;
}

/** Each of `photos` is a record with its `byteCount` and its `path` relative to the page's file. */
export function encodePageFile(entry, photos) {
  const coverPhoto = photos.find((photo) => photo.id === entry.coverPhotoId);
  const listImages = (position) =>
    photos.filter((photo) => photo.position === position).map((photo) => `![](${photo.path})`);
  return encodeFile(
    [
      `date: ${entry.entryDate}`,
      entry.mood && `mood: ${entry.mood}`,
      `created: ${entry.createdAt}`,
      `kind: ${PAGE_KIND}`,
      `id: ${entry.id}`,
      coverPhoto && `cover: ${coverPhoto.path}`,
      photos.length > 0 && "photos:",
      ...photos.map(encodePhotoField)
    ],
    [
      entry.title && encodeHeading(entry.title),
      ...listImages("above"),
      escapeText(entry.body),
      ...listImages("below")
    ]
  );
}

/** The inverse of encodePageFile, from the parsed front matter and the `content` after it. */
export function decodePageFile(frontMatter, content) {
  const { id, created, cover, photos } = v.parse(PAGE_FIELDS_SCHEMA, frontMatter);
  const [titleBlock, title] = TITLE_BLOCK_PATTERN.exec(content) ?? ["", ""];
  const photosByPath = new Map(photos.map((photo) => [photo.path, photo]));
  const bodyBlock = content
    .slice(titleBlock.length)
    .replace(IMAGE_BLOCK_PATTERN, (_block, path) => {
      if (!photosByPath.has(path)) photosByPath.set(path, { path });
      return "";
    });
  return {
    id,
    createdAt: created,
    title: unescapeText(title),
    body: unescapeText(bodyBlock.replace(/^\n|\n$/g, "")),
    photos: [...photosByPath.values()].map((photo) => ({ ...photo, isCover: photo.path === cover }))
  };
}

export function encodeLetterFile(entry, letter) {
  return encodeFile(
    [`date: ${entry.entryDate}`, `kind: ${LETTER_KIND}`],
    [encodeHeading(`A letter from ${letter.penPalName}`), escapeText(letter.body)]
  );
}

export function isPageFile(frontMatter) {
  return frontMatter.kind === PAGE_KIND;
}

export function isLetterFile(frontMatter) {
  return frontMatter.kind === LETTER_KIND;
}
