import { createRange } from "../../utils/collections";
import { foldText } from "../search/foldText";
import { splitSentences } from "./letterText";
import { listRelatives } from "./people";
import { createPhraseMatcher } from "./phraseMatcher";
import { LIFE_EVENTS } from "./vocabulary";

// A life event outweighs any mood, because many diarists choose none.
const PERSONAL_EVENT_WEIGHT = 5;
const LIFE_EVENT_WEIGHT = 3;
const STRONG_FEELING_WEIGHT = 2;
const MOOD_WEIGHTS = { sad: 1.5, angry: 1, loved: 1, happy: 0.5, grateful: 0.5 };

// At most 160 characters, ending at a space where there is one.
const PASSAGE_PATTERN = /\S.{0,159}(?=\s|$)|\S{1,160}/g;

// An event this many words after "I" or "we" is taken to concern the writer.
const MAX_SUBJECT_DISTANCE = 4;

const findEventPhrases = createPhraseMatcher(LIFE_EVENTS);

export function getMoodWeight(mood) {
  return MOOD_WEIGHTS[mood] ?? 0;
}

/** Leaves out each phrase that starts inside a figure of speech, as "died" does in "phone died". */
function findLiteralPhrases(foldedText) {
  const phrases = findEventPhrases(foldedText);
  const figurativeIndexes = phrases
    .filter(({ label }) => label === "figureOfSpeech")
    .flatMap(({ wordIndex, wordCount }) =>
      createRange(wordCount).map((offset) => wordIndex + offset)
    );
  return phrases.filter(({ wordIndex }) => !figurativeIndexes.includes(wordIndex));
}

/** `{ score, kind }`: how much `text` matters, and "hardship", "milestone" or null. */
export function assessPassage(text) {
  const foldedText = foldText(text);
  const phrases = findLiteralPhrases(foldedText);
  const findPhrase = (label) => phrases.find((phrase) => phrase.label === label);
  const feelingWeight = findPhrase("strongFeeling") ? STRONG_FEELING_WEIGHT : 0;
  const event = findPhrase("hardship") ?? findPhrase("milestone");
  if (!event) return { score: feelingWeight, kind: null };

  const isAboutWriter = phrases.some(({ label, wordIndex }) => {
    const distance = event.wordIndex - wordIndex;
    return label === "writer" && distance >= 0 && distance <= MAX_SUBJECT_DISTANCE;
  });
  const isPersonalEvent = isAboutWriter || listRelatives(foldedText).length > 0;
  const eventWeight = isPersonalEvent ? PERSONAL_EVENT_WEIGHT : LIFE_EVENT_WEIGHT;
  return { score: eventWeight + feelingWeight, kind: event.label };
}

/** `text` as `{ index, text }` pieces: sentences, cut again at line breaks and where they run on. */
export function splitPassages(text) {
  const passages = [];
  let sentenceIndex = 0;
  for (const sentence of splitSentences(text)) {
    for (const match of sentence.matchAll(PASSAGE_PATTERN)) {
      passages.push({ index: sentenceIndex + match.index, text: match[0] });
    }
    sentenceIndex += sentence.length;
  }
  return passages;
}

/** The first of the highest-scoring passages that `isRelevant` accepts, with its assessment. */
export function findKeyPassage(text, isRelevant = () => true) {
  const [best] = splitPassages(text)
    .filter((passage) => isRelevant(passage.text))
    .map((passage) => ({ ...passage, ...assessPassage(passage.text) }))
    .sort((left, right) => right.score - left.score);
  return best ?? { index: 0, text: "", score: 0, kind: null };
}

export function mentionsHardship(text) {
  return splitPassages(text).some((passage) => assessPassage(passage.text).kind === "hardship");
}
