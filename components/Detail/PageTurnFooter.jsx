import { View } from "react-native";
import { FIXED_CELL_FONT_SCALE } from "../../constants/layout";
import { useDates } from "../../contexts/DateContext";
import { describeNeighbor } from "../../features/browsing/neighborLabel";
import AppText from "../common/AppText";
import Icon from "../common/Icon";
import Touchable from "../common/Touchable";

// Results run from newest to oldest, so the next one is on the earlier side.
const SIDES = {
  earlier: {
    step: -1,
    icon: "chevron-left",
    className: "flex-row",
    pageLabel: "Earlier page",
    resultLabel: "Next result"
  },
  later: {
    step: 1,
    icon: "chevron-right",
    className: "ml-auto flex-row-reverse",
    pageLabel: "Later page",
    resultLabel: "Previous result"
  }
};

/** The handwritten names of the pages on either side of `entry`. */
export default function PageTurnFooter({
  entry,
  earlierEntry,
  laterEntry,
  isSearchResult,
  onStep
}) {
  const dates = useDates();
  if (!earlierEntry && !laterEntry) return null;

  function renderLink(neighbor, side) {
    const text = isSearchResult ? side.resultLabel : describeNeighbor(neighbor, entry, dates);
    return (
      <Touchable
        allowsRepeat
        aria-label={isSearchResult ? text : `${side.pageLabel}, ${text}`}
        className={`min-h-12 max-w-[50%] items-center gap-1 px-2 ${side.className}`}
        onPress={() => onStep(side.step)}
      >
        <Icon name={side.icon} size={20} />
        <AppText
          variant="handwriting"
          className="shrink"
          numberOfLines={1}
          maxFontSizeMultiplier={FIXED_CELL_FONT_SCALE}
        >
          {text}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View className="w-full max-w-page flex-row self-center px-2">
      {earlierEntry && renderLink(earlierEntry, SIDES.earlier)}
      {laterEntry && renderLink(laterEntry, SIDES.later)}
    </View>
  );
}
