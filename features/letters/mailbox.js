import { createObservableState } from "../../utils/observable";
import { findReadableLetter, sortByNewestDelivery } from "./exchanges";
import { subscribeToLetterChanges } from "./letterChanges";

/**
 * An index of the letters that can be read, updated row by row so that a save never scans the
 * diary. Its state is `{ hasLetters, unreadLetters, isComplete }`, with the newest letter first.
 * Until `isComplete`, it covers only the rows that are loaded.
 */
export function createMailbox({ store }) {
  const { getState, updateState, subscribe } = createObservableState({});
  const readableIds = new Set();
  const unreadIds = new Set();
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

  subscribeToLetterChanges(store, (entryIds) => {
    entryIds.forEach(indexLetter);
    sortedLetters = null;
    updateState({
      hasLetters: readableIds.size > 0,
      unreadLetters: sortLetters(unreadIds),
      isComplete: store.getLoadStatus() === "complete"
    });
  });

  /** Every readable letter, newest first. The same array until the state changes. */
  function listLetters() {
    sortedLetters ??= sortLetters(readableIds);
    return sortedLetters;
  }

  return { getState, subscribe, listLetters };
}
