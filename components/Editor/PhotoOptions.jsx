import { View } from "react-native";
import { useEditorSession } from "../../contexts/EditorContext";
import { removePhoto, updatePhotoLayout } from "../../features/editor/draftPhotos";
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

export default function PhotoOptions({ photo }) {
  const session = useEditorSession();

  function changeLayout(layout) {
    session.updateFields(updatePhotoLayout(session.getFields(), photo.id, layout));
  }

  return (
    <View className="flex-row flex-wrap items-center gap-2 pl-5 pr-2.5">
      <SegmentedControl
        label="Photo size"
        options={SIZE_OPTIONS}
        value={photo.size}
        onChange={(size) => changeLayout({ size })}
      />
      <SegmentedControl
        label="Photo position"
        options={POSITION_OPTIONS}
        value={photo.position}
        onChange={(position) => changeLayout({ position })}
      />
      <IconAction
        icon="trash-can-outline"
        label="Remove photo"
        className="ml-auto"
        onPress={() => session.updateFields(removePhoto(session.getFields(), photo.id))}
      />
    </View>
  );
}
