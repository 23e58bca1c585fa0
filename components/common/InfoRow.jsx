import { View } from "react-native";
import AppText from "./AppText";
import Icon from "./Icon";

/** A row of a SettingsSection that only explains. */
export default function InfoRow({ icon, title, text }) {
  return (
    <View className="flex-row gap-3 border-t border-line py-3.5">
      <Icon name={icon} size={22} />
      <View className="flex-1">
        <AppText variant="strong">{title}</AppText>
        <AppText variant="secondary">{text}</AppText>
      </View>
    </View>
  );
}
