import { MAX_MEMORY_LENGTH } from "../../constants/limits";
import { compareStrings } from "../../utils/collections";
import { hasContent } from "../store/records";
import { findExchange, listExchanges } from "./exchanges";
import { rankLastingNotes } from "./lastingNotes";
import { getNote } from "./notes";
import { findPenPal, listPenPals } from "./penPals";
import { estimateTokens } from "./tokenBudget";

// MAX_MEMORY_LENGTH characters of a Latin script fit. In CJK this is the tighter limit.
const MAX_MEMORY_TOKENS = 700;
// Shares of the Memory. The first leaves room for at least the newest note.
const MAX_KEPT_SHARE = 0.8;
const RECENT_SHARE = 0.35;

/** The part of the Memory that `note` and its line break fill, from 0 to 1. */
function computeShare({ line }) {
  return Math.max(
    (line.length + 1) / MAX_MEMORY_LENGTH,
    (estimateTokens(line) + 1) / MAX_MEMORY_TOKENS
  );
}

export function isKept(note) {
  return note.letter.noteMark === "kept";
}

export function hasRoomToKeep(reader, exchange) {
  const keptExchanges = listExchanges(reader, exchange.letter.penPalId).filter(isKept);
  const shares = [...keptExchanges, exchange].map(getNote).map(computeShare);
  return shares.reduce((sum, share) => sum + share) <= MAX_KEPT_SHARE;
}

/**
 * The notes that make up a Memory, newest entry first: the ones that the user keeps, the most
 * recent, and the weightiest of the rest.
 */
export function selectMemoryNotes(exchanges) {
  const notes = exchanges.map(getNote).filter((note) => note.text !== "");
  const selectedNotes = new Set();
  let usedShare = 0;

  /** Adds `candidates` in order until one does not fit within `maxShare`. */
  function addNotes(candidates, maxShare) {
    for (const note of candidates) {
      if (selectedNotes.has(note)) continue;
      if (usedShare + computeShare(note) > maxShare) return;
      usedShare += computeShare(note);
      selectedNotes.add(note);
    }
  }

  const byRecency = [...notes].sort((left, right) =>
    compareStrings(right.letter.deliveredAt, left.letter.deliveredAt)
  );
  addNotes(notes.filter(isKept), 1);
  addNotes(byRecency.slice(0, 1), 1);
  addNotes(byRecency, usedShare + (1 - usedShare) * RECENT_SHARE);
  addNotes(rankLastingNotes(notes), 1);
  addNotes(byRecency, 1);
  return notes.filter((note) => selectedNotes.has(note));
}

/** A pal's Memory for the user to read, with any kept notes that no longer fit after a sync. */
export function listRememberedNotes(reader, penPalId) {
  const exchanges = listExchanges(reader, penPalId);
  const selectedNotes = selectMemoryNotes(exchanges);
  return exchanges.map(getNote).filter((note) => isKept(note) || selectedNotes.includes(note));
}

export function readSummary(reader, penPalId) {
  return reader.getRecord("memories", penPalId)?.summary ?? "";
}

function listSummaryLines(reader, penPalId) {
  return readSummary(reader, penPalId).split("\n").filter(Boolean);
}

function putSummary(transaction, penPalId, lines) {
  const summary = lines.join("\n");
  if (summary === readSummary(transaction, penPalId)) return;
  transaction.putRecord("memories", { id: penPalId, penPalId, summary });
}

/** Rebuilds the Memory record that the prompts of `penPalId` read. */
export function refreshMemory(transaction, penPalId) {
  if (!findPenPal(transaction, penPalId)) return;
  const notes = selectMemoryNotes(listExchanges(transaction, penPalId));
  putSummary(
    transaction,
    penPalId,
    notes.map((note) => note.line)
  );
}

/**
 * Follows an edit, a deletion or a restore of `entryId`. The first two only take its outdated line
 * out, so they read no other entry. The space is filled before the next prompt.
 */
export function refreshMemoryOfEntry(transaction, entryId) {
  const previous = findExchange(transaction.committed, entryId);
  const current = findExchange(transaction, entryId);
  if (!previous) {
    if (current) refreshMemory(transaction, current.letter.penPalId);
    return;
  }
  const previousLine = getNote(previous).line;
  if (current && getNote(current).line === previousLine) return;
  const { penPalId } = previous.letter;
  const lines = listSummaryLines(transaction, penPalId);
  // A Memory from format 1 holds the stored note, whether or not that was still true.
  const outdatedLines = [previousLine, previous.letter.note];
  putSummary(
    transaction,
    penPalId,
    lines.filter((line) => !outdatedLines.includes(line))
  );
}

function hasOutdatedLine(transaction, penPalId) {
  const lines = listSummaryLines(transaction, penPalId);
  if (lines.length === 0) return false;
  const currentLines = listExchanges(transaction, penPalId)
    .filter(({ entry }) => lines.some((line) => line.startsWith(entry.entryDate)))
    .map((exchange) => getNote(exchange).line);
  return lines.some((line) => !currentLines.includes(line));
}

/**
 * Follows a merge. A Memory that only has space to spare is left alone, or each edit that arrives
 * by sync would be answered with an upload.
 */
export function refreshMemories(transaction) {
  const changedLetters = transaction.listStagedRows().filter((row) => row.namespace === "letters");
  for (const { id } of listPenPals(transaction.listRecords("penPals"))) {
    const hasChangedLetter = changedLetters.some((row) => row.value.penPalId === id);
    if (hasChangedLetter || hasOutdatedLine(transaction, id)) refreshMemory(transaction, id);
  }
  for (const { id } of transaction.listRecords("memories").filter(hasContent)) {
    if (!findPenPal(transaction, id)) transaction.putTombstone("memories", id);
  }
}
