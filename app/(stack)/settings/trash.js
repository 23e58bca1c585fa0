import { useState } from "react";
import IconAction from "../../../components/common/IconAction";
import ListScreen from "../../../components/common/ListScreen";
import PurgeDialog from "../../../components/Trash/PurgeDialog";
import RestoreAllButton from "../../../components/Trash/RestoreAllButton";
import TrashCard from "../../../components/Trash/TrashCard";
import { TRASH_RETENTION_DAYS } from "../../../constants/limits";
import { useTrashedEntries } from "../../../contexts/useTrashedEntries";

const EXPLANATION = `Deleted pages wait here for ${TRASH_RETENTION_DAYS} days.`;
const EMPTY_STATE = {
  icon: "trash-can-outline",
  tint: "stone",
  title: "Nothing is waiting here.",
  message: EXPLANATION
};

export default function TrashScreen() {
  const entries = useTrashedEntries();
  const [entriesToPurge, setEntriesToPurge] = useState(null);

  const purgeAllAction = entries.length > 1 && (
    <IconAction
      icon="delete-sweep-outline"
      label="Delete all for good"
      onPress={() => setEntriesToPurge(entries)}
    />
  );

  return (
    <>
      <ListScreen
        title="Recently deleted"
        action={purgeAllAction}
        caption={EXPLANATION}
        records={entries}
        renderRecord={(entry) => <TrashCard entry={entry} />}
        emptyState={EMPTY_STATE}
      >
        {entries.length > 1 && <RestoreAllButton entries={entries} />}
      </ListScreen>
      {entriesToPurge && (
        <PurgeDialog entries={entriesToPurge} onClose={() => setEntriesToPurge(null)} />
      )}
    </>
  );
}
