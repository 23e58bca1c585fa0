import { ActivityIndicator, View } from "react-native";
import { useAppearance } from "../../contexts/AppearanceContext";
import AppText from "./AppText";

export default function LoadingIndicator({ label = "Opening your diary…" }) {
  const { colors } = useAppearance();
  return (
    <View className="grow items-center justify-center gap-3 p-8">
      <ActivityIndicator aria-label={label} color={colors.accent} />
      <AppText aria-hidden variant="secondary" face="italic">
        {label}
      </AppText>
    </View>
  );
}
