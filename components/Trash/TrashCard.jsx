import { View } from "react-native";
import { useDates } from "../../contexts/DateContext";
import { toMonthKey } from "../../utils/dates";
import AppText from "../common/AppText";
import Card from "../common/Card";
import { openEntry } from "../common/navigation";
import EntryRow from "../Entry/EntryRow";
import TrashActions from "./TrashActions";

export default function TrashCard({ entry }) {
  const { formatMonthAndYear } = useDates();
  return (
    <Card className="mb-3 px-2 pb-1 pt-3">
      <AppText variant="label" className="-mb-1 px-2.5">
        {formatMonthAndYear(toMonthKey(entry.entryDate))}
      </AppText>
      <EntryRow entry={entry} showsDate onOpen={openEntry} />
      <View className="mx-2.5 mb-1 h-px bg-line" />
      {/* The key resets an open confirmation when the list recycles this card. */}
      <TrashActions key={entry.id} entry={entry} />
    </Card>
  );
}
