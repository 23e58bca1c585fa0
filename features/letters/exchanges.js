import { compareStrings } from "../../utils/collections";
import { isLiveRecord } from "../store/records";
import { isDelivered } from "./letterState";

/**
 * Up to `limit` of the `{ entry, letter }` pairs that `penPalId` answered, newest entry first.
 * This is the only source of a prompt's history, so a deleted or unanswered entry reaches none.
 */
export function listExchanges(reader, penPalId, limit = Infinity) {
  const exchanges = [];
  for (const entry of reader.getTimeline()) {
    const letter = reader.getRecord("letters", entry.id);
    const isAnswered = isDelivered(letter) && letter.penPalId === penPalId;
    // The reply can be declined in an Editor that was open while the letter arrived.
    if (isAnswered && entry.wantsReply) exchanges.push({ entry, letter });
    if (exchanges.length >= limit) break;
  }
  return exchanges;
}

/** The letter `letterId` if it is delivered and its entry is not deleted, otherwise null. */
export function findReadableLetter(reader, letterId) {
  const letter = reader.getRecord("letters", letterId);
  return isDelivered(letter) && isLiveRecord(reader.getRecord("entries", letterId)) ? letter : null;
}

export function sortByNewestDelivery(letters) {
  return [...letters].sort((left, right) => compareStrings(right.deliveredAt, left.deliveredAt));
}
