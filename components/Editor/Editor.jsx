import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { GUTTER_WIDTH } from "../../constants/layout";
import { useEditorState } from "../../contexts/EditorContext";
import { useMeasuredSize } from "../../contexts/useMeasuredSize";
import { usePageWidth } from "../../contexts/usePageWidth";
import { useWindowLayout } from "../../contexts/useWindowLayout";
import DeferredContent from "./DeferredContent";
import EditorHeader from "./EditorHeader";
import EditorPage from "./EditorPage";
import EditorToolbar from "./EditorToolbar";
import EditorTools from "./EditorTools";
import PermissionDialog from "./PermissionDialog";
import PhotoBar from "./PhotoBar";
import { useKeyboardHeight } from "./useKeyboardHeight";
import { usePhotoSources } from "./usePhotoSources";

const SIDEBAR_WIDTH = 384;
const TOOLS_HEIGHT = 180;

export default function Editor() {
  const photoSources = usePhotoSources();
  const hasSelectedPhoto = useEditorState((state) => state.selectedPhotoId !== null);
  const insets = useSafeAreaInsets();
  const pageWidth = usePageWidth();
  const { hasTwoPanes, isShort } = useWindowLayout();
  const keyboardHeight = useKeyboardHeight();
  const [toolbarSize, handleToolbarLayout] = useMeasuredSize();
  const showsToolbar = !hasTwoPanes && (keyboardHeight > 0 || isShort);
  // The page comes first. On a phone the keyboard is about to replace the tools anyway.
  const tools = (
    <DeferredContent placeholderHeight={TOOLS_HEIGHT}>
      <EditorTools photoSources={photoSources} isSidebar={hasTwoPanes} />
    </DeferredContent>
  );

  return (
    <View
      className={`flex-1 self-center ${hasTwoPanes ? "pt-2" : ""}`}
      style={{
        width: GUTTER_WIDTH + pageWidth + (hasTwoPanes ? SIDEBAR_WIDTH : GUTTER_WIDTH),
        paddingBottom: Math.max(0, keyboardHeight - insets.bottom)
      }}
    >
      <EditorHeader />
      <View className="flex-1 flex-row">
        <View className={`ml-5 ${hasTwoPanes ? "pb-5" : ""}`} style={{ width: pageWidth }}>
          <EditorPage
            keyboardHeight={keyboardHeight}
            toolbarHeight={showsToolbar ? (toolbarSize?.height ?? 0) : 0}
            footer={
              isShort && !hasTwoPanes && <View className="border-t border-line">{tools}</View>
            }
          />
          <PhotoBar />
        </View>
        {hasTwoPanes && <ScrollView keyboardShouldPersistTaps="always">{tools}</ScrollView>}
      </View>
      {showsToolbar && (
        <View onLayout={handleToolbarLayout}>
          <EditorToolbar photoSources={photoSources} />
        </View>
      )}
      {!hasTwoPanes && !showsToolbar && (
        <ScrollView
          className={`shrink-0 grow-0 ${hasSelectedPhoto ? "max-h-[30%]" : "max-h-[40%]"}`}
          alwaysBounceVertical={false}
        >
          {tools}
        </ScrollView>
      )}
      {photoSources.deniedSource && (
        <PermissionDialog
          source={photoSources.deniedSource}
          onClose={photoSources.clearDeniedSource}
        />
      )}
    </View>
  );
}
