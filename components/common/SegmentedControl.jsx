import { useWindowDimensions, View } from "react-native";
import AppText from "./AppText";
import BalancedRow from "./BalancedRow";
import Touchable from "./Touchable";

const MIN_SEGMENT_WIDTH = 44;
const SEGMENT_PADDING = 8;
// The mean width of a label's characters in the widest typeface.
const CHARACTER_WIDTH = 9;

/** One choice of `options`, each `{ value, label, accessibilityLabel, textStyle }`. */
export default function SegmentedControl({ label, options, value, onChange }) {
  const { fontScale } = useWindowDimensions();
  const segmentWidths = options.map((option) =>
    Math.max(MIN_SEGMENT_WIDTH, option.label.length * CHARACTER_WIDTH * fontScale + SEGMENT_PADDING)
  );
  return (
    <BalancedRow
      minChildWidths={segmentWidths}
      role="radiogroup"
      aria-label={label}
      className="rounded-card bg-well"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.accessibilityLabel}
            aria-checked={isSelected}
            className="min-h-11 min-w-11 grow p-1"
            onPress={() => onChange(option.value)}
          >
            <View
              className={`grow items-center justify-center rounded-full ${isSelected ? "bg-sheet" : "bg-well"}`}
            >
              <AppText
                variant="secondary"
                face={isSelected ? "semibold" : "regular"}
                color={isSelected ? "ink" : "inkSoft"}
                style={option.textStyle}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </BalancedRow>
  );
}
