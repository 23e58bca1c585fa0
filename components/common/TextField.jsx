import { useState } from "react";
import { View } from "react-native";
import AppText from "./AppText";
import AppTextInput from "./AppTextInput";
import ErrorText from "./ErrorText";

/** A labelled input with an optional `counter` beside the label and its `error` beneath. */
export default function TextField({ label, counter, error, className = "", ...inputProps }) {
  const [isFocused, setIsFocused] = useState(false);
  const focusClass = isFocused ? "border-accent" : "border-line";
  return (
    <View className="gap-1">
      <View aria-hidden className="flex-row items-end justify-between px-2">
        <AppText variant="handwriting" className="shrink">
          {label}
        </AppText>
        {counter && <AppText variant="label">{counter}</AppText>}
      </View>
      <AppTextInput
        aria-label={label}
        className={`min-h-[52px] rounded-photo border bg-sheet px-4 py-3 text-[16px] ${error ? "border-danger" : focusClass} ${className}`}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        {...inputProps}
      />
      <ErrorText message={error} className="px-2" />
    </View>
  );
}
