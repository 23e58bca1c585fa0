import { useEffect } from "react";
import { AccessibilityInfo, ActivityIndicator, View } from "react-native";
import { useAppearance } from "../../contexts/AppearanceContext";
import { useEditorSession, useEditorState } from "../../contexts/EditorContext";
import AppText from "../common/AppText";
import Button from "../common/Button";
import PhotoOptions from "./PhotoOptions";

function findSelectedPhoto({ draft, selectedPhotoId }) {
  return draft.fields.photos.find((photo) => photo.id === selectedPhotoId);
}

function describeProgress({ completedCount, totalCount }) {
  return totalCount === null
    ? "Waiting for photos"
    : `Adding ${completedCount + 1} of ${totalCount}`;
}

function StatusPill({ text, children }) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
  return (
    <View className="mt-2.5 min-h-11 max-w-full flex-row items-center self-center rounded-card bg-well pl-5">
      <AppText variant="secondary" color="ink" className="shrink">
        {text}
      </AppText>
      {children}
    </View>
  );
}

/** The row under the sheet: an import's progress, Undo, or the selected photo's controls. */
export default function PhotoBar() {
  const { colors } = useAppearance();
  const session = useEditorSession();
  const progress = useEditorState((state) => state.photoProgress);
  const canUndo = useEditorState((state) => state.photoRemoval !== null);
  const selectedPhoto = useEditorState(findSelectedPhoto);

  if (progress) {
    return (
      <StatusPill text={describeProgress(progress)}>
        <ActivityIndicator aria-hidden className="pl-3 pr-4" color={colors.accent} />
      </StatusPill>
    );
  }
  if (canUndo) {
    return (
      <StatusPill text="Photo removed">
        <Button label="Undo" variant="text" onPress={session.undoPhotoRemoval} />
      </StatusPill>
    );
  }
  return selectedPhoto && <PhotoOptions photo={selectedPhoto} />;
}
