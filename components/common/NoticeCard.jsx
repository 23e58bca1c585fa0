import { View } from "react-native";
import AppText from "./AppText";
import Card from "./Card";
import Icon from "./Icon";
import IconAction from "./IconAction";
import Stamp from "./Stamp";
import Touchable from "./Touchable";

/** A card at the top of Index. `stamp` is `{ icon, mood }`. */
export default function NoticeCard({ stamp, title, message, onPress, onDismiss }) {
  return (
    <Card className="mb-3 flex-row items-center pr-2">
      <Touchable className="flex-1 flex-row items-center gap-3 py-2.5 pl-4" onPress={onPress}>
        <Stamp {...stamp} width={36} />
        <View className="flex-1">
          <AppText variant="strong">{title}</AppText>
          <AppText variant="secondary" numberOfLines={3}>
            {message}
          </AppText>
        </View>
        {!onDismiss && <Icon name="chevron-right" size={22} />}
      </Touchable>
      {onDismiss && <IconAction icon="close" size={20} label="Dismiss" onPress={onDismiss} />}
    </Card>
  );
}
