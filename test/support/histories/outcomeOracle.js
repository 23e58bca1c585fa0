import assert from "node:assert";
import { findEntry } from "./diaryView";

const RETAINING_ACTION_TYPES = ["edit", "restore"];

function findPenPalName(view, penPalId) {
  return view.penPals.find((penPal) => penPal.id === penPalId)?.name;
}

/**
 * Predicts each entry and pal from the order in which users acted on it: the last change to a part wins.
 * A wrong clock or a Replace all makes that order uncertain, and leaves the entry to lossOracle.
 */
export function createOutcomeOracle() {
  const actionsByEntryId = new Map();
  const uncertainIds = new Set();
  const erasedEntryIds = new Set();
  const entryIdsByText = new Map();
  const penPalNames = new Map();

  function recordTexts({ id, body, photos, letter }) {
    for (const text of [body, ...photos, letter].filter(Boolean)) {
      entryIdsByText.set(text, new Set(entryIdsByText.get(text)).add(id));
    }
  }

  function recordChange({ before, after, time, action }) {
    after.entries.forEach(recordTexts);
    before.entries
      .filter((entry) => !findEntry(after, entry.id))
      .forEach((entry) => erasedEntryIds.add(entry.id));
    action?.replacedIds?.forEach((id) => uncertainIds.add(id));
    if (time.clockMs !== time.trueTimeMs) uncertainIds.add(action?.entryId ?? action?.penPalId);
    if (action?.penPalId) penPalNames.set(action.penPalId, findPenPalName(after, action.penPalId));
    if (!action?.entryId) return;
    actionsByEntryId.set(action.entryId, [...(actionsByEntryId.get(action.entryId) ?? []), action]);
  }

  function listPredictions() {
    return [...actionsByEntryId]
      .filter(([entryId]) => !uncertainIds.has(entryId))
      .map(([entryId, actions]) => ({
        entryId,
        isLive: RETAINING_ACTION_TYPES.includes(actions.at(-1).type),
        body: actions.findLast((action) => action.body)?.body,
        mood: actions.findLast((action) => action.mood)?.mood,
        finalPurges: actions
          .slice(
            actions.findLastIndex((action) => RETAINING_ACTION_TYPES.includes(action.type)) + 1
          )
          .filter((action) => action.type === "purge")
      }));
  }

  function checkSettledView(view) {
    for (const { entryId, isLive, body, mood, finalPurges } of listPredictions()) {
      const entry = findEntry(view, entryId);
      assert.equal(entry?.isTrashed === false, isLive, `Wrong state of entry ${entryId}`);
      assert(finalPurges.length === 0 || !entry, `Erased entry ${entryId} is back`);
      // Erasing can have taken the last copy of the newest text or mood.
      if (erasedEntryIds.has(entryId)) continue;
      if (body) assert.equal(entry.body, body, `Expected ${body} but found ${entry.body}`);
      if (mood) assert.equal(entry.mood, mood, `Expected ${mood} but found ${entry.mood}`);
    }
    for (const [id, name] of penPalNames) {
      if (!uncertainIds.has(id)) assert.equal(findPenPalName(view, id), name, `Wrong pal ${id}`);
    }
  }

  /** `rawText` is every key and file of every device and of the cloud. */
  function checkErasure(rawText) {
    const leakedTexts = listPredictions()
      .flatMap(({ finalPurges }) => finalPurges.flatMap((action) => action.erasedTexts))
      // A copy in the trash is an entry of its own, which the user has not erased.
      .filter((text) => entryIdsByText.get(text).size === 1 && rawText.includes(text));
    assert.deepEqual(leakedTexts, [], `Still stored after Delete for good: ${leakedTexts}`);
  }

  /** For a view taken more than 30 days after the last action. */
  function checkExpiry(view) {
    // An entry whose first action is no edit began as a copy in the trash, which is kept.
    const overdueIds = [...actionsByEntryId]
      .filter(
        ([id, [firstAction]]) => firstAction.type === "edit" && findEntry(view, id)?.isTrashed
      )
      .map(([id]) => id);
    assert.deepEqual(overdueIds, [], `Never expired: ${overdueIds}`);
  }

  return { recordChange, checkSettledView, checkErasure, checkExpiry };
}
