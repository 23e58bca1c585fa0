import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import Screen from "../../components/common/Screen";
import Editor from "../../components/Editor/Editor";
import MissingEntry from "../../components/Entry/MissingEntry";
import { useDates } from "../../contexts/DateContext";
import { EditorProvider } from "../../contexts/EditorContext";
import { useStoreValue } from "../../contexts/RuntimeContext";
import { canOpenDraft } from "../../features/editor/openDraft";

export default function EditorScreen() {
  const target = useLocalSearchParams();
  const { todayKey } = useDates();
  const canOpen = useStoreValue((store) => canOpenDraft(store, target, todayKey));
  // Once open, the Editor stays open even if sync deletes its entry.
  const [hasOpened, setHasOpened] = useState(canOpen);
  if (canOpen && !hasOpened) setHasOpened(true);

  return (
    <Screen>
      {hasOpened ? (
        <EditorProvider target={target}>
          <Editor />
        </EditorProvider>
      ) : (
        <MissingEntry />
      )}
    </Screen>
  );
}
