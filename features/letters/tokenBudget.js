import { findLowerBoundIndex } from "../../utils/collections";
import { sliceText } from "../../utils/text";

const ASCII_CHARACTERS_PER_TOKEN = 3;
const PRINTABLE_ASCII_PATTERN = /[ -~]+/g;
const OMISSION_MARK = "\n[…]\n";
const HEAD_FRACTION = 0.6;

/** A cautious estimate: three printable ASCII characters, or one of any other, per token. */
export function estimateTokens(text) {
  const otherCount = text.replace(PRINTABLE_ASCII_PATTERN, "").length;
  return otherCount + Math.ceil((text.length - otherCount) / ASCII_CHARACTERS_PER_TOKEN);
}

/** The greatest length for which `sliceToLength(length)` fits in `maxTokens`. */
function findFittingLength(sliceToLength, maxTokens) {
  return findLowerBoundIndex(
    maxTokens * ASCII_CHARACTERS_PER_TOKEN,
    (index) => estimateTokens(sliceToLength(index + 1)) <= maxTokens
  );
}

export function keepHead(text, maxTokens) {
  if (estimateTokens(text) <= maxTokens) return text;
  return sliceText(
    text,
    0,
    findFittingLength((length) => text.slice(0, length), maxTokens)
  );
}

/** Fits `text` in `maxTokens` by leaving out its middle. */
export function keepHeadAndTail(text, maxTokens) {
  if (estimateTokens(text) <= maxTokens) return text;
  const head = keepHead(text, Math.floor(maxTokens * HEAD_FRACTION)) + OMISSION_MARK;
  const tailTokens = maxTokens - estimateTokens(head);
  const tailLength = findFittingLength((length) => text.slice(-length), tailTokens);
  return head + sliceText(text, text.length - tailLength);
}
