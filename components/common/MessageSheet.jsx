import { ScrollView, View } from "react-native";
import Sheet from "../Paper/Sheet";
import AppText from "./AppText";
import Button from "./Button";
import Stamp from "./Stamp";

/** The centered card of an empty or error state. `action` holds the props of its Button. */
export default function MessageSheet({ icon, mood = "loved", title, message, action }) {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow items-center justify-center px-7 py-6"
    >
      <Sheet texture="laid" className="w-full max-w-[400px]">
        <View className="items-center gap-4 px-7 py-10">
          <Stamp icon={icon} mood={mood} width={56} rotation={-5} />
          <AppText role="heading" variant="lead" className="text-center">
            {title}
          </AppText>
          {message && (
            <AppText variant="secondary" className="-mt-2 text-center">
              {message}
            </AppText>
          )}
          {action && <Button className="mt-1" {...action} />}
        </View>
      </Sheet>
    </ScrollView>
  );
}
