import { View } from "react-native";
import AppText from "./AppText";
import Stamp from "./Stamp";

/** The content of a row: a small stamp (`{ icon, tint }`), then a title over a message. */
export default function StampedText({ stamp, title, message }) {
  return (
    <>
      <Stamp {...stamp} width={36} />
      <View className="flex-1">
        <AppText variant="strong">{title}</AppText>
        <AppText variant="secondary">{message}</AppText>
      </View>
    </>
  );
}
