import { useState } from "react";
import { View } from "react-native";
import { FIXED_CELL_FONT_SCALE } from "../../constants/layout";
import { useDates } from "../../contexts/DateContext";
import { useDraftField, useEditorSession, useEditorState } from "../../contexts/EditorContext";
import AppText from "../common/AppText";
import ErrorText from "../common/ErrorText";
import Icon from "../common/Icon";
import IconAction from "../common/IconAction";
import { goBack } from "../common/navigation";
import Touchable from "../common/Touchable";
import DatePicker from "./DatePicker";
import SaveButton from "./SaveButton";
import { useEditorExit } from "./useEditorExit";

export default function EditorHeader() {
  const dates = useDates();
  const session = useEditorSession();
  const { saveAndExit, dialog } = useEditorExit();
  const entryDate = useDraftField("entryDate");
  const errorMessage = useEditorState((state) => state.errorMessage);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const dateLabel = dates.isInCurrentYear(entryDate)
    ? dates.formatDateWithWeekday(entryDate)
    : dates.formatDateWithYear(entryDate);

  return (
    <View>
      <View className="min-h-[60px] flex-row items-center py-1 pl-3 pr-5">
        {/* As wide as Save when the date leaves room, which centers the date. */}
        <View className="w-11 max-w-[76px] grow-[100]">
          <IconAction icon="close" label="Close" onPress={goBack} />
        </View>
        <Touchable
          aria-label={`Date: ${dates.formatFullDate(entryDate)}`}
          className="min-h-11 shrink grow flex-row items-center justify-center"
          onPress={() => setIsPickerOpen(true)}
        >
          <AppText
            variant="handwriting"
            color="ink"
            className="shrink text-center"
            maxFontSizeMultiplier={FIXED_CELL_FONT_SCALE}
          >
            {dateLabel}
          </AppText>
          <Icon name="chevron-down" size={18} color="ink" />
        </Touchable>
        <SaveButton onPress={saveAndExit} />
      </View>
      {session.isRecovered && !errorMessage && (
        <AppText
          variant="label"
          face="italic"
          className="-mt-2 pb-1.5 text-center"
          maxFontSizeMultiplier={FIXED_CELL_FONT_SCALE}
        >
          Your unfinished page is back
        </AppText>
      )}
      <ErrorText message={errorMessage} className="justify-center px-6 pb-2" />
      {isPickerOpen && (
        <DatePicker
          dateKey={entryDate}
          onChange={session.setEntryDate}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
      {dialog}
    </View>
  );
}
