import { useEffect, useState } from "react";
import { AccessibilityInfo, Keyboard, View } from "react-native";
import { useRuntime } from "../../contexts/RuntimeContext";
import { createRange } from "../../utils/collections";
import { formatCount } from "../../utils/text";
import AppText from "../common/AppText";
import Button from "../common/Button";
import Keypad from "./Keypad";

/** Submits by itself at `maxLength` digits, and by its Continue button from `minLength`. */
export default function PasscodeInput({
  prompt,
  isError = false,
  maxLength,
  minLength = maxLength,
  footer,
  onSubmit,
  ...keypadProps
}) {
  const { haptics } = useRuntime();
  const [digits, setDigits] = useState("");

  useEffect(() => AccessibilityInfo.announceForAccessibility(prompt), [prompt]);

  // A link can open the Editor behind the lock, and a keyboard can read the field that has focus.
  useEffect(() => {
    const subscription = Keyboard.addListener("keyboardDidShow", () => Keyboard.dismiss());
    Keyboard.dismiss();
    return () => subscription.remove();
  }, []);

  function submitDigits(passcode) {
    setDigits("");
    onSubmit(passcode);
  }

  function appendDigit(digit) {
    haptics.playSelection();
    if (digits.length + 1 === maxLength) submitDigits(digits + digit);
    else setDigits(digits + digit);
  }

  return (
    <View className="items-center">
      <AppText face="italic" color={isError ? "danger" : "inkSoft"} className="text-center">
        {prompt}
      </AppText>
      <View
        accessible
        role="img"
        aria-label={`${formatCount(digits.length, "digit")} entered`}
        className="mb-8 mt-5 flex-row gap-[18px]"
      >
        {createRange(Math.max(minLength, digits.length)).map((index) => (
          <View
            key={index}
            className={`h-3.5 w-3.5 rounded-full border border-accent ${index < digits.length ? "bg-accent" : ""}`}
          />
        ))}
      </View>
      <Keypad
        onDigit={appendDigit}
        onDelete={() => setDigits(digits.slice(0, -1))}
        {...keypadProps}
      />
      <View className="mt-4 min-h-11 justify-center">
        {minLength < maxLength && (
          <Button
            label="Continue"
            disabled={digits.length < minLength}
            onPress={() => submitDigits(digits)}
          />
        )}
        {footer}
      </View>
    </View>
  );
}
