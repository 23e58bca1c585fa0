import { useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { FIXED_CELL_FONT_SCALE } from "../../constants/layout";
import { useDates } from "../../contexts/DateContext";
import { useIsStoreComplete } from "../../contexts/RuntimeContext";
import { getYear } from "../../utils/dates";
import AppText from "../common/AppText";
import FadeInView from "../common/FadeInView";
import Icon from "../common/Icon";
import IconAction from "../common/IconAction";
import LoadingIndicator from "../common/LoadingIndicator";
import Screen from "../common/Screen";
import Touchable from "../common/Touchable";
import Stepper from "./Stepper";
import YearChooser from "./YearChooser";
import YearSummary from "./YearSummary";

/**
 * A year of moods that starts at the year of `monthKey` and calls `onChoose` with a month key up to
 * the optional `maxDateKey`. With `listsEveryYear`, years without entries are on offer too.
 */
export default function YearView({ monthKey, maxDateKey, listsEveryYear, onChoose, onClose }) {
  const { formatYear } = useDates();
  const isComplete = useIsStoreComplete();
  const [year, setYear] = useState(getYear(monthKey));
  const [isChoosingYear, setIsChoosingYear] = useState(false);

  function showYear(nextYear) {
    setYear(nextYear);
    setIsChoosingYear(false);
  }

  function renderContent() {
    if (!isComplete) return <LoadingIndicator />;
    if (isChoosingYear) {
      return (
        <YearChooser selectedYear={year} listsEveryYear={listsEveryYear} onChoose={showYear} />
      );
    }
    return (
      <YearSummary
        year={year}
        selectedMonthKey={monthKey}
        maxDateKey={maxDateKey}
        onChoose={onChoose}
      />
    );
  }

  return (
    <FadeInView style={StyleSheet.absoluteFill}>
      <Screen>
        <View className="min-h-14 w-full max-w-page flex-row items-center justify-between self-center px-3">
          <IconAction icon="close" label="Close" onPress={onClose} />
          <Stepper
            unitLabel="year"
            hasNext={!maxDateKey || year < getYear(maxDateKey)}
            onStep={(step) => showYear(year + step)}
          >
            <Touchable
              aria-label={`${formatYear(year)}, choose a year`}
              aria-expanded={isChoosingYear}
              className="min-h-11 flex-row items-center gap-0.5 pl-2"
              onPress={() => setIsChoosingYear(!isChoosingYear)}
            >
              <AppText variant="title" maxFontSizeMultiplier={FIXED_CELL_FONT_SCALE}>
                {formatYear(year)}
              </AppText>
              <Icon name={isChoosingYear ? "chevron-up" : "chevron-down"} size={22} />
            </Touchable>
          </Stepper>
          <View className="w-11" />
        </View>
        <ScrollView
          key={isChoosingYear ? "years" : "months"}
          contentContainerClassName="w-full max-w-page grow self-center px-5 pb-6 pt-1"
        >
          {renderContent()}
        </ScrollView>
      </Screen>
    </FadeInView>
  );
}
