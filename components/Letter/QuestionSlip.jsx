import { View } from "react-native";
import { useStoreValue } from "../../contexts/RuntimeContext";
import { findReadableLetter } from "../../features/letters/exchanges";
import { getClosingQuestion } from "../../features/letters/letterText";
import { getPenPalStamp } from "../../features/letters/penPals";
import AppText from "../common/AppText";
import IconAction from "../common/IconAction";
import Stamp from "../common/Stamp";

/** The question of the letter that a page answers. */
export default function QuestionSlip({ letterId, onDismiss }) {
  const letter = useStoreValue((store) => findReadableLetter(store, letterId));
  const question = letter && getClosingQuestion(letter.body);
  if (!question) return null;
  return (
    <View className="mb-3 flex-row items-center gap-2.5 rounded-lg bg-well py-1.5 pl-3">
      <Stamp {...getPenPalStamp(letter.penPalId)} width={26} rotation={-5} />
      <AppText isDiaryText variant="secondary" face="italic" color="ink" className="flex-1 py-1">
        {question}
      </AppText>
      <IconAction
        icon="close"
        size={18}
        label="Put the question away"
        className="-ml-2.5"
        onPress={onDismiss}
      />
    </View>
  );
}
