import { View } from "react-native";

/** `progress` is `{ completedCount, totalCount }`, or null before the work is counted. */
export default function ProgressBar({ label, progress }) {
  const percent = progress ? Math.round((progress.completedCount / progress.totalCount) * 100) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-2 overflow-hidden rounded-full bg-well"
    >
      <View className="h-2 min-w-2 rounded-full bg-accent" style={{ width: `${percent}%` }} />
    </View>
  );
}
