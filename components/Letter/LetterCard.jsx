import { View } from "react-native";
import { useDates } from "../../contexts/DateContext";
import { getOpeningWords } from "../../features/diary/entrySummary";
import { toDateKey } from "../../utils/dates";
import AppText from "../common/AppText";
import Card from "../common/Card";
import { openLetter } from "../common/navigation";
import Touchable from "../common/Touchable";
import AirmailEdge from "./AirmailEdge";
import { useReplySubject } from "./useReplySubject";

export default function LetterCard({ letter }) {
  const { formatFullDate } = useDates();
  return (
    <Touchable className="mb-3" onPress={() => openLetter(letter.id)}>
      <Card className="overflow-hidden">
        <AirmailEdge />
        <View className="gap-0.5 px-5 pb-4 pt-3">
          <AppText variant="handwriting">{formatFullDate(toDateKey(letter.deliveredAt))}</AppText>
          <AppText variant="strong">{useReplySubject(letter)}</AppText>
          <AppText variant="secondary" numberOfLines={2}>
            {getOpeningWords(letter.body)}
          </AppText>
        </View>
      </Card>
    </Touchable>
  );
}
