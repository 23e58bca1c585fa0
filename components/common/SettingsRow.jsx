import { View } from "react-native";
import AppText from "./AppText";
import Icon from "./Icon";
import SwitchRow from "./SwitchRow";
import Touchable from "./Touchable";

const ROW_CLASSES = "min-h-[52px] border-t border-line py-2";

/** A row of a SettingsSection: a switch when given `onToggle`, otherwise a button. */
export default function SettingsRow({ icon, label, detail, isOn, onToggle, onPress }) {
  const content = (
    <>
      <Icon name={icon} size={22} />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <AppText className="shrink">{label}</AppText>
        {detail && (
          <AppText variant="secondary" className="shrink">
            {detail}
          </AppText>
        )}
      </View>
    </>
  );

  if (onToggle) {
    return (
      <SwitchRow label={label} value={isOn} className={ROW_CLASSES} onChange={onToggle}>
        {content}
      </SwitchRow>
    );
  }
  return (
    <Touchable
      aria-label={detail ? `${label}, ${detail}` : label}
      className={`flex-row items-center gap-3 ${ROW_CLASSES}`}
      onPress={onPress}
    >
      {content}
      <Icon name="chevron-right" size={20} />
    </Touchable>
  );
}
