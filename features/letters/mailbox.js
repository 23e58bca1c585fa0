import { createObservableState } from "../../utils/observable";
import { findReadableLetter, sortByNewestDelivery } from "./exchanges";

/**
 * An index of the letters that can be read, updated row by row so that a save never scans the
 * diary. Its state is `{ hasLetters, unreadLetters, isComplete }`, with the newest letter first.
 * Until `isComplete`, it covers only the rows that are loaded.
 */
export function createMailbox({ store }) {
  const { getState, updateState, subscribe } = createObservableState({});
  const readableIds = new Set();
  const unreadIds = new Set();
  let indexedLoadStatus = null;
  let sortedLetters = null;

  function sortLetters(ids) {
    return sortByNewestDelivery([...ids].map((id) => store.getRecord("letters", id)));
  }

  function indexLetter(id) {
    const letter = findReadableLetter(store, id);
    if (letter) readableIds.add(id);
    else readableIds.delete(id);
    if (letter?.readAt === null) unreadIds.add(id);
    else unreadIds.delete(id);
  }

  function updateIndex(rows) {
    // A load reports no rows, only a new status.
    const hasLoaded = store.getLoadStatus() !== indexedLoadStatus;
    indexedLoadStatus = store.getLoadStatus();
    const changes = hasLoaded
      ? store.listRecords("letters")
      : rows.filter(({ namespace }) => namespace === "letters" || namespace === "entries");
    if (!hasLoaded && changes.length === 0) return;

    for (const { id } of changes) indexLetter(id);
    sortedLetters = null;
    updateState({
      hasLetters: readableIds.size > 0,
      unreadLetters: sortLetters(unreadIds),
      isComplete: indexedLoadStatus === "complete"
    });
  }

  /** Every readable letter, newest first. The same array until the state changes. */
  function listLetters() {
    sortedLetters ??= sortLetters(readableIds);
    return sortedLetters;
  }

  updateIndex([]);
  store.subscribe(updateIndex);
  return { getState, subscribe, listLetters };
}
