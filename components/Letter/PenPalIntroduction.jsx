import { useEffect, useRef } from "react";
import { View } from "react-native";
import { useEditorState } from "../../contexts/EditorContext";
import { useRuntime, useStoreValue } from "../../contexts/RuntimeContext";
import { useLetter, useOffersReply, useWritingPenPal } from "../../contexts/useLetters";
import AppText from "../common/AppText";
import { useIsFullyVisible } from "./useIsFullyVisible";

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
  const viewRef = useRef(null);
  const isFirstSeen = useIsFullyVisible(viewRef, offersReply && !firstDraftKey);

  useEffect(() => {
    if (!isFirstSeen) return;
    store
      .writeLocalValue(LOCAL_VALUE_NAME, draftKey)
      .catch(errorReporter.createHandler("storePenPalIntroduction"));
  }, [store, errorReporter, isFirstSeen, draftKey]);

  if (!offersReply || (firstDraftKey && firstDraftKey !== draftKey)) return null;
  return (
    <View ref={viewRef} collapsable={false}>
      <AppText variant="label" className="text-center">
        Your pen pal {penPal.name} is a model on this device, and nothing leaves it. Tap the stamp
        to meet the others.
      </AppText>
    </View>
  );
}
