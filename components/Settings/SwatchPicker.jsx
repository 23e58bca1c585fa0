import { useRuntime, useSetting } from "../../contexts/RuntimeContext";
import AppText from "../common/AppText";
import BalancedRow from "../common/BalancedRow";
import SelectionRing from "../common/SelectionRing";
import { useWriteErrorHandler } from "../common/useWriteErrorHandler";
import Touchable from "../common/Touchable";

/** Sets `settingName` to one key of `options`, whose values each have a `label`. */
export default function SwatchPicker({ label, settingName, options, ringRadius, renderSwatch }) {
  const handleWriteError = useWriteErrorHandler("selectSwatch");
  const { store } = useRuntime();
  const selectedName = useSetting(settingName);
  return (
    <BalancedRow role="radiogroup" aria-label={label} className="-mx-2.5 gap-y-2">
      {Object.entries(options).map(([name, option]) => (
        <Touchable
          key={name}
          role="radio"
          aria-checked={name === selectedName}
          className="grow items-center"
          onPress={() => store.updateSettings({ [settingName]: name }).catch(handleWriteError)}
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
