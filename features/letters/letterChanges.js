/**
 * Calls `listener(entryIds)` now and whenever entries or letters are loaded or written. An index
 * that follows these ids costs a save nothing, whatever the size of the diary.
 */
export function subscribeToLetterChanges(store, listener) {
  let loadStatus = null;

  function handleRows(rows) {
    // A load reports no rows, only a new status.
    const hasLoaded = store.getLoadStatus() !== loadStatus;
    loadStatus = store.getLoadStatus();
    const changes = hasLoaded
      ? store.listRecords("letters")
      : rows.filter(({ namespace }) => namespace === "letters" || namespace === "entries");
    if (hasLoaded || changes.length > 0) listener(changes.map(({ id }) => id));
  }

  handleRows([]);
  store.subscribe(handleRows);
}
