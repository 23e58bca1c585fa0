import { useState } from "react";
import { View } from "react-native";
import { useDates } from "../../contexts/DateContext";
import { shiftDateKey, shiftMonthKey, toMonthKey } from "../../utils/dates";
import MonthGrid from "../Calendar/MonthGrid";
import MonthHeader from "../Calendar/MonthHeader";
import MonthSwipeArea from "../Calendar/MonthSwipeArea";
import Button from "../common/Button";
import Popup from "../common/Popup";

export default function DatePicker({ dateKey, onChange, onClose }) {
  const { todayKey } = useDates();
  const [monthKey, setMonthKey] = useState(toMonthKey(dateKey));

  function selectDate(selectedKey) {
    onChange(selectedKey);
    onClose();
  }

  return (
    <Popup label="Choose a date" onClose={onClose}>
      <View className="gap-2 px-2 py-4">
        <MonthHeader
          monthKey={monthKey}
          onMonthChange={setMonthKey}
          onShowToday={() => setMonthKey(toMonthKey(todayKey))}
        />
        <MonthSwipeArea onStep={(step) => setMonthKey(shiftMonthKey(monthKey, step))}>
          <MonthGrid monthKey={monthKey} selectedDateKey={dateKey} onSelectDate={selectDate} />
        </MonthSwipeArea>
        <View className="flex-row flex-wrap items-center gap-2 px-2 pt-1">
          <Button
            label="Yesterday"
            variant="secondary"
            className="grow"
            onPress={() => selectDate(shiftDateKey(todayKey, -1))}
          />
          <Button
            label="Today"
            variant="secondary"
            className="grow"
            onPress={() => selectDate(todayKey)}
          />
        </View>
        <Button label="Keep the date" variant="text" onPress={onClose} />
      </View>
    </Popup>
  );
}
