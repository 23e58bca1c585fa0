import { useState } from "react";
import { useDates } from "../../contexts/DateContext";
import { shiftMonthKey } from "../../utils/dates";
import AppText from "../common/AppText";
import Touchable from "../common/Touchable";
import MonthChooser from "./MonthChooser";
import Stepper from "./Stepper";

const ACCESSIBILITY_ACTIONS = [{ name: "chooseMonth", label: "Choose a year and month" }];

export default function MonthHeader({ monthKey, onMonthChange, onShowToday }) {
  const { formatMonthAndYear } = useDates();
  const [isChooserOpen, setIsChooserOpen] = useState(false);
  const openChooser = () => setIsChooserOpen(true);

  return (
    <Stepper unitLabel="month" onStep={(step) => onMonthChange(shiftMonthKey(monthKey, step))}>
      <Touchable
        accessibilityHint="Goes to today. Hold to choose a year and month."
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        className="min-h-11 justify-center"
        onAccessibilityAction={openChooser}
        onLongPress={openChooser}
        onPress={onShowToday}
      >
        <AppText variant="title" className="text-center" maxFontSizeMultiplier={1.4}>
          {formatMonthAndYear(monthKey)}
        </AppText>
      </Touchable>
      {isChooserOpen && (
        <MonthChooser
          monthKey={monthKey}
          onChoose={onMonthChange}
          onClose={() => setIsChooserOpen(false)}
        />
      )}
    </Stepper>
  );
}
