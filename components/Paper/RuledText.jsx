import { useLineMetrics } from "../../contexts/useLineMetrics";
import Paragraphs from "../common/Paragraphs";
import RuledArea from "./RuledArea";

export default function RuledText({ text }) {
  const { fontSize, lineHeight, textShift } = useLineMetrics();
  return (
    <RuledArea>
      <Paragraphs
        text={text}
        allowFontScaling={false}
        style={{ fontSize, lineHeight, top: textShift }}
      />
    </RuledArea>
  );
}
