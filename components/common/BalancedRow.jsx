import { View } from "react-native";
import { splitIntoChunks } from "../../utils/collections";

/**
 * A row of `children` (an array) that wraps in the middle when it does not fit, so that no child
 * is left alone on a line. Children that should share the width use the class `grow`.
 */
export default function BalancedRow({ className = "", children, ...props }) {
  const halves = splitIntoChunks(children, Math.ceil(children.length / 2));
  return (
    <View className={`flex-row flex-wrap ${className}`} {...props}>
      {halves.map((half, index) => (
        <View
          key={index}
          className="max-w-full flex-row flex-wrap"
          style={{ flexGrow: half.length }}
        >
          {half}
        </View>
      ))}
    </View>
  );
}
