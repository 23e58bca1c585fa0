// Letters and punctuation that Unicode does not decompose but that people type without.
const REPLACEMENTS = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  þ: "th",
  ø: "o",
  ł: "l",
  đ: "d",
  ð: "d",
  ħ: "h",
  ŧ: "t",
  ı: "i",
  ς: "σ",
  ё: "е",
  أ: "ا",
  إ: "ا",
  آ: "ا",
  ʼ: "'",
  "‘": "'",
  "’": "'",
  "“": '"',
  "”": '"',
  "„": '"',
  "׳": "'",
  "״": '"',
  "‐": "-",
  "–": "-",
  "—": "-"
};

// Only Latin and Greek letters lose their accents. In other scripts a mark makes another letter:
// й is not и, and ぎ is not き.
const ACCENTED_LETTERS = "\\u00E0-\\u024F\\u0390\\u03AC-\\u03B0\\u03CA-\\u03CE\\u1E00-\\u1FFF";
// Uncomposed accents, Hebrew and Arabic vowel points, and invisible formatting characters.
const IGNORED_CHARACTERS =
  "\\u0300-\\u036F\\u0591-\\u05BD\\u05C1\\u05C2\\u064B-\\u065F\\uFE00-\\uFE0F" +
  "\\u00AD\\u0640\\u200B-\\u200F";

const IGNORED_PATTERN = new RegExp(`[${IGNORED_CHARACTERS}]`, "g");
const FOLDABLE_PATTERN = new RegExp(
  `[${IGNORED_CHARACTERS}${ACCENTED_LETTERS}${Object.keys(REPLACEMENTS).join("")}]`,
  "g"
);

const foldedCharacters = new Map(Object.entries(REPLACEMENTS));

function foldCharacter(character) {
  if (!foldedCharacters.has(character)) {
    const baseLetter = character.normalize("NFD").replace(IGNORED_PATTERN, "");
    foldedCharacters.set(character, REPLACEMENTS[baseLetter] ?? baseLetter);
  }
  return foldedCharacters.get(character);
}

/** Removes the differences that a search ignores: case, accents, width and quote style. */
export function foldText(text) {
  // Some keyboards make ´ the apostrophe, which NFKC would turn into a space and an accent.
  return text
    .replaceAll("´", "'")
    .normalize("NFKC")
    .toLowerCase()
    .replace(FOLDABLE_PATTERN, foldCharacter);
}
