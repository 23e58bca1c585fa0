const SURROGATE_PAIR_PATTERN = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;
const LETTER_PATTERN = /\p{L}/u;
// Hebrew, Arabic, Syriac, Thaana, N'Ko and their presentation forms.
const RTL_LETTER_PATTERN = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;
const CHARACTERS_PER_LINE = 35;
// toLocaleString would build a formatter on every call.
const NUMBER_FORMAT = new Intl.NumberFormat("en");

/** Length in code points, so an emoji outside the BMP counts once. */
export function countCharacters(text) {
  return text.length - (text.match(SURROGATE_PAIR_PATTERN)?.length ?? 0);
}

export function exceedsLength(text, maxLength) {
  return text.length > maxLength && countCharacters(text) > maxLength;
}

/** Like String.prototype.slice, but drops half of a surrogate pair at either end. */
export function sliceText(text, start, end) {
  return text.slice(start, end).replace(/^[\uDC00-\uDFFF]|[\uD800-\uDBFF]$/g, "");
}

export function collapseWhitespace(text) {
  return text.replace(/\s+/g, " ").trim();
}

/** Shortens to `maxLength` plus an ellipsis, at a word boundary when one is near. */
export function truncateText(text, maxLength) {
  if (text.length <= maxLength) return text;
  const boundaryIndex = text.lastIndexOf(" ", maxLength);
  const endIndex = boundaryIndex > maxLength / 2 ? boundaryIndex : maxLength;
  return `${sliceText(text, 0, endIndex).replace(/[\s,;:.]+$/, "")}…`;
}

export function getFirstLine(text) {
  const trimmed = text.trimStart();
  const endIndex = trimmed.indexOf("\n");
  return (endIndex === -1 ? trimmed : trimmed.slice(0, endIndex)).trimEnd();
}

/** "ltr" or "rtl" by the first letter; null when `text` has no letter. */
function detectTextDirection(text) {
  const firstLetter = text.match(LETTER_PATTERN)?.[0];
  if (!firstLetter) return null;
  return RTL_LETTER_PATTERN.test(firstLetter) ? "rtl" : "ltr";
}

/**
 * Groups consecutive paragraphs that share a writing direction into `{ direction, text }` blocks.
 * A block ends once it has an estimated `maxLineCount` lines.
 */
export function splitIntoBlocks(text, maxLineCount) {
  const blocks = [];
  let lineCount = 0;
  for (const paragraph of text.split("\n")) {
    const previousBlock = blocks.at(-1);
    const direction = detectTextDirection(paragraph) ?? previousBlock?.direction ?? "ltr";
    if (previousBlock?.direction === direction && lineCount < maxLineCount) {
      previousBlock.text += `\n${paragraph}`;
    } else {
      blocks.push({ direction, text: paragraph });
      lineCount = 0;
    }
    lineCount += 1 + Math.floor(paragraph.length / CHARACTERS_PER_LINE);
  }
  return blocks;
}

export function formatNumber(value) {
  return NUMBER_FORMAT.format(value);
}

export function formatCount(count, singular, plural = `${singular}s`) {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** The message that says how much of `text` to cut, or null when it fits `maxLength`. */
export function describeExcess(subject, text, maxLength) {
  const excessCount = countCharacters(text) - maxLength;
  if (excessCount <= 0) return null;
  return `${subject} is too long. Cut ${formatCount(excessCount, "character")} to save it.`;
}
