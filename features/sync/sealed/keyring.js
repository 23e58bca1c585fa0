import { SECRET_NAMES } from "../../../constants/secrets";
import { createTaskQueue } from "../../../utils/async";
import { createDiaryKey, deriveKeys, parseDiaryKey } from "../diaryKey";
import { SyncError } from "../syncStore";
import { buildCopyId, parseCopyId, readListing } from "./cloudLayout";

const EMPTY_KEY_STATE = {
  diaryKey: null,
  generation: 0,
  /** Shown to the user, and unused until they have kept it. */
  proposedKey: null,
  isCreatedHere: false,
  /** The copy that the user agreed to give up for this key. */
  replacedCopyId: null,
  /** The copy that this device held before this key. */
  formerCopyId: null,
  /** Once set, nothing on the server can make this device merge a plain batch. */
  hasSeenReadyCopy: false
};

/** The diary key of the connected account, in secure storage, and the user's key steps. */
export function createKeyring({ crypto, driver, secrets }) {
  const enqueueUpdate = createTaskQueue();

  async function readKeyState() {
    return { ...EMPTY_KEY_STATE, ...(await secrets.readSecret(SECRET_NAMES.diaryKey)) };
  }

  function updateKeyState(computeChanges) {
    return enqueueUpdate(async () => {
      const keyState = await readKeyState();
      const nextState = { ...keyState, ...(await computeChanges(keyState)) };
      await secrets.writeSecret(SECRET_NAMES.diaryKey, nextState);
      return nextState;
    });
  }

  /** The same key each time, so one that was saved before the app ended is still the right one. */
  async function proposeKey() {
    const keyState = await updateKeyState(async ({ proposedKey }) => ({
      proposedKey: proposedKey ?? (await createDiaryKey(crypto))
    }));
    return keyState.proposedKey;
  }

  async function computeCopyId({ diaryKey, generation }) {
    if (!diaryKey) return null;
    return buildCopyId({ generation, keyId: (await deriveKeys(crypto, diaryKey)).keyId });
  }

  async function activateKey(diaryKey, fields) {
    await updateKeyState(async (keyState) => ({
      ...EMPTY_KEY_STATE,
      diaryKey,
      formerCopyId: await computeCopyId(keyState),
      hasSeenReadyCopy: keyState.hasSeenReadyCopy,
      ...fields
    }));
  }

  /** Uses a proposed key for a cloud that has no copy yet. */
  function startFirstCopy(diaryKey) {
    return activateKey(diaryKey, { generation: 1, isCreatedHere: true });
  }

  /** Uses a proposed key for a copy that takes the place of the current one. */
  async function startNewCopy(diaryKey) {
    const { currentCopyId } = await readListing(driver);
    const generation = currentCopyId ? parseCopyId(currentCopyId).generation + 1 : 1;
    await activateKey(diaryKey, { generation, isCreatedHere: true, replacedCopyId: currentCopyId });
  }

  /** Stores a typed key if it is that of the current copy. Rejects with SyncError otherwise. */
  async function enterKey(text) {
    const diaryKey = await parseDiaryKey(crypto, text);
    const { currentCopyId } = await readListing(driver);
    // The cloud has been emptied meanwhile, so the next run asks for a new key.
    if (!currentCopyId) return;
    const { generation, keyId } = parseCopyId(currentCopyId);
    if (keyId !== (await deriveKeys(crypto, diaryKey)).keyId) throw new SyncError("wrongKey");
    // The key's own device may be upgrading a version 1 cloud, which must not be cut short.
    await activateKey(diaryKey, { generation, hasSeenReadyCopy: false });
  }

  return {
    readKeyState,
    markReadyCopySeen: () => updateKeyState(() => ({ hasSeenReadyCopy: true })),
    deleteKeyState: () => enqueueUpdate(() => secrets.deleteSecret(SECRET_NAMES.diaryKey)),
    userActions: {
      readKey: async () => (await readKeyState()).diaryKey,
      proposeKey,
      startFirstCopy,
      startNewCopy,
      enterKey
    }
  };
}
