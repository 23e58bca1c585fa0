import { useWindowDimensions } from "react-native";
import { useSetting } from "../../contexts/RuntimeContext";
import AppText from "../common/AppText";
import BalancedRow from "../common/BalancedRow";
import SelectionRing from "../common/SelectionRing";
import Touchable from "../common/Touchable";
import { useSettingsWriter } from "../common/useSettingsWriter";

const SWATCH_WIDTH = 48;
const LABEL_CHARACTER_WIDTH = 8;

/** Sets `settingName` to one key of `options`, whose values each have a `label`. */
export default function SwatchPicker({ label, settingName, options, ringRadius, renderSwatch }) {
  const { fontScale } = useWindowDimensions();
  const writeSettings = useSettingsWriter();
  const selectedName = useSetting(settingName);
  const swatchWidths = Object.values(options).map((option) =>
    Math.max(SWATCH_WIDTH, option.label.length * LABEL_CHARACTER_WIDTH * fontScale)
  );
  return (
    <BalancedRow
      minChildWidths={swatchWidths}
      role="radiogroup"
      aria-label={label}
      className="-mx-2.5 gap-y-2"
    >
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
