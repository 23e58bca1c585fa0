import { View } from "react-native";
import { useDates } from "../../contexts/DateContext";
import AppText from "../common/AppText";
import Button from "../common/Button";
import { openEditor } from "../common/navigation";

/** Shown under the month when the chosen day or, with a null `dateKey`, the month has no entry. */
export default function EmptyDay({ dateKey }) {
  const { formatFullDate, todayKey } = useDates();
  const canWrite = dateKey !== null && dateKey <= todayKey;
  return (
    <View className="items-center gap-2 px-2.5 py-3">
      {dateKey && (
        <AppText variant="handwriting" className="text-center">
          {formatFullDate(dateKey)}
        </AppText>
      )}
      {canWrite ? (
        <Button
          label={dateKey === todayKey ? "Write today's page" : "Write about this day"}
          variant="secondary"
          onPress={() => openEditor({ entryDate: dateKey })}
        />
      ) : (
        <AppText variant="secondary" face="italic" className="text-center">
          {dateKey ? "This day is still to come." : "No pages this month."}
        </AppText>
      )}
    </View>
  );
}
