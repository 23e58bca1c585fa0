import { useDates } from "../../contexts/DateContext";
import { describeRange } from "../../features/book/dateRange";
import { MAX_VOLUME_ENTRY_COUNT } from "../../features/book/volumes";
import AppText from "../common/AppText";
import Button from "../common/Button";
import SettingsRow from "../common/SettingsRow";
import SettingsSection from "../common/SettingsSection";
import { usePdfSharing } from "./usePdfSharing";

const CAPACITY_NOTE = `An A5 PDF to print or keep. One book holds up to ${MAX_VOLUME_ENTRY_COUNT} pages of your diary or about 60 large photos; more comes in\u00A0volumes.`;

/** One button for a book that fits one volume, and otherwise a row for each volume. */
export default function VolumeActions({ volumes }) {
  const dateFormatter = useDates();
  const { shareVolume, dialog } = usePdfSharing();

  function renderVolumeRow(volume) {
    return (
      <SettingsRow
        key={volume.number}
        icon="book-outline"
        label={`Volume ${volume.number}`}
        detail={describeRange(volume.range, dateFormatter).label}
        onPress={() => shareVolume(volume)}
      />
    );
  }

  return (
    <>
      {volumes.length > 1 ? (
        <SettingsSection title={`In ${volumes.length} volumes`}>
          {volumes.map(renderVolumeRow)}
        </SettingsSection>
      ) : (
        <Button
          label="Make the book"
          disabled={volumes.length === 0}
          onPress={() => shareVolume(volumes[0])}
        />
      )}
      <AppText variant="secondary" className="px-2 pb-2">
        {CAPACITY_NOTE}
      </AppText>
      {dialog}
    </>
  );
}
