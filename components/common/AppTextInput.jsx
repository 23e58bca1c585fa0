import { Platform, StyleSheet, TextInput } from "react-native";
import { useAppearance, useTypeface } from "../../contexts/AppearanceContext";

const SELECTION_ALPHA = "55";

/** A TextInput whose caret, selection and keyboard follow the theme. See AppText for `isDiaryText`. */
export default function AppTextInput({
  face = "regular",
  isDiaryText = false,
  className = "",
  style,
  ...props
}) {
  const { colors, isDark } = useAppearance();
  const typeface = useTypeface({ isDiaryText });
  return (
    <TextInput
      className={`text-ink ${className}`}
      style={StyleSheet.flatten([typeface[face], style])}
      placeholderTextColor={colors.inkSoft}
      // iOS derives a translucent highlight from selectionColor; Android paints it as given.
      selectionColor={Platform.OS === "android" ? colors.accent + SELECTION_ALPHA : colors.accent}
      cursorColor={colors.accent}
      selectionHandleColor={colors.accent}
      keyboardAppearance={isDark ? "dark" : "light"}
      underlineColorAndroid="transparent"
      {...props}
    />
  );
}
