import { sliceText } from "../../utils/text";
import { getEntryText } from "./letterSource";

// Hermes has no Intl.DisplayNames. The list also keeps the detector from guessing a rare language.
const LANGUAGE_NAMES = {
  ar: "Arabic",
  cs: "Czech",
  da: "Danish",
  de: "German",
  el: "Greek",
  en: "English",
  es: "Spanish",
  fa: "Persian",
  fi: "Finnish",
  fr: "French",
  he: "Hebrew",
  hi: "Hindi",
  hu: "Hungarian",
  id: "Indonesian",
  it: "Italian",
  ja: "Japanese",
  ko: "Korean",
  nl: "Dutch",
  no: "Norwegian",
  pl: "Polish",
  pt: "Portuguese",
  ro: "Romanian",
  ru: "Russian",
  sv: "Swedish",
  th: "Thai",
  tr: "Turkish",
  uk: "Ukrainian",
  vi: "Vietnamese",
  zh: "Chinese"
};
const DETECTOR_CODES = { nb: "no", nn: "no" };

const SAMPLE_LENGTH = 1000;
// A few words in the Latin script, such as "Gym, pasta, bed.", could be in many languages.
const MIN_LATIN_LENGTH = 30;
const NON_LATIN_LETTER_PATTERN = /(?![A-\u024F])\p{L}/u;
const NON_ASCII_LETTER_PATTERN = /(?![A-Za-z])\p{L}/u;
const MID_SENTENCE_NAME_PATTERN = /(?<=[\p{L},] )\p{Lu}\p{Ll}+/gu;
const MIN_ASCII_FRACTION = 0.75;
// Another language must score this many times the device's to be chosen instead.
const MIN_ACCURACY_RATIO = 3;

/** tinyld decides by a single distinctive letter or syllable, such as one in "Nguyễn". */
function removeNamesAndLoanwords(text) {
  const asciiText = text.replace(/\S+/g, (word) =>
    NON_ASCII_LETTER_PATTERN.test(word) ? "" : word
  );
  const isMostlyAscii = asciiText.length > text.length * MIN_ASCII_FRACTION;
  return (isMostlyAscii ? asciiText : text).replace(MID_SENTENCE_NAME_PATTERN, "");
}

function detectLanguageCode(sample, deviceCode) {
  // The detector would mistake a language that is not listed for one that is.
  if (!(deviceCode in LANGUAGE_NAMES)) return deviceCode;
  if (sample.length < MIN_LATIN_LENGTH && !NON_LATIN_LETTER_PATTERN.test(sample)) return deviceCode;
  const text = removeNamesAndLoanwords(sample);
  // Required here so that its tables are not built at launch.
  const guesses = require("tinyld").detectAll(text, { only: Object.keys(LANGUAGE_NAMES) });
  const deviceAccuracy = guesses.find(({ lang }) => lang === deviceCode)?.accuracy ?? 0;
  return guesses[0]?.accuracy > deviceAccuracy * MIN_ACCURACY_RATIO ? guesses[0].lang : deviceCode;
}

/** The English name of the entry's language or, when that is unclear, of the device's. */
export function detectLanguageName(entry, deviceLanguageCode) {
  const sample = sliceText(getEntryText(entry), 0, SAMPLE_LENGTH);
  const code = detectLanguageCode(sample, DETECTOR_CODES[deviceLanguageCode] ?? deviceLanguageCode);
  return LANGUAGE_NAMES[code] ?? "the language of the entry";
}
