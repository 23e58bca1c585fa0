import { View } from "react-native";
import DraggableFlatList, { ScaleDecorator } from "react-native-draggable-flatlist";
import { MAX_PHOTOS_PER_ENTRY } from "../../constants/limits";
import { useDraftField, useEditorSession, useEditorState } from "../../contexts/EditorContext";
import { useRuntime } from "../../contexts/RuntimeContext";
import { movePhoto } from "../../features/editor/draftPhotos";
import AddPhotoTile from "./AddPhotoTile";
import { describePhotoProgress } from "./photoProgress";
import PhotoTile from "./PhotoTile";

const CONTENT_STYLE = { paddingHorizontal: 16 };
// Lets the strip's own scrolling start before the reorder gesture claims a drag.
const DRAG_ACTIVATION_DISTANCE = 16;

export default function PhotoStrip({ photoSources, selectedPhotoId, onSelectPhoto }) {
  const { haptics } = useRuntime();
  const session = useEditorSession();
  const photos = useDraftField("photos");
  const coverPhotoId = useDraftField("coverPhotoId");
  const progressText = useEditorState(describePhotoProgress);
  const canAddPhoto = photos.length < MAX_PHOTOS_PER_ENTRY;
  const countText = photos.length > 0 ? `${photos.length} of ${MAX_PHOTOS_PER_ENTRY}` : "Photos";

  function reorderPhoto(fromIndex, toIndex) {
    session.updateFields(movePhoto(session.getFields(), photos[fromIndex].id, photos[toIndex]?.id));
  }

  function makeCover(photoId) {
    session.updateFields({ coverPhotoId: photoId });
    onSelectPhoto(photoId);
  }

  function renderItem({ item: photo, drag }) {
    const index = photos.findIndex(({ id }) => id === photo.id);
    return (
      <ScaleDecorator activeScale={0.92}>
        <PhotoTile
          photo={photo}
          photoNumber={index + 1}
          isCover={photo.id === coverPhotoId}
          isSelected={photo.id === selectedPhotoId}
          onSelect={() => onSelectPhoto(photo.id)}
          onMakeCover={() => makeCover(photo.id)}
          onStartDrag={drag}
          onMove={(step) => reorderPhoto(index, index + step)}
        />
      </ScaleDecorator>
    );
  }

  const addTiles = canAddPhoto ? (
    <View className="flex-row">
      <AddPhotoTile
        icon="image-plus-outline"
        label={progressText ?? "Add photos"}
        caption={progressText ?? countText}
        isBusy={progressText !== null}
        onPress={() => photoSources.addPhotos("library")}
      />
      {photoSources.hasCamera && progressText === null && (
        <AddPhotoTile
          icon="camera-outline"
          label="Take a photo"
          caption="Camera"
          onPress={() => photoSources.addPhotos("camera")}
        />
      )}
    </View>
  ) : null;

  if (photos.length === 0) return <View style={CONTENT_STYLE}>{addTiles}</View>;
  return (
    <DraggableFlatList
      horizontal
      data={photos}
      renderItem={renderItem}
      keyExtractor={(photo) => photo.id}
      ListFooterComponent={addTiles}
      contentContainerStyle={CONTENT_STYLE}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      activationDistance={DRAG_ACTIVATION_DISTANCE}
      onDragBegin={() => haptics.playImpact()}
      onPlaceholderIndexChange={() => haptics.playSelection()}
      onDragEnd={({ from, to }) => reorderPhoto(from, to)}
    />
  );
}
