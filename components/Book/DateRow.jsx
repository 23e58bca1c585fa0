import { useState } from "react";
import { useDates } from "../../contexts/DateContext";
import SettingsRow from "../common/SettingsRow";
import DatePicker from "../Editor/DatePicker";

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
