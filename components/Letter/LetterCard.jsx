import { View } from "react-native";
import { useDates } from "../../contexts/DateContext";
import { getOpeningWords } from "../../features/diary/entrySummary";
import { getPenPalStamp } from "../../features/letters/penPals";
import AppText from "../common/AppText";
import Card from "../common/Card";
import Icon from "../common/Icon";
import { openLetter } from "../common/navigation";
import Stamp from "../common/Stamp";
import Touchable from "../common/Touchable";
import AirmailEdge from "./AirmailEdge";
import { useReplySubject } from "./useReplySubject";

/** A letter in a list. An unread one shows none of its words. */
export default function LetterCard({ letter }) {
  const { formatShortDate, toDateKey } = useDates();
  const subject = useReplySubject(letter);
  return (
    <Touchable className="mb-3" onPress={() => openLetter(letter.id)}>
      <Card className="overflow-hidden">
        <AirmailEdge />
        <View className="gap-1 px-5 pb-4 pt-3">
          <View className="flex-row items-center gap-3">
            <View className="flex-1">
              <AppText variant="handwriting">
                {letter.penPalName}, {formatShortDate(toDateKey(letter.deliveredAt))}
              </AppText>
              <AppText variant="strong" numberOfLines={3}>
                {subject}
              </AppText>
            </View>
            <Stamp {...getPenPalStamp(letter.penPalId)} width={34} rotation={5} />
          </View>
          {letter.readAt ? (
            <AppText isDiaryText variant="secondary" numberOfLines={2}>
              {getOpeningWords(letter.body)}
            </AppText>
          ) : (
            <View className="flex-row items-center gap-1.5">
              <Icon name="email" size={16} color="accent" />
              <AppText variant="secondary" face="semibold" color="accent" className="shrink">
                Not opened yet
              </AppText>
            </View>
          )}
        </View>
      </Card>
    </Touchable>
  );
}
