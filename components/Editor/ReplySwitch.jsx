import { useState } from "react";
import { View } from "react-native";
import { useDraftField, useEditorSession, useEditorState } from "../../contexts/EditorContext";
import { useLetter, useOffersReply, useWritingPenPal } from "../../contexts/useLetters";
import { getPenPalStamp } from "../../features/letters/penPals";
import AppText from "../common/AppText";
import Card from "../common/Card";
import Stamp from "../common/Stamp";
import SwitchRow from "../common/SwitchRow";
import Touchable from "../common/Touchable";
import { useDueTimeText } from "../Letter/useDueTimeText";
import PenPalPopup from "../PenPal/PenPalPopup";

const LABEL = "Receive a reply";

export default function ReplySwitch() {
  const session = useEditorSession();
  const wantsReply = useDraftField("wantsReply");
  const letter = useLetter(useEditorState((state) => state.draft.entryId));
  const penPal = useWritingPenPal(letter);
  const arrival = useDueTimeText(letter, useDraftField("entryDate"));
  const [isChoosing, setIsChoosing] = useState(false);
  if (!useOffersReply(letter)) return null;

  const arrivalText = arrival ? `${arrival.day} ${arrival.time}` : "soon";
  return (
    <Card className="flex-row">
      <Touchable
        aria-label={`Choose a pen pal, now ${penPal.name}`}
        className="w-12 items-center justify-center pl-1"
        onPress={() => setIsChoosing(true)}
      >
        <Stamp {...getPenPalStamp(penPal.id)} width={28} />
      </Touchable>
      <SwitchRow
        label={LABEL}
        value={wantsReply}
        className="min-h-14 flex-1 py-1.5 pr-3"
        onChange={(value) => session.updateFields({ wantsReply: value })}
      >
        <View className="-mr-2 flex-1">
          <AppText variant="secondary" face="semibold" color="ink">
            {LABEL}
          </AppText>
          <AppText variant="label">
            {wantsReply ? `${penPal.name}, ${arrivalText}` : "Just for you"}
          </AppText>
        </View>
      </SwitchRow>
      {isChoosing && <PenPalPopup letter={letter} onClose={() => setIsChoosing(false)} />}
    </Card>
  );
}
