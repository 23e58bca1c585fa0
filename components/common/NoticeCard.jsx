import { View } from "react-native";
import Card from "./Card";
import Icon from "./Icon";
import IconAction from "./IconAction";
import StampedText from "./StampedText";
import Touchable from "./Touchable";

/** A StampedText on a card that opens something. `children` is for a popup of the card's own. */
export default function NoticeCard({
  topEdge,
  dismissLabel = "Dismiss",
  onPress,
  onDismiss,
  children,
  ...content
}) {
  return (
    <Card testID="notice-card" className="mb-3 overflow-hidden">
      {topEdge}
      <View className="flex-row items-center pr-2">
        <Touchable className="flex-1 flex-row items-center gap-3 py-2.5 pl-4" onPress={onPress}>
          <StampedText {...content} />
          {!onDismiss && <Icon name="chevron-right" size={22} />}
        </Touchable>
        {onDismiss && (
          <IconAction icon="close" size={20} label={dismissLabel} onPress={onDismiss} />
        )}
      </View>
      {children}
    </Card>
  );
}
