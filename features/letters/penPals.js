import { MAX_PEN_PAL_CHARACTER_LENGTH, MAX_PEN_PAL_NAME_LENGTH } from "../../constants/limits";
import { CUSTOM_PEN_PAL_STAMP, PRESET_PEN_PALS } from "../../constants/penPals";
import { compareStrings } from "../../utils/collections";
import { EPOCH_TIMESTAMP } from "../../utils/dates";
import { collapseWhitespace, describeExcess } from "../../utils/text";
import { hasContent } from "../store/records";

// `reader` is a store or a transaction.

// Presets are part of the app instead of the store, so an update can refine them.
const PRESETS = PRESET_PEN_PALS.map((preset) => ({
  ...preset,
  isPreset: true,
  createdAt: EPOCH_TIMESTAMP,
  updatedAt: EPOCH_TIMESTAMP
}));

/** The presets, then the custom pals among `records` in order of creation. */
export function listPenPals(records) {
  const customPals = records
    .filter(hasContent)
    .sort((left, right) => compareStrings(left.createdAt, right.createdAt));
  return [...PRESETS, ...customPals];
}

export function findPenPal(reader, penPalId) {
  const penPal = PRESETS.find(({ id }) => id === penPalId) ?? reader.getRecord("penPals", penPalId);
  return hasContent(penPal) ? penPal : null;
}

/** Falls back to the first preset when the pal has been deleted. */
export function resolvePenPal(reader, penPalId) {
  return findPenPal(reader, penPalId) ?? PRESETS[0];
}

/**
 * `{ penPalId, name, letterCount }` for each writer of `letters`, which are newest first. A pal
 * that is no longer among `penPals` keeps the name that it last signed.
 */
export function listSenders(letters, penPals) {
  const senders = new Map();
  for (const { penPalId, penPalName } of letters) {
    if (!senders.has(penPalId)) {
      const name = penPals.find(({ id }) => id === penPalId)?.name ?? penPalName;
      senders.set(penPalId, { penPalId, name, letterCount: 0 });
    }
    senders.get(penPalId).letterCount += 1;
  }
  return [...senders.values()];
}

export function getPenPalStamp(penPalId) {
  return PRESETS.find(({ id }) => id === penPalId)?.stamp ?? CUSTOM_PEN_PAL_STAMP;
}

/** A message for each field that cannot be saved, and null for each that can. */
export function validatePenPalFields({ name, character }) {
  return {
    name:
      name.trim() === ""
        ? "Give your pal a name."
        : describeExcess("The name", collapseWhitespace(name), MAX_PEN_PAL_NAME_LENGTH),
    character: describeExcess("This", character.trim(), MAX_PEN_PAL_CHARACTER_LENGTH)
  };
}

/** Creates or edits a custom pal. A new one becomes the active pal. */
export function savePenPal(store, { id, name, character, tone }) {
  return store.runTransaction((transaction) => {
    const storedPal = findPenPal(transaction, id);
    transaction.putRecord("penPals", {
      id,
      name: collapseWhitespace(name),
      character: character.trim(),
      tone,
      isPreset: false,
      createdAt: storedPal?.createdAt ?? transaction.timestamp
    });
    if (!storedPal) transaction.putSetting("activePenPalId", id);
  });
}

/** Delivered letters keep the pal's name. A waiting one is written by the first preset. */
export function deletePenPal(store, penPalId) {
  return store.runTransaction((transaction) => {
    if (!hasContent(transaction.getRecord("penPals", penPalId))) return;
    transaction.putTombstone("penPals", penPalId);
    if (transaction.getRecord("memories", penPalId)) transaction.putTombstone("memories", penPalId);
    if (transaction.getSetting("activePenPalId") === penPalId) {
      transaction.putSetting("activePenPalId", PRESETS[0].id);
    }
  });
}
