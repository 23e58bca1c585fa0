import { useDraftField, useEditorSession, useEditorState } from "../../contexts/EditorContext";
import { useCanRequestLetters, useLetter, useWritingPenPal } from "../../contexts/useLetters";
import { isDelivered } from "../../features/letters/letterState";
import { getPenPalStamp } from "../../features/letters/penPals";
import Card from "../common/Card";
import StampedText from "../common/StampedText";
import SwitchRow from "../common/SwitchRow";
import { useArrivalText } from "../Letter/useArrivalText";

const LABEL = "Receive a reply";

export default function ReplySwitch() {
  const session = useEditorSession();
  const wantsReply = useDraftField("wantsReply");
  const letter = useLetter(useEditorState((state) => state.draft.entryId));
  const penPal = useWritingPenPal(letter);
  const arrivalText = useArrivalText(letter);
  if (!useCanRequestLetters() || isDelivered(letter)) return null;

  return (
    <Card className="mx-5 mt-1">
      <SwitchRow
        label={LABEL}
        value={wantsReply}
        className="px-4 py-2.5"
        onChange={(value) => session.updateFields({ wantsReply: value })}
      >
        <StampedText
          stamp={getPenPalStamp(penPal.id)}
          title={LABEL}
          message={wantsReply ? arrivalText : "This page is just for you"}
        />
      </SwitchRow>
    </Card>
  );
}
