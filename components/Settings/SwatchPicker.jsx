import { useSetting } from "../../contexts/RuntimeContext";
import AppText from "../common/AppText";
import BalancedRow from "../common/BalancedRow";
import SelectionRing from "../common/SelectionRing";
import Touchable from "../common/Touchable";
import { useSettingsWriter } from "../common/useSettingsWriter";

/** Sets `settingName` to one key of `options`, whose values each have a `label`. */
export default function SwatchPicker({ label, settingName, options, ringRadius, renderSwatch }) {
  const writeSettings = useSettingsWriter();
  const selectedName = useSetting(settingName);
  return (
    <BalancedRow role="radiogroup" aria-label={label} className="-mx-2.5 gap-y-2">
      {Object.entries(options).map(([name, option]) => (
        <Touchable
          key={name}
          role="radio"
          aria-checked={name === selectedName}
          className="grow items-center"
          onPress={() => writeSettings({ [settingName]: name })}
        >
          <SelectionRing isSelected={name === selectedName} borderRadius={ringRadius}>
            {renderSwatch(option)}
          </SelectionRing>
          <AppText variant="label">{option.label}</AppText>
        </Touchable>
      ))}
    </BalancedRow>
  );
}
