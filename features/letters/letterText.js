import { findLowerBoundIndex } from "../../utils/collections";
import { collapseWhitespace, sliceText, truncateText } from "../../utils/text";

const MAX_WORD_COUNT = 250;
export const MAX_NOTE_LENGTH = 200;
// Bounds output that has few word breaks, such as one repeated character.
const MAX_LETTER_LENGTH = 3000;
const CLOSING_SENTENCE_COUNT = 3;
const MAX_CLOSING_LENGTH = 240;

// Scripts written without spaces, with the number of characters that counts as one word.
const UNSPACED_SCRIPTS = [
  { pattern: /[\u3000-\u30FF\u3400-\u9FFF\uFF00-\uFFEF]/g, charactersPerWord: 2 },
  { pattern: /[\u0E00-\u0EFF\u1000-\u109F\u1780-\u17FF]/g, charactersPerWord: 5 }
];

// A sentence ends at punctuation that a space, an emoji or the end of the text follows.
const SENTENCE_PATTERN =
  /[^]*?(?:[.!?…؟।]+["'”’)]*(?=[\s\u2600-\u27BF\uD83C-\uD83E]|$)|[。！？]+[」』”）]*)|[^]+/g;
const SENTENCE_END_PATTERN = /[.!?…؟।。！？]["'”’)」』）]*$/;
const QUESTION_END_PATTERN = /(?:[?؟？]|か。)[!！"'”’)」』）]*$/;
const TITLE_END_PATTERN = /\b(?:Mrs?|Ms|Dr|St)\.$/;
const ABBREVIATION_END_PATTERN = /\b(?:[a-z]\.[a-z]|etc|vs)\.$/i;
const REFUSAL_PATTERN =
  /^[^]{0,40}\b(can['’]t|cannot|unable to) (assist|help with|fulfil+|comply)[^]{0,160}$/i;

class UnusableTextError extends Error {
  constructor(reason) {
    super(`LetterWriter returned unusable text: reason=${reason}`);
    this.name = "UnusableTextError";
  }
}

export function countWords(text) {
  let spacedText = text;
  let wordCount = 0;
  for (const { pattern, charactersPerWord } of UNSPACED_SCRIPTS) {
    wordCount += (text.match(pattern)?.length ?? 0) / charactersPerWord;
    spacedText = spacedText.replace(pattern, " ");
  }
  return wordCount + (spacedText.match(/\S+/g)?.length ?? 0);
}

function continuesSentence(previousPart, part) {
  if (TITLE_END_PATTERN.test(previousPart)) return true;
  return ABBREVIATION_END_PATTERN.test(previousPart) && /^ [a-z]/.test(part);
}

/** Joining the result gives `text` again. */
export function splitSentences(text) {
  const sentences = [];
  for (const part of text.match(SENTENCE_PATTERN) ?? []) {
    sentences.push(continuesSentence(sentences.at(-1) ?? "", part) ? sentences.pop() + part : part);
  }
  return sentences;
}

export function getClosing(letterBody) {
  const closing = splitSentences(letterBody).slice(-CLOSING_SENTENCE_COUNT).join("").trim();
  return sliceText(closing, -MAX_CLOSING_LENGTH);
}

/** The last question of `letterBody`, or "" when it asks none. */
export function getClosingQuestion(letterBody) {
  const question = letterBody
    .split("\n\n")
    .flatMap(splitSentences)
    .findLast((sentence) => QUESTION_END_PATTERN.test(sentence));
  return truncateText(collapseWhitespace(question ?? ""), MAX_CLOSING_LENGTH);
}

function toPlainText(generatedText) {
  const text = generatedText
    .replace(/\r/g, "")
    .replace(/<\/?[a-z_]+>|^```.*$|^#+ |\*\*|__|`/gim, "")
    .replace(/\*([^*\n]+)\*/g, "$1")
    .replace(/\n\s*\n/g, "\n\n")
    .trim();
  if (REFUSAL_PATTERN.test(text)) throw new UnusableTextError("refusal");
  return text;
}

/** The app draws the signature, so the model's own is removed. A closing such as "Yours," stays. */
function removeSignature(text, penPalName) {
  const escapedName = penPalName.replace(/[\\^$.*+?()[\]{}|]/g, "\\$&");
  const signature = `[\\s—–~-]*(?:${escapedName}|\\[[^\\]]*[Nn]ame\\])[^\\p{L}?]*$`;
  const ownLinePattern = new RegExp(`(^|\\n)${signature}`, "iu");
  // Within a line the case must match, or "calm, warm, sunny." would lose its last word.
  const inlinePattern = new RegExp(`([,.!?。])${signature}`, "u");
  return text.replace(ownLinePattern.test(text) ? ownLinePattern : inlinePattern, "$1").trim();
}

function capAtSentenceEnd(text) {
  const fittingLength = findLowerBoundIndex(
    Math.min(text.length, MAX_LETTER_LENGTH),
    (index) => countWords(text.slice(0, index + 1)) <= MAX_WORD_COUNT
  );
  if (fittingLength === text.length) return text;

  const fittingText = sliceText(text, 0, fittingLength).trimEnd();
  const sentences = splitSentences(fittingText).filter((part) => SENTENCE_END_PATTERN.test(part));
  return sentences.length > 0 ? sentences.join("") : `${fittingText}…`;
}

/** Plain, unsigned text of at most 250 words. Throws UnusableTextError. */
export function formatLetterBody(generatedText, penPalName) {
  const body = capAtSentenceEnd(removeSignature(toPlainText(generatedText), penPalName));
  if (body === "") throw new UnusableTextError("empty");
  return body;
}

/** One dated line. Throws UnusableTextError. */
export function formatNote(generatedText, entryDate) {
  const text = collapseWhitespace(toPlainText(generatedText));
  if (text === "") throw new UnusableTextError("empty");
  return `${entryDate}: ${truncateText(text, MAX_NOTE_LENGTH)}`;
}
