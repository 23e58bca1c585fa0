import { router } from "expo-router";
import { ScrollView, View } from "react-native";
import AppText from "../common/AppText";
import Button from "../common/Button";
import Touchable from "../common/Touchable";
import { closeSupportNote, useHasSupportNote } from "./supportNotes";

/** The app's own fixed words for a hard night. It scrolls when its parent limits its height. */
export default function SupportNote({ entry, className = "" }) {
  if (!useHasSupportNote(entry.id)) return null;
  return (
    <View
      role="status"
      className={`shrink overflow-hidden rounded-card bg-accentSoft ${className}`}
    >
      <ScrollView alwaysBounceVertical={false} contentContainerClassName="gap-1 px-5 py-4">
        <AppText role="heading" variant="strong">
          That sounds very heavy
        </AppText>
        <AppText variant="secondary" color="ink">
          You don't have to carry it alone. Could you tell someone you trust? If you may be in
          danger, call your local emergency number now.
        </AppText>
        <View className="mb-1 mt-2 flex-row flex-wrap items-center justify-between">
          <Button
            label="Find someone to talk to"
            className="shrink"
            onPress={() => router.navigate("/support")}
          />
          <Touchable
            className="min-h-11 min-w-11 items-center justify-center"
            onPress={() => closeSupportNote(entry.id)}
          >
            <AppText variant="strong" color="accent">
              Close
            </AppText>
          </Touchable>
        </View>
        <AppText variant="label">Nobody has read this page. It stays private.</AppText>
      </ScrollView>
    </View>
  );
}
