import { View } from "react-native";
import Icon from "../common/Icon";
import SelectionRing from "../common/SelectionRing";
import Touchable from "../common/Touchable";
import PhotoImage from "../Photo/PhotoImage";

const MOVE_ACTIONS = [
  { name: "moveEarlier", label: "Move earlier" },
  { name: "moveLater", label: "Move later" }
];

export default function PhotoTile({
  photo,
  photoNumber,
  isCover,
  isSelected,
  onSelect,
  onMakeCover,
  onStartDrag,
  onMove
}) {
  return (
    <View>
      <Touchable
        aria-label={`Photo ${photoNumber}`}
        accessibilityHint="Shows its size and position. Hold and drag to reorder."
        accessibilityActions={MOVE_ACTIONS}
        delayLongPress={250}
        onAccessibilityAction={(event) =>
          onMove(event.nativeEvent.actionName === "moveEarlier" ? -1 : 1)
        }
        onLongPress={onStartDrag}
        onPress={onSelect}
      >
        <SelectionRing isSelected={isSelected} borderRadius={20}>
          <PhotoImage photo={photo} isThumbnail className="h-20 w-20 rounded-photo" />
        </SelectionRing>
      </Touchable>
      <Touchable
        role="radio"
        aria-label={`Star photo ${photoNumber} as the cover`}
        aria-checked={isCover}
        className="absolute -left-2 -top-2 h-11 w-11 items-end justify-end p-[3px]"
        onPress={onMakeCover}
      >
        <View
          className={`h-6 w-6 items-center justify-center rounded-full ${isCover ? "bg-accent" : "bg-sheet"}`}
        >
          <Icon
            name={isCover ? "star" : "star-outline"}
            size={16}
            color={isCover ? "onAccent" : "inkSoft"}
          />
        </View>
      </Touchable>
    </View>
  );
}
