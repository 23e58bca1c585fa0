import { findExchange, listExchanges } from "./exchanges";
import { getClosing, getClosingQuestion } from "./letterText";
import { readSummary, selectMemoryNotes } from "./memory";
import { ABOUT_ME_ID, describeSource, isEndingQuotable, readSourceText } from "./quoting";
import { recallExcerpts } from "./recall";

/** The question that `entry` answers, or else the end of the pal's last letter, or neither. */
function quoteEarlierLetter(reader, entry, exchanges) {
  const answered = entry.answeredLetterId && findExchange(reader, entry.answeredLetterId);
  const question = answered && getClosingQuestion(answered.letter.body);
  if (question && isEndingQuotable(reader, answered)) {
    return { question, quotedLetter: answered.letter };
  }

  const last = exchanges.reduce(
    (latest, exchange) =>
      exchange.letter.deliveredAt > latest.letter.deliveredAt ? exchange : latest,
    exchanges[0]
  );
  if (!last || !isEndingQuotable(reader, last)) return {};
  return { lastClosing: getClosing(last.letter.body), quotedLetter: last.letter };
}

/**
 * What `penPalId` knows when answering `entry`. `aboutMe`, `memory`, `excerpts` and, if present,
 * `question` or `lastClosing` are prompt text. `sources` and `quotedLetter` say where it came from.
 */
export function collectHistory(reader, penPalId, entry) {
  const exchanges = listExchanges(reader, penPalId);
  const notes = selectMemoryNotes(exchanges);
  const excerpts = recallExcerpts(entry, exchanges);
  const aboutMe = readSourceText(reader, ABOUT_ME_ID);
  const quotation = quoteEarlierLetter(reader, entry, exchanges);
  const wholeSources = [ABOUT_ME_ID, quotation.quotedLetter?.id]
    .filter(Boolean)
    .map((id) => ({ id, text: readSourceText(reader, id) }));
  return {
    aboutMe,
    memory: readSummary(reader, penPalId),
    excerpts: excerpts.map(({ line }) => line).join("\n"),
    sources: [...wholeSources, ...notes, ...excerpts].map((source) =>
      describeSource(reader, source)
    ),
    ...quotation
  };
}
