import { useState } from "react";
import { View } from "react-native";
import { useDates } from "../../contexts/DateContext";
import { shiftDateKey, toMonthKey } from "../../utils/dates";
import MonthGrid from "../Calendar/MonthGrid";
import MonthHeader from "../Calendar/MonthHeader";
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
          maxDateKey={todayKey}
          onMonthChange={setMonthKey}
          onShowToday={() => setMonthKey(toMonthKey(todayKey))}
        />
        <MonthGrid
          monthKey={monthKey}
          maxDateKey={todayKey}
          selectedDateKey={dateKey}
          onSelectDate={selectDate}
          onMonthChange={setMonthKey}
        />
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
