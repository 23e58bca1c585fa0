import { useMemo } from "react";
import { splitByTextDirection } from "../../utils/text";
import AppText from "./AppText";

const DIRECTION_STYLES = {
  ltr: { writingDirection: "ltr", textAlign: "left" },
  rtl: { writingDirection: "rtl", textAlign: "right" }
};

/** Selectable plain text in which each paragraph follows its own writing direction. */
export default function Paragraphs({ text, style, ...props }) {
  const blocks = useMemo(() => splitByTextDirection(text), [text]);
  return blocks.map((block, index) => (
    <AppText key={index} selectable style={[style, DIRECTION_STYLES[block.direction]]} {...props}>
      {block.text}
    </AppText>
  ));
}
