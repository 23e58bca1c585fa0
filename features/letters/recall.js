import { collapseWhitespace, truncateText } from "../../utils/text";
import { foldText } from "../search/foldText";
import { getSubjects } from "./entrySubjects";
import { extractTerms, getTermWeight } from "./keywords";
import { getEntryText } from "./letterSource";
import { extractPeople } from "./people";
import { findKeyPassage, getMoodWeight } from "./significance";
import { keepHead } from "./tokenBudget";
import { RELATIVES } from "./vocabulary";

// A match is `{ exchange, isRelevant }`, where `isRelevant(passage)` picks the words to quote.

const MAX_PERSON_COUNT = 2;
const MAX_EXCERPT_TOKENS = 60;
// A term in more entries than this says little about any of them.
const MAX_ENTRIES_PER_TERM = 3;
// Reached by one six-letter word that is in 1 of 30 entries, or two that are in 1 of 6.
const MIN_TOPIC_SCORE = 3.4;

/** Tells a relative or a name from a word whose capital only begins a sentence. */
function isPerson({ person, mentions }, entry, exchanges) {
  if (Object.hasOwn(RELATIVES, person)) return true;
  const isUsedAsName =
    getSubjects(entry).properNouns.has(person) ||
    mentions.some(
      ({ exchange, eventScore }) =>
        eventScore > 0 || getSubjects(exchange.entry).properNouns.has(person)
    );
  const hasLowerCase = (exchange) => getSubjects(exchange.entry).words.has(person);
  return isUsedAsName && exchanges.filter(hasLowerCase).length < mentions.length;
}

function listMentions(person, exchanges) {
  return exchanges
    .filter(({ entry }) => getSubjects(entry).people.has(person))
    .map((exchange) => {
      const events = getSubjects(exchange.entry).events.filter(({ people }) => people.has(person));
      const eventScore = Math.max(0, ...events.map(({ score }) => score));
      return { exchange, eventScore, weight: eventScore + getMoodWeight(exchange.entry.mood) };
    });
}

/** For the people who matter most: their weightiest day, latest event and latest mention. */
function matchPeople(entry, exchanges) {
  return [...getSubjects(entry).people]
    .map((person) => ({ person, mentions: listMentions(person, exchanges) }))
    .filter((candidate) => candidate.mentions.length > 0 && isPerson(candidate, entry, exchanges))
    .map(({ person, mentions }) => ({
      person,
      mentions,
      weightiest: mentions.reduce((best, mention) =>
        mention.weight > best.weight ? mention : best
      )
    }))
    .sort((left, right) => right.weightiest.weight - left.weightiest.weight)
    .slice(0, MAX_PERSON_COUNT)
    .flatMap(({ person, mentions, weightiest }) =>
      [...new Set([weightiest, mentions.find(({ eventScore }) => eventScore > 0), mentions[0]])]
        .filter(Boolean)
        .map(({ exchange }) => ({
          exchange,
          isRelevant: (text) => extractPeople(text).has(person)
        }))
    );
}

function findRareMatches(candidates, term) {
  const matches = [];
  for (const candidate of candidates) {
    if (candidate.terms.has(term)) matches.push(candidate);
    if (matches.length > MAX_ENTRIES_PER_TERM) return [];
  }
  return matches;
}

/** A long entry shares more terms by chance, so its score counts for less. */
function computeRank({ score, terms }) {
  return score / Math.sqrt(terms.size);
}

/** The entry that best shares rare words with `entry`, and the latest one with any of those. */
function matchTopic(entry, exchanges) {
  const candidates = exchanges.map((exchange) => ({
    exchange,
    terms: getSubjects(exchange.entry).terms,
    matchedTerms: [],
    score: 0
  }));
  for (const term of getSubjects(entry).terms) {
    const matches = findRareMatches(candidates, term);
    for (const candidate of matches) {
      candidate.score += Math.log(candidates.length / matches.length) * getTermWeight(term);
      candidate.matchedTerms.push(term);
    }
  }

  const [best] = candidates
    .filter(({ score }) => score >= MIN_TOPIC_SCORE)
    .sort((left, right) => computeRank(right) - computeRank(left));
  if (!best) return [];
  const hasTopic = (terms) => best.matchedTerms.some((term) => terms.has(term));
  const isRelevant = (text) => hasTopic(extractTerms(foldText(text)));
  const latest = candidates.find(({ terms }) => hasTopic(terms));
  return [best, latest].map(({ exchange }) => ({ exchange, isRelevant }));
}

function buildExcerpt({ exchange: { entry }, isRelevant }) {
  const fullText = getEntryText(entry);
  const fitsWhole = keepHead(fullText, MAX_EXCERPT_TOKENS) === fullText;
  const tail = collapseWhitespace(
    fullText.slice(fitsWhole ? 0 : findKeyPassage(fullText, isRelevant).index)
  );
  const text = truncateText(tail, keepHead(tail, MAX_EXCERPT_TOKENS).length);
  return { id: entry.id, text, line: `${entry.entryDate}: ${text}` };
}

/** Up to eight `{ id, text, line }` from `exchanges` that bear on `entry`, oldest first. */
export function recallExcerpts(entry, exchanges) {
  const excerpts = [...matchPeople(entry, exchanges), ...matchTopic(entry, exchanges)].map(
    buildExcerpt
  );
  const excerptsByLine = new Map(excerpts.map((excerpt) => [excerpt.line, excerpt]));
  return [...excerptsByLine.keys()].sort().map((line) => excerptsByLine.get(line));
}
