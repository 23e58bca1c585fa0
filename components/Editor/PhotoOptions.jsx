import { useWindowDimensions, View } from "react-native";
import { useDraftField, useEditorSession } from "../../contexts/EditorContext";
import { updatePhotoLayout } from "../../features/editor/draftPhotos";
import IconAction from "../common/IconAction";
import SegmentedControl from "../common/SegmentedControl";

const SIZE_OPTIONS = [
  { value: "large", label: "Large" },
  { value: "small", label: "Small" }
];
const POSITION_OPTIONS = [
  { value: "above", label: "Above" },
  { value: "below", label: "Below" }
];
const MAX_CONTROL_WIDTH = 150;
// In a narrower window the controls need the gutters too, to stay on one row.
const MIN_WIDTH_WITH_GUTTERS = 360;

export default function PhotoOptions({ photo }) {
  const { width, fontScale } = useWindowDimensions();
  const controlStyle = { maxWidth: MAX_CONTROL_WIDTH * fontScale };
  const marginClass = width < MIN_WIDTH_WITH_GUTTERS ? "-ml-3 -mr-5" : "-mr-2.5";
  const session = useEditorSession();
  const photoNumber = useDraftField("photos").indexOf(photo) + 1;
  const isCover = useDraftField("coverPhotoId") === photo.id;

  function changeLayout(layout) {
    session.updateFields(updatePhotoLayout(session.getFields(), photo.id, layout));
  }

  return (
    <View className={`flex-row flex-wrap items-center justify-center gap-1 pt-2.5 ${marginClass}`}>
      <View className="grow" style={controlStyle}>
        <SegmentedControl
          label="Photo size"
          options={SIZE_OPTIONS}
          value={photo.size}
          onChange={(size) => changeLayout({ size })}
        />
      </View>
      <View className="grow" style={controlStyle}>
        <SegmentedControl
          label="Photo position"
          options={POSITION_OPTIONS}
          value={photo.position}
          onChange={(position) => changeLayout({ position })}
        />
      </View>
      <View className="flex-row">
        <IconAction
          role="radio"
          aria-checked={isCover}
          icon={isCover ? "star" : "star-outline"}
          color={isCover ? "accent" : "inkSoft"}
          label={`Star photo ${photoNumber} as the cover`}
          onPress={() => session.updateFields({ coverPhotoId: photo.id })}
        />
        <IconAction
          icon="trash-can-outline"
          label="Remove photo"
          onPress={session.removeSelectedPhoto}
        />
      </View>
    </View>
  );
}
