import { View } from "react-native";
import { useDates } from "../../contexts/DateContext";
import { getDraftTitle } from "../../features/editor/draft";
import { formatCount } from "../../utils/text";
import AppText from "../common/AppText";
import Button from "../common/Button";
import Icon from "../common/Icon";
import { openEditor } from "../common/navigation";
import Popup from "../common/Popup";
import Touchable from "../common/Touchable";

function describeDraft({ isNew, fields }, dates) {
  const parts = [
    dates.formatShortDate(fields.entryDate),
    fields.photos.length > 0 && formatCount(fields.photos.length, "photo"),
    !isNew && "changes to a saved page"
  ];
  return parts.filter(Boolean).join(" · ");
}

export default function DraftChooser({ drafts, onClose }) {
  const dates = useDates();

  function chooseDraft({ entryId }) {
    onClose();
    openEditor({ entryId });
  }

  return (
    <Popup label="Unfinished pages" onClose={onClose}>
      <View className="px-6 pb-5 pt-7">
        <AppText role="heading" variant="title" className="pb-3 text-center">
          Unfinished pages
        </AppText>
        {drafts.map((draft) => (
          <Touchable
            key={draft.entryId}
            className="flex-row items-center gap-2 border-t border-line py-3"
            onPress={() => chooseDraft(draft)}
          >
            <View className="flex-1">
              <AppText isDiaryText variant="strong" numberOfLines={2}>
                {getDraftTitle(draft, dates)}
              </AppText>
              <AppText variant="secondary">{describeDraft(draft, dates)}</AppText>
            </View>
            <Icon name="chevron-right" size={22} />
          </Touchable>
        ))}
        <Button label="Close" variant="secondary" className="mt-2" onPress={onClose} />
      </View>
    </Popup>
  );
}
