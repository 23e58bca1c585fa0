import { DEFAULT_SETTINGS } from "../../constants/settings";
import { buildKey, LOCAL_NAMESPACE } from "./storageFormat";

// Fills the first screen of Index on a tablet.
const LAUNCH_ENTRY_COUNT = 24;

/**
 * The launch index: the keys that the first screen needs once `transaction` is committed.
 * Reading only these keeps the launch time independent of the number of entries.
 */
export function listLaunchKeys(transaction) {
  const entries = transaction.getTimeline().slice(0, LAUNCH_ENTRY_COUNT);
  const idsByNamespace = {
    settings: Object.keys(DEFAULT_SETTINGS),
    penPals: transaction.listRecords("penPals").map((penPal) => penPal.id),
    [LOCAL_NAMESPACE]: transaction.listLocalNames(),
    entries: entries.map((entry) => entry.id),
    letters: entries.map((entry) => entry.id).filter((id) => transaction.getRecord("letters", id)),
    photos: entries.map((entry) => entry.coverPhotoId).filter(Boolean)
  };
  return Object.entries(idsByNamespace).flatMap(([namespace, ids]) =>
    ids.map((id) => buildKey(namespace, id))
  );
}
