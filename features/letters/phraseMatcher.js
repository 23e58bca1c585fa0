import { foldText } from "../search/foldText";
import { hasCjk, splitWords } from "./keywords";

function buildIndex(phraseLists) {
  const phrasesByFirstWord = new Map();
  const cjkPhrases = [];
  for (const [label, list] of Object.entries(phraseLists)) {
    for (const text of foldText(list).split(/\s*,\s*/)) {
      const words = splitWords(text);
      if (hasCjk(text)) cjkPhrases.push({ label, text });
      else
        phrasesByFirstWord.set(words[0], [
          ...(phrasesByFirstWord.get(words[0]) ?? []),
          { label, words }
        ]);
    }
  }
  return { phrasesByFirstWord, cjkPhrases };
}

/**
 * `phraseLists` maps a label to comma-separated phrases. Returns a function from folded text to its
 * matches as `{ label, wordIndex, wordCount }`; CJK has only a `label`. It costs one lookup a word.
 */
export function createPhraseMatcher(phraseLists) {
  let index = null;
  return function findPhrases(foldedText) {
    index ??= buildIndex(phraseLists);
    const matches = [];
    splitWords(foldedText).forEach((firstWord, wordIndex, textWords) => {
      index.phrasesByFirstWord.get(firstWord)?.forEach(({ label, words }) => {
        const isMatch = words.every((word, offset) => textWords[wordIndex + offset] === word);
        if (isMatch) matches.push({ label, wordIndex, wordCount: words.length });
      });
    });
    if (!hasCjk(foldedText)) return matches;
    return [...matches, ...index.cjkPhrases.filter(({ text }) => foldedText.includes(text))];
  };
}
