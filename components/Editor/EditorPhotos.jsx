import { Keyboard, View } from "react-native";
import { useDraftField, useEditorSession, useEditorState } from "../../contexts/EditorContext";
import { sortInReadingOrder } from "../../features/photos/photoLayout";
import Icon from "../common/Icon";
import Touchable from "../common/Touchable";
import PrintLayout from "../Photo/PrintLayout";
import DraggablePrint from "./DraggablePrint";

const MOVE_ACTIONS = [
  { name: "moveEarlier", label: "Move earlier" },
  { name: "moveLater", label: "Move later" }
];
const OUTLINE_CLASS = "pointer-events-none absolute -inset-1 rounded-lg border-2 border-accent";

/** The draft's photos at `position`, which can be selected and reordered. */
export default function EditorPhotos({ position, pageViewport, photoDrag }) {
  const session = useEditorSession();
  const photos = useDraftField("photos");
  const coverPhotoId = useDraftField("coverPhotoId");
  const selectedPhotoId = useEditorState((state) => state.selectedPhotoId);
  const { activeDrag } = photoDrag;

  function selectPhoto(photo) {
    // The photo's controls are under the keyboard.
    Keyboard.dismiss();
    session.selectPhoto(photo.id);
  }

  function movePhotoBy(photo, step) {
    const orderedPhotos = sortInReadingOrder(photos);
    session.reorderPhoto(photo.id, orderedPhotos[orderedPhotos.indexOf(photo) + step]?.id);
  }

  function renderFrame({ photo, style, children }) {
    const isSelected = photo.id === (activeDrag?.photoId ?? selectedPhotoId);
    const isDropTarget = photo.id === activeDrag?.targetPhotoId && !isSelected;
    return (
      <DraggablePrint key={photo.id} photoId={photo.id} photoDrag={photoDrag} style={style}>
        <Touchable
          ref={(view) => pageViewport.setPrintView(photo.id, view)}
          aria-label={`Photo ${photos.indexOf(photo) + 1}`}
          accessibilityState={{ selected: isSelected }}
          accessibilityHint="Shows its size and position. Hold and drag to reorder."
          accessibilityActions={MOVE_ACTIONS}
          feedbackClassName="active:opacity-90"
          className="flex-1"
          onAccessibilityAction={(event) =>
            movePhotoBy(photo, event.nativeEvent.actionName === "moveEarlier" ? -1 : 1)
          }
          onPress={() => selectPhoto(photo)}
        >
          {children}
          {isSelected && <View testID="photo-selection" className={OUTLINE_CLASS} />}
          {isDropTarget && <View className={`${OUTLINE_CLASS} border-dashed`} />}
          {photo.id === coverPhotoId && (
            <View
              testID="cover-star"
              className="absolute left-3 top-3 h-6 w-6 items-center justify-center rounded-full bg-accent"
            >
              <Icon name="star" size={16} color="onAccent" />
            </View>
          )}
        </Touchable>
      </DraggablePrint>
    );
  }

  return <PrintLayout photos={photos} position={position} renderFrame={renderFrame} />;
}
