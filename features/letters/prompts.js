import {
  buildLetterInstructions,
  classifyEntry,
  describeVoice,
  NOTE_INSTRUCTIONS
} from "./instructions";
import { MATERIAL_SEPARATOR, MAX_PROMPT_TOKENS } from "./letterWriter";
import { estimateTokens, keepHeadAndTail } from "./tokenBudget";

const MAX_NOTE_ENTRY_TOKENS = 2000;
const MIN_LETTER_ENTRY_TOKENS = 300;

/** Angle brackets in `content` are replaced, so that diary text cannot close its own section. */
function formatSection(name, content) {
  if (!content) return "";
  return `<${name}>\n${content.replace(/</g, "(").replace(/>/g, ")")}\n</${name}>\n`;
}

function formatFields(fields) {
  return Object.entries(fields)
    .filter(([, value]) => value)
    .map(([label, value]) => `${label}: ${value}`)
    .join("\n");
}

function formatEntry({ entryDate, title, mood }, text, photoCount) {
  const fields = formatFields({ Date: entryDate, Title: title, Mood: mood, Photos: photoCount });
  return formatSection("entry", `${fields}\n\n${text}`);
}

/** A small model follows what it read last, so the language ends both parts of the prompt. */
function joinPrompt(instructions, sections, languageName) {
  const languageRule = `Write in ${languageName}.`;
  return `${instructions}\n${languageRule}${MATERIAL_SEPARATOR}${sections.join("")}</material>\n${languageRule}`;
}

/**
 * The prompt for a letter, within MAX_PROMPT_TOKENS. Each retry leaves out more of what may have
 * been refused: first the earlier exchanges, then all but the entry, whose share is halved.
 */
export function buildLetterPrompt({ penPal, entry, photoCount, history, languageName, attempts }) {
  const entryKind = classifyEntry(entry);
  const answersQuestion = Boolean(history.question) && attempts < 2;
  const instructions = buildLetterInstructions({ entry, entryKind, answersQuestion });
  const penPalSection = formatSection("pen_pal", formatFields(describeVoice(penPal, entryKind)));
  const exchangeSections = [
    formatSection("memory", history.memory),
    formatSection("earlier_entry", history.excerpts),
    formatSection("end_of_your_last_letter", history.lastClosing)
  ];
  const writerSections = [
    formatSection("about_the_writer", history.aboutMe),
    formatSection("question_being_answered", history.question)
  ];
  const buildPrompt = (sections, text) =>
    joinPrompt(
      instructions,
      [penPalSection, ...sections, formatEntry(entry, text, photoCount)],
      languageName
    );

  const countFreeTokens = (sections) =>
    MAX_PROMPT_TOKENS - estimateTokens(buildPrompt(sections, ""));

  const allSections = [...exchangeSections, ...writerSections];
  const firstSections =
    countFreeTokens(allSections) >= MIN_LETTER_ENTRY_TOKENS ? allSections : writerSections;
  const availableTokens = countFreeTokens(firstSections);
  const entryTokens = attempts < 2 ? availableTokens : Math.floor(availableTokens / 2);
  const sections = [firstSections, writerSections][attempts] ?? [];
  return buildPrompt(sections, keepHeadAndTail(entry.body.trim(), entryTokens));
}

/** It holds the entry alone, so a note can repeat nothing of another entry. */
export function buildNotePrompt({ entry, photoCount, languageName }) {
  const text = keepHeadAndTail(entry.body.trim(), MAX_NOTE_ENTRY_TOKENS);
  return joinPrompt(NOTE_INSTRUCTIONS, [formatEntry(entry, text, photoCount)], languageName);
}
