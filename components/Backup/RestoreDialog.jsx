import { View } from "react-native";
import { useDates } from "../../contexts/DateContext";
import { isDelivered } from "../../features/letters/letterState";
import { isLiveRecord } from "../../features/store/records";
import { formatCount } from "../../utils/text";
import AppText from "../common/AppText";
import Button from "../common/Button";
import Popup from "../common/Popup";
import StampedText from "../common/StampedText";
import LostFilesNote from "./LostFilesNote";

const CHOICES = [
  {
    mode: "merge",
    label: "Merge",
    variant: "primary",
    explanation:
      "Adds the backup to your diary. Where both have a page, the newer one stays, and what you have deleted since stays deleted."
  },
  {
    mode: "replace",
    label: "Replace all",
    variant: "secondary",
    explanation:
      "Your diary and pals become the backup's, on synced devices too. Pages it removes or changes go to Recently deleted."
  }
];

function describeContents({ entries, photos, letters }) {
  return [
    formatCount(entries.filter(isLiveRecord).length, "page"),
    formatCount(photos.filter(isLiveRecord).length, "photo"),
    formatCount(letters.filter(isDelivered).length, "letter")
  ].join(", ");
}

export default function RestoreDialog({ backup, onChoose, onClose }) {
  const { formatDateWithYear, toDateKey } = useDates();
  return (
    <Popup label="Replace all or merge" onClose={onClose}>
      <View className="gap-4 px-6 pb-3 pt-7">
        <AppText role="heading" variant="title" className="text-center">
          Replace all or merge
        </AppText>
        <View className="flex-row items-center gap-3 rounded-photo bg-page px-4 py-3">
          <StampedText
            stamp={{ icon: "archive", tint: "apricot" }}
            title={`Backup of ${formatDateWithYear(toDateKey(backup.createdAt))}`}
            message={describeContents(backup.recordSet)}
          />
        </View>
        {backup.lostFiles.length > 0 && <LostFilesNote backup={backup} />}
        {CHOICES.map(({ mode, explanation, ...button }) => (
          <View key={mode} className="gap-1.5">
            <Button {...button} onPress={() => onChoose(mode)} />
            <AppText variant="secondary" className="text-center">
              {explanation}
            </AppText>
          </View>
        ))}
        <Button label="Cancel" variant="text" onPress={onClose} />
      </View>
    </Popup>
  );
}
