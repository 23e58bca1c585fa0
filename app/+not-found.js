import { router } from "expo-router";
import MessageSheet from "../components/common/MessageSheet";
import Screen from "../components/common/Screen";

export default function NotFoundScreen() {
  return (
    <Screen>
      <MessageSheet
        icon="map-marker-question-outline"
        tint="lilac"
        title="There is no page at this address."
        action={{ label: "Open my diary", onPress: () => router.dismissTo("/") }}
      />
    </Screen>
  );
}
