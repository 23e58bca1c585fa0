import { View } from "react-native";
import { useDates } from "../../contexts/DateContext";
import { getPenPalStamp } from "../../features/letters/penPals";
import { toDateKey } from "../../utils/dates";
import AppText from "../common/AppText";
import Paragraphs from "../common/Paragraphs";
import Stamp from "../common/Stamp";
import Sheet from "../Paper/Sheet";
import AirmailEdge from "./AirmailEdge";

const BODY_STYLE = { lineHeight: 27 };

function getPartOfDay(date) {
  if (date.getHours() < 12) return "morning";
  return date.getHours() < 18 ? "afternoon" : "evening";
}

export default function LetterSheet({ letter }) {
  const { formatShortDate } = useDates();
  const deliveredAt = new Date(letter.deliveredAt);
  return (
    <Sheet texture="laid">
      <AirmailEdge />
      <View className="px-[22px] pb-4 pt-3.5">
        <View className="mb-2.5 flex-row items-center gap-3">
          <View className="flex-1">
            <AppText role="heading" variant="strong">
              A letter from {letter.penPalName}
            </AppText>
            <AppText variant="smallHandwriting" className="-ml-0.5">
              {formatShortDate(toDateKey(deliveredAt))}, in the {getPartOfDay(deliveredAt)}
            </AppText>
          </View>
          <Stamp {...getPenPalStamp(letter.penPalId)} width={42} rotation={5} />
        </View>
        <Paragraphs text={letter.body} style={BODY_STYLE} />
        <AppText variant="signature" className="mt-2 text-right">
          {letter.penPalName}
        </AppText>
      </View>
    </Sheet>
  );
}
