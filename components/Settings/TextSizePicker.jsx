import { TEXT_SCALES } from "../../constants/settings";
import { useSetting } from "../../contexts/RuntimeContext";
import SegmentedControl from "../common/SegmentedControl";
import { useSettingsWriter } from "../common/useSettingsWriter";

const SIZE_NAMES = ["Smaller", "Standard", "Large", "Larger", "Largest"];
const SAMPLE_FONT_SIZE = 15;

const OPTIONS = TEXT_SCALES.map((textScale, index) => ({
  value: textScale,
  label: "Aa",
  accessibilityLabel: `${SIZE_NAMES[index]} page text`,
  textStyle: { fontSize: SAMPLE_FONT_SIZE * textScale, lineHeight: 30 }
}));

export default function TextSizePicker() {
  const writeSettings = useSettingsWriter();
  return (
    <SegmentedControl
      label="Size of page text"
      options={OPTIONS}
      value={useSetting("textScale")}
      onChange={(textScale) => writeSettings({ textScale })}
    />
  );
}
