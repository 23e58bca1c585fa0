import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import Screen from "../../components/common/Screen";
import Editor from "../../components/Editor/Editor";
import MissingEntry from "../../components/Entry/MissingEntry";
import { EditorProvider } from "../../contexts/EditorContext";
import { useStoreValue } from "../../contexts/RuntimeContext";
import { canOpenEditor } from "../../features/editor/editorSession";

export default function EditorScreen() {
  const { entryId, entryDate } = useLocalSearchParams();
  const canOpen = useStoreValue((store) => canOpenEditor(store, entryId));
  // Once open, the Editor stays open even if sync deletes its entry.
  const [hasOpened, setHasOpened] = useState(canOpen);
  if (canOpen && !hasOpened) setHasOpened(true);

  return (
    <Screen>
      {hasOpened ? (
        <EditorProvider entryId={entryId} entryDate={entryDate}>
          <Editor />
        </EditorProvider>
      ) : (
        <MissingEntry />
      )}
    </Screen>
  );
}
