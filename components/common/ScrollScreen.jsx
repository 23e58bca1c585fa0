import { View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import Screen from "./Screen";
import ScreenHeader from "./ScreenHeader";

// Keeps the error text under a focused field above the keyboard.
const KEYBOARD_CLEARANCE = 72;

/** A stack screen with a title, a back button and one scrolling column. */
export default function ScrollScreen({ children, ...headerProps }) {
  return (
    <Screen>
      <ScreenHeader {...headerProps} />
      <KeyboardAwareScrollView
        tabIndex={0}
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
      >
        <View className="w-full max-w-page gap-3 self-center px-5 pb-8 pt-1">{children}</View>
      </KeyboardAwareScrollView>
    </Screen>
  );
}
