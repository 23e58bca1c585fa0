import { View } from "react-native";
import { splitIntoChunks, sumBy } from "../../utils/collections";

/**
 * A row of `children` (an array) that wraps in the middle when their `minChildWidths` do not fit,
 * so that no child is left alone on a line. The children use the class `grow`.
 */
export default function BalancedRow({ minChildWidths, className = "", children, ...props }) {
  const halfLength = Math.ceil(children.length / 2);
  const halfWidths = splitIntoChunks(minChildWidths, halfLength).map((widths) =>
    sumBy(widths, (width) => width)
  );
  return (
    <View className={`flex-row flex-wrap ${className}`} {...props}>
      {splitIntoChunks(children, halfLength).map((half, index) => (
        <View
          key={index}
          className="max-w-full flex-row flex-wrap"
          // Without a basis, Yoga measures a row of growing children at the full available width.
          style={{ flexGrow: half.length, flexBasis: halfWidths[index] }}
        >
          {half}
        </View>
      ))}
    </View>
  );
}
