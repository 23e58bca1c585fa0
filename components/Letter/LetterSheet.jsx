import { View } from "react-native";
import { useDates } from "../../contexts/DateContext";
import { useSetting } from "../../contexts/RuntimeContext";
import { getPenPalStamp } from "../../features/letters/penPals";
import { toLocalTime } from "../../utils/localTime";
import AppText from "../common/AppText";
import Paragraphs from "../common/Paragraphs";
import Stamp from "../common/Stamp";
import Sheet from "../Paper/Sheet";
import AirmailEdge from "./AirmailEdge";
import WriteBackButton from "./WriteBackButton";

const BODY_LINE_HEIGHT = 27;

function getPartOfDay(localTime) {
  if (localTime < "12:00") return "morning";
  return localTime < "18:00" ? "afternoon" : "evening";
}

export default function LetterSheet({ letter }) {
  const { formatShortDate, timeZone, toDateKey } = useDates();
  const textScale = useSetting("textScale");
  const partOfDay = getPartOfDay(toLocalTime(letter.deliveredAt, timeZone));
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
              {formatShortDate(toDateKey(letter.deliveredAt))}, in the {partOfDay}
            </AppText>
          </View>
          <Stamp {...getPenPalStamp(letter.penPalId)} width={42} rotation={5} />
        </View>
        <Paragraphs
          text={letter.body}
          scale={textScale}
          style={{ lineHeight: BODY_LINE_HEIGHT * textScale }}
        />
        {/* Reversed, so that the signature stays first when the row wraps. */}
        <View className="mt-3 flex-row-reverse flex-wrap items-center justify-between gap-x-3">
          <AppText variant="signature" className="shrink text-right">
            {letter.penPalName}
          </AppText>
          <WriteBackButton letterId={letter.id} />
        </View>
      </View>
    </Sheet>
  );
}
