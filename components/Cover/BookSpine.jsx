import { useId } from "react";
import { View } from "react-native";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";
import { FIXED_COLORS } from "../../constants/themes";

const { shade, highlight } = FIXED_COLORS;

// The rounded back, then the groove of the hinge.
const STOPS = [
  { offset: 0, stopColor: shade, stopOpacity: 0.26 },
  { offset: 0.25, stopColor: highlight, stopOpacity: 0.16 },
  { offset: 0.45, stopColor: highlight, stopOpacity: 0.22 },
  { offset: 0.66, stopColor: shade, stopOpacity: 0.2 },
  { offset: 1, stopColor: shade, stopOpacity: 0 }
];

export default function BookSpine() {
  const gradientId = useId();
  return (
    <View className="absolute inset-y-0 left-0 w-[22px]">
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="0">
            {STOPS.map((stop) => (
              <Stop key={stop.offset} {...stop} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
