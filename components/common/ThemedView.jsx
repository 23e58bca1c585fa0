import { vars } from "nativewind";
import { View } from "react-native";
import { THEMES } from "../../constants/themes";
import { useAppearance } from "../../contexts/AppearanceContext";

function createVariables(colors) {
  const entries = Object.entries(colors).map(([token, value]) => [`--color-${token}`, value]);
  return vars(Object.fromEntries(entries));
}

const VARIABLES_BY_THEME = Object.fromEntries(
  Object.entries(THEMES).map(([name, { colors }]) => [name, createVariables(colors)])
);

/**
 * Defines the color classes for its children. Each screen, overlay and toast has its own: a change
 * of NativeWind's variables renders every view beneath them, which at the root is the whole app.
 */
export default function ThemedView(props) {
  const { themeName } = useAppearance();
  return <View style={VARIABLES_BY_THEME[themeName]} {...props} />;
}
