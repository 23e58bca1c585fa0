import { MaterialDesignIcons } from "@react-native-vector-icons/material-design-icons";
import { useAppearance } from "../../contexts/AppearanceContext";

/** A decorative icon. `color` is a theme token or a color value. */
export default function Icon({ name, size = 24, color = "inkSoft", style }) {
  const { colors } = useAppearance();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color] ?? color}
      style={style}
    />
  );
}
