import { View } from "react-native";
import { THEMES } from "../../constants/themes";
import { useIsDarkOverride } from "../../contexts/AppearanceContext";
import { useSetting } from "../../contexts/RuntimeContext";
import AppText from "../common/AppText";
import SwitchRow from "../common/SwitchRow";
import { useSettingsWriter } from "../common/useSettingsWriter";

const LABEL = "Lamplight when the device is dark";

/** The switch, and why choosing a light theme changes nothing while it is in effect. */
export default function DarkModeRow() {
  const writeSettings = useSettingsWriter();
  const followsDarkMode = useSetting("followsDarkMode");
  const chosenTheme = THEMES[useSetting("theme")];
  const isThemeReplaced = useIsDarkOverride() && !chosenTheme.isDark;
  return (
    <View className="gap-1 border-y border-line py-1.5">
      <SwitchRow
        label={LABEL}
        value={followsDarkMode}
        className="min-h-11"
        onChange={(isOn) => writeSettings({ followsDarkMode: isOn })}
      >
        <AppText variant="secondary" color="ink" className="flex-1">
          {LABEL.replace("is dark", "is\u00A0dark")}
        </AppText>
      </SwitchRow>
      {isThemeReplaced && (
        <AppText variant="secondary" face="italic" className="pb-1">
          Your device is dark now. {chosenTheme.label} comes back when it is&nbsp;light.
        </AppText>
      )}
    </View>
  );
}
