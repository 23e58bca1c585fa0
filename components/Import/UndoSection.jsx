import { useState } from "react";
import { useDates } from "../../contexts/DateContext";
import { useStoreValue } from "../../contexts/RuntimeContext";
import { getLastImport, getUndoDeadline } from "../../features/import/undoImport";
import { formatCount } from "../../utils/text";
import Dialog from "../common/Dialog";
import SettingsRow from "../common/SettingsRow";
import SettingsSection from "../common/SettingsSection";
import { SOURCES } from "./sources";

export default function UndoSection({ onUndo }) {
  const { todayKey, toDateKey, formatShortDate } = useDates();
  const lastImport = useStoreValue(getLastImport);
  const [isConfirming, setIsConfirming] = useState(false);
  const deadlineKey = lastImport && toDateKey(getUndoDeadline(lastImport));
  if (!lastImport || deadlineKey < todayKey) return null;

  const pages = formatCount(lastImport.pageCount, "page");
  return (
    <>
      <SettingsSection
        footnote={`${SOURCES[lastImport.format].name}, ${pages}. You can undo it until ${formatShortDate(deadlineKey)}.`}
      >
        <SettingsRow
          icon="undo-variant"
          label="Undo the last import"
          onPress={() => setIsConfirming(true)}
        />
      </SettingsSection>
      {isConfirming && (
        <Dialog
          title="Undo the import?"
          message={`This removes the ${pages} it brought, on synced devices too. Any that you have changed since go to Recently deleted.`}
          confirmLabel="Undo"
          isDestructive
          onConfirm={onUndo}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
