import { View } from "react-native";
import IconAction from "../common/IconAction";

/** `children` between two arrows that call `onStep` with -1 or 1. */
export default function Stepper({ unitLabel, hasNext, className = "", onStep, children }) {
  return (
    <View className={`flex-row items-center ${className}`}>
      <IconAction
        allowsRepeat
        icon="chevron-left"
        label={`Previous ${unitLabel}`}
        onPress={() => onStep(-1)}
      />
      {children}
      <IconAction
        allowsRepeat
        icon="chevron-right"
        label={`Next ${unitLabel}`}
        disabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </View>
  );
}
