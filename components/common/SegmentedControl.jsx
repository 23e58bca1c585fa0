import { View } from "react-native";
import AppText from "./AppText";
import BalancedRow from "./BalancedRow";
import Touchable from "./Touchable";

/** One choice of `options`, each `{ value, label, accessibilityLabel, textStyle }`. */
export default function SegmentedControl({ label, options, value, onChange }) {
  return (
    <BalancedRow role="radiogroup" aria-label={label} className="rounded-card bg-well">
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
              className={`grow items-center justify-center rounded-full px-0.5 ${isSelected ? "bg-sheet" : "bg-well"}`}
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
