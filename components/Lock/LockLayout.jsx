import { View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import Wordmark from "../common/Wordmark";

const CONTENT_STYLE = { flexGrow: 1, justifyContent: "center" };
// Keeps the button under a focused field above the keyboard.
const KEYBOARD_CLEARANCE = 110;

export default function LockLayout({ children }) {
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={CONTENT_STYLE}
    >
      <View className="w-full max-w-[400px] gap-2 self-center px-5 py-3">
        <View className="items-center">
          <Wordmark fontSize={28} />
        </View>
        {children}
      </View>
    </KeyboardAwareScrollView>
  );
}
