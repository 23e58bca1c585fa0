import { router, useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useEffect, useState } from "react";
import { Keyboard } from "react-native";
import { useEditorSession, useEditorState } from "../../contexts/EditorContext";
import { useRuntime } from "../../contexts/RuntimeContext";
import { isDraftChanged } from "../../features/editor/draft";
import { showWriteError } from "../common/toast";

function hasUnsavedChanges({ phase, draft, photoProgress }) {
  return phase !== "closed" && (photoProgress !== null || isDraftChanged(draft));
}

/** Every way out of the Editor: Save, and the close button, Android Back and iOS swipe. */
export function useEditorExit() {
  const { haptics } = useRuntime();
  const navigation = useNavigation();
  const session = useEditorSession();
  const [blockedAction, setBlockedAction] = useState(null);
  const [exit, setExit] = useState(null);

  usePreventRemove(useEditorState(hasUnsavedChanges), ({ data }) => setBlockedAction(data.action));

  // Navigation waits for the render in which usePreventRemove has stopped blocking it.
  useEffect(() => {
    if (!exit) return;
    Keyboard.dismiss();
    if (exit.action) {
      navigation.dispatch(exit.action);
    } else {
      const params = { entryId: exit.savedEntry.id, savedAt: exit.savedEntry.updatedAt };
      router.dismissTo({ pathname: "/cover", params });
    }
  }, [exit, navigation]);

  async function saveAndExit() {
    const savedEntry = await session.saveEntry();
    if (!savedEntry) return;
    haptics.playImpact();
    setExit({ savedEntry });
  }

  function discardAndExit() {
    session.discardDraft().then(() => setExit({ action: blockedAction }), showWriteError);
  }

  return {
    isConfirmingDiscard: blockedAction !== null,
    cancelDiscard: () => setBlockedAction(null),
    saveAndExit,
    discardAndExit
  };
}
