import { View } from "react-native";
import IconAction from "../common/IconAction";

/** `children` between two arrows that call `onStep` with -1 or 1. */
export default function Stepper({ unitLabel, onStep, children }) {
  return (
    <View className="flex-row items-center justify-center">
      <IconAction icon="chevron-left" label={`Previous ${unitLabel}`} onPress={() => onStep(-1)} />
      <View className="min-w-[58%] shrink">{children}</View>
      <IconAction icon="chevron-right" label={`Next ${unitLabel}`} onPress={() => onStep(1)} />
    </View>
  );
}
