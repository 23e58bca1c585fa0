import { Platform, TextInput } from "react-native";
import { useAppearance } from "../../contexts/AppearanceContext";

const SELECTION_ALPHA = "55";

/** A TextInput whose caret, selection and keyboard follow the theme. */
export default function AppTextInput({ face = "regular", className = "", style, ...props }) {
  const { colors, isDark, typeface } = useAppearance();
  return (
    <TextInput
      className={`text-ink ${className}`}
      style={[typeface[face], style]}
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
