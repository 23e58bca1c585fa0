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
const MIN_ACCURACY = 0.3;

/** The English name of the entry's language or, when that is unclear, of the device's. */
export function detectLanguageName(entry, deviceLanguageCode) {
  // Required here so that its tables are not built at launch.
  const { detectAll } = require("tinyld");
  const sample = sliceText(getEntryText(entry), 0, SAMPLE_LENGTH);
  const [guess] = detectAll(sample, { only: Object.keys(LANGUAGE_NAMES) });
  const deviceCode = DETECTOR_CODES[deviceLanguageCode] ?? deviceLanguageCode;
  return LANGUAGE_NAMES[guess?.accuracy >= MIN_ACCURACY ? guess.lang : deviceCode] ?? "English";
}
