import { compareStrings } from "../../utils/collections";
import { isLiveRecord } from "../store/records";

// `reader` is a store or a transaction.

/** How many of a pal's newest exchanges the Memory and recall draw on, besides the kept ones. */
const HISTORY_EXCHANGE_COUNT = 1000;

/** The letter `letterId` if it is delivered and its entry is not deleted, otherwise null. */
export function findReadableLetter(reader, letterId) {
  const letter = reader.getRecord("letters", letterId);
  const isReadable =
    letter?.state === "delivered" && isLiveRecord(reader.getRecord("entries", letterId));
  return isReadable ? letter : null;
}

/**
 * `{ entry, letter }` if a prompt may draw on `entryId`, otherwise null. This is the only source of
 * history, so a deleted, unanswered, declined or forgotten entry reaches no prompt.
 */
export function findExchange(reader, entryId) {
  const letter = findReadableLetter(reader, entryId);
  if (!letter || letter.noteMark === "forgotten") return null;
  const entry = reader.getRecord("entries", entryId);
  // The reply can be declined in an Editor that was open while the letter arrived.
  return entry.wantsReply ? { entry, letter } : null;
}

/** The exchanges of `penPalId`, newest entry first. */
export function listExchanges(reader, penPalId) {
  const exchanges = [];
  for (const { id } of reader.getTimeline()) {
    const letter = reader.getRecord("letters", id);
    if (letter?.penPalId !== penPalId) continue;
    if (exchanges.length >= HISTORY_EXCHANGE_COUNT && letter.noteMark !== "kept") continue;
    const exchange = findExchange(reader, id);
    if (exchange) exchanges.push(exchange);
  }
  return exchanges;
}

export function sortByNewestDelivery(letters) {
  return [...letters].sort(
    (left, right) =>
      compareStrings(right.deliveredAt, left.deliveredAt) || compareStrings(right.id, left.id)
  );
}
