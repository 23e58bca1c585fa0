import { useState } from "react";
import { useDates } from "../../contexts/DateContext";
import DatePicker from "../Editor/DatePicker";
import SettingsRow from "../Settings/SettingsRow";

export default function DateRow({ icon, label, dateKey, onChange }) {
  const { formatDateWithYear } = useDates();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <SettingsRow
        icon={icon}
        label={label}
        detail={formatDateWithYear(dateKey)}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DatePicker dateKey={dateKey} onChange={onChange} onClose={() => setIsPickerOpen(false)} />
      )}
    </>
  );
}
