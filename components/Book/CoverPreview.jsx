import { View } from "react-native";
import { SHADOWS } from "../../constants/themes";
import { useAppearance } from "../../contexts/AppearanceContext";
import { useDates } from "../../contexts/DateContext";
import { describeRange } from "../../features/book/dateRange";
import AppText from "../common/AppText";
import Stamp from "../common/Stamp";

const FRAME_ALPHA = "44";
// It is a picture of paper, so its text keeps its size.
const TEXT_PROPS = { color: "onTint", allowFontScaling: false, className: "text-center" };

/** A small likeness of the cover that the book of `range` will have. */
export default function CoverPreview({ range }) {
  const { colors, tints } = useAppearance();
  const { title, subtitle, label } = describeRange(range, useDates());
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      aria-live="polite"
      className="h-[244px] w-[172px] self-center rounded-l-sm rounded-r-lg p-2.5"
      style={{ backgroundColor: tints.mint, boxShadow: SHADOWS.button }}
    >
      <View
        className="flex-1 items-center justify-between border px-1.5 pb-2 pt-7"
        style={{ borderColor: colors.onTint + FRAME_ALPHA }}
      >
        <Stamp icon="feather" tint="rose" width={32} rotation={-4} />
        <View className="gap-1">
          <AppText isDiaryText variant="title" {...TEXT_PROPS}>
            {title}
          </AppText>
          <AppText variant="smallHandwriting" scale={0.9} {...TEXT_PROPS}>
            {subtitle}
          </AppText>
        </View>
        <AppText variant="signature" scale={0.6} {...TEXT_PROPS}>
          Dear Morrow
        </AppText>
      </View>
    </View>
  );
}
