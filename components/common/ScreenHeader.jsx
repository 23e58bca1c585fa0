import { View } from "react-native";
import AppText from "./AppText";
import BackAction from "./BackAction";

export default function ScreenHeader({ title, action, onBack }) {
  return (
    <View className="min-h-14 w-full max-w-page flex-row items-center self-center px-3 py-1.5">
      <BackAction onPress={onBack} />
      <AppText role="heading" variant="heading" className="flex-1 text-center">
        {title}
      </AppText>
      <View className="w-11">{action}</View>
    </View>
  );
}
