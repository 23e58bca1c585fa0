import { useEffect, useState } from "react";
import { KeyboardEvents, useKeyboardState } from "react-native-keyboard-controller";

/** The height at which the keyboard will come to rest. */
export function useKeyboardHeight() {
  const height = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  // useKeyboardState reports a closing keyboard only when it is gone, which would leave a gap.
  const [isClosing, setIsClosing] = useState(false);

  useEffect(() => {
    const subscriptions = [
      KeyboardEvents.addListener("keyboardWillHide", () => setIsClosing(true)),
      KeyboardEvents.addListener("keyboardWillShow", () => setIsClosing(false))
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  return isClosing ? 0 : height;
}
