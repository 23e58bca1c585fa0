import { View } from "react-native";
import { useAppearance } from "../../contexts/AppearanceContext";

/** The accent outline of a chosen swatch, seal or photo. It takes its space even when hidden. */
export default function SelectionRing({
  isSelected,
  borderRadius = 999,
  className = "",
  children
}) {
  const { colors } = useAppearance();
  return (
    <View
      className={`border-2 p-0.5 ${className}`}
      style={{ borderRadius, borderColor: isSelected ? colors.accent : "transparent" }}
    >
      {children}
    </View>
  );
}
