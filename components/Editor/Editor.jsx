import { useEffect } from "react";
import { ScrollView, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useEditorSession, useEditorState } from "../../contexts/EditorContext";
import { useRuntime } from "../../contexts/RuntimeContext";
import { useMeasuredSize } from "../../contexts/useMeasuredSize";
import { useWindowLayout } from "../../contexts/useWindowLayout";
import { isDraftChanged } from "../../features/editor/draft";
import { showSavedEntry } from "../common/navigation";
import { showToast } from "../common/toast";
import { useDiscardGuard } from "../common/useDiscardGuard";
import EditorHeader from "./EditorHeader";
import EditorPage from "./EditorPage";
import EditorToolbar from "./EditorToolbar";
import EditorTools from "./EditorTools";
import PermissionDialog from "./PermissionDialog";
import { usePhotoSources } from "./usePhotoSources";

export default function Editor() {
  const { haptics } = useRuntime();
  const { isRecovered, saveEntry, discardDraft } = useEditorSession();
  const hasChanges = useEditorState(
    (state) => state.photoProgress !== null || isDraftChanged(state.draft)
  );
  const guard = useDiscardGuard({ hasChanges, onDiscard: discardDraft });
  const photoSources = usePhotoSources();
  const insets = useSafeAreaInsets();
  const { hasTwoPanes, isShort } = useWindowLayout();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const [toolbarSize, handleToolbarLayout] = useMeasuredSize();
  const showsToolbar = !hasTwoPanes && (keyboardHeight > 0 || isShort);
  const tools = <EditorTools photoSources={photoSources} isSidebar={hasTwoPanes} />;

  useEffect(() => {
    if (isRecovered) showToast({ title: "Your unfinished page is back" });
  }, [isRecovered]);

  async function handleSave() {
    const entry = await saveEntry();
    if (!entry) return;
    haptics.playImpact();
    guard.exitScreen(() => showSavedEntry(entry));
  }

  return (
    <View
      className={`w-full flex-1 self-center ${hasTwoPanes ? "max-w-[1080px] pt-2" : "max-w-page"}`}
      style={{ paddingBottom: Math.max(0, keyboardHeight - insets.bottom) }}
    >
      <EditorHeader onSave={handleSave} />
      <View className="flex-1 flex-row">
        <View className={`flex-1 pl-5 ${hasTwoPanes ? "pb-3" : "pr-5"}`}>
          <EditorPage
            keyboardHeight={keyboardHeight}
            toolbarHeight={showsToolbar ? (toolbarSize?.height ?? 0) : 0}
            footer={isShort && !hasTwoPanes && tools}
          />
        </View>
        {hasTwoPanes && (
          <ScrollView className="w-[384px] grow-0" keyboardShouldPersistTaps="always">
            {tools}
          </ScrollView>
        )}
      </View>
      {showsToolbar && (
        <View onLayout={handleToolbarLayout}>
          <EditorToolbar photoSources={photoSources} />
        </View>
      )}
      {!hasTwoPanes && !showsToolbar && (
        <ScrollView className="max-h-[50%] shrink-0 grow-0" alwaysBounceVertical={false}>
          {tools}
        </ScrollView>
      )}
      {photoSources.deniedSource && (
        <PermissionDialog
          source={photoSources.deniedSource}
          onClose={photoSources.clearDeniedSource}
        />
      )}
      {guard.dialog}
    </View>
  );
}
