import { View } from "react-native";
import { useDates } from "../../contexts/DateContext";
import { useWindowLayout } from "../../contexts/useWindowLayout";
import { toMonthKey } from "../../utils/dates";
import { formatNumber } from "../../utils/text";
import AppText from "../common/AppText";
import Icon from "../common/Icon";
import IconAction from "../common/IconAction";
import YearButton from "../Year/YearButton";

export const COUNTER_HEIGHT = 72;

/** The arrows under the covers, around a counter that opens the year. */
export default function CoverCounter({
  entry,
  pageIndex,
  pageCount,
  isPositionKnown,
  onPageChange,
  onChooseMonth
}) {
  const { formatMonthAndYear } = useDates();
  const { isTablet } = useWindowLayout();
  const monthKey = toMonthKey(entry.entryDate);
  return (
    <View className="flex-row items-start" style={{ height: COUNTER_HEIGHT }}>
      <View className="flex-1" />
      <IconAction
        allowsRepeat
        icon="chevron-left"
        label="Older entry"
        disabled={pageIndex === 0}
        onPress={() => onPageChange(pageIndex - 1)}
      />
      <YearButton monthKey={monthKey} onChoose={onChooseMonth}>
        <AppText variant="secondary" numberOfLines={1} maxFontSizeMultiplier={1}>
          {isPositionKnown
            ? `${formatNumber(pageIndex + 1)} of ${formatNumber(pageCount)}`
            : formatMonthAndYear(monthKey)}
        </AppText>
        <Icon name="chevron-down" size={16} />
      </YearButton>
      <IconAction
        allowsRepeat
        icon="chevron-right"
        label="Newer entry"
        disabled={pageIndex === pageCount - 1}
        onPress={() => onPageChange(pageIndex + 1)}
      />
      {/* A long counter moves off center before it runs under the "New entry" button. */}
      <View className={`flex-1 ${isTablet ? "" : "min-w-20"}`} />
    </View>
  );
}
