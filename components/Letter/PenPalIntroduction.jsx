import { useEffect } from "react";
import { useEditorState } from "../../contexts/EditorContext";
import { useRuntime, useStoreValue } from "../../contexts/RuntimeContext";
import { useLetter, useOffersReply, useWritingPenPal } from "../../contexts/useLetters";
import AppText from "../common/AppText";

// Names the draft that showed the introduction, which then stays for as long as that draft does.
const LOCAL_VALUE_NAME = "penPalIntroduction";

/** Says who writes, the first time that this device shows the reply switch. */
export default function PenPalIntroduction() {
  const { store, errorReporter } = useRuntime();
  const entryId = useEditorState((state) => state.draft.entryId);
  const draftKey = useEditorState(({ draft }) => `${draft.isNew ? "new" : "edit"}:${entryId}`);
  const firstDraftKey = useStoreValue((reader) => reader.getLocalValue(LOCAL_VALUE_NAME));
  const letter = useLetter(entryId);
  const penPal = useWritingPenPal(letter);
  const offersReply = useOffersReply(letter);

  useEffect(() => {
    if (!offersReply || firstDraftKey) return;
    store
      .writeLocalValue(LOCAL_VALUE_NAME, draftKey)
      .catch(errorReporter.createHandler("storePenPalIntroduction"));
  }, [store, errorReporter, offersReply, firstDraftKey, draftKey]);

  if (!offersReply || (firstDraftKey && firstDraftKey !== draftKey)) return null;
  return (
    <AppText variant="label" className="text-center">
      {penPal.name} is your pen pal, written by a model on this device. Nothing you write leaves it
      for a reply. Tap the stamp to choose another pal.
    </AppText>
  );
}
