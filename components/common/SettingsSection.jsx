import { View } from "react-native";
import AppText from "./AppText";
import Card from "./Card";

/** A titled card of rows. Each row draws a top border; the card clips the first one. */
export default function SettingsSection({ title, footnote, children }) {
  return (
    <View className="gap-1">
      {title && (
        <AppText role="heading" variant="handwriting" className="pl-2">
          {title}
        </AppText>
      )}
      <Card className="overflow-hidden px-4">
        <View className="-mt-px">{children}</View>
      </Card>
      {footnote && (
        <AppText variant="secondary" className="px-2 pt-1">
          {footnote}
        </AppText>
      )}
    </View>
  );
}
