import { useEditorSession, useEditorState } from "../../contexts/EditorContext";
import { useRuntime } from "../../contexts/RuntimeContext";
import { isDraftChanged } from "../../features/editor/draft";
import { isImportingPhotos } from "../../features/editor/photoActions";
import { showSavedEntry } from "../common/navigation";
import { useDiscardGuard } from "../common/useDiscardGuard";
import { checkSavedEntry } from "../Support/supportNotes";

function selectHasChanges(state) {
  return isImportingPhotos(state) || isDraftChanged(state.draft);
}

/** The ways out of the Editor: `saveAndExit`, and the `dialog` that any other way leads to. */
export function useEditorExit() {
  const { haptics } = useRuntime();
  const { saveEntry, discardDraft, postponeDraft } = useEditorSession();
  const { dialog, exitScreen } = useDiscardGuard({
    hasChanges: useEditorState(selectHasChanges),
    isBusy: useEditorState(isImportingPhotos),
    onDiscard: discardDraft,
    onFinishLater: postponeDraft
  });

  async function saveAndExit() {
    const entry = await saveEntry();
    if (!entry) return;
    haptics.playImpact();
    checkSavedEntry(entry);
    exitScreen(() => showSavedEntry(entry));
  }

  return { saveAndExit, dialog };
}
