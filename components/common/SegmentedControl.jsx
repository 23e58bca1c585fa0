import { View } from "react-native";
import AppText from "./AppText";
import Touchable from "./Touchable";

/** One choice of `options`, each `{ value, label, textStyle }`. */
export default function SegmentedControl({ label, options, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap rounded-card bg-well">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            className="min-h-11 grow p-1"
            onPress={() => onChange(option.value)}
          >
            <View
              className={`grow items-center justify-center rounded-full px-2 ${isSelected ? "bg-sheet" : "bg-well"}`}
            >
              <AppText
                variant="secondary"
                face={isSelected ? "semibold" : "regular"}
                color={isSelected ? "ink" : "inkSoft"}
                style={!isSelected && option.textStyle}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
