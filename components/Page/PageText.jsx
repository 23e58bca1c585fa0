import { useLineMetrics } from "../../contexts/useLineMetrics";
import Paragraphs from "../common/Paragraphs";

/** An entry's text, on the ruling of a PageLayout. */
export default function PageText({ text }) {
  const { fontSize, lineHeight, textShift } = useLineMetrics();
  return (
    <Paragraphs
      text={text}
      allowFontScaling={false}
      style={{ fontSize, lineHeight, top: textShift }}
    />
  );
}
