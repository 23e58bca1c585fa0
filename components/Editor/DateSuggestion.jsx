import { useDates } from "../../contexts/DateContext";
import { useEditorSession, useEditorState } from "../../contexts/EditorContext";
import AppText from "../common/AppText";
import Icon from "../common/Icon";
import Touchable from "../common/Touchable";

/** "Still Saturday?", which dates a page that is begun after midnight to the day before. */
export default function DateSuggestion() {
  const { formatLongWeekday } = useDates();
  const session = useEditorSession();
  const suggestedDate = useEditorState((state) => state.suggestedDate);
  if (!suggestedDate) return null;
  return (
    <Touchable
      accessibilityHint="Dates this page yesterday."
      className="-ml-1 -mt-1 mb-3 min-h-11 flex-row items-center gap-2 self-start rounded-full bg-accentSoft pl-3.5 pr-4"
      onPress={() => session.setEntryDate(suggestedDate)}
    >
      <Icon name="weather-night" size={18} color="accent" />
      <AppText variant="secondary" face="semibold" color="accent" className="shrink">
        {`Still ${formatLongWeekday(suggestedDate)}?`}
      </AppText>
    </Touchable>
  );
}
