import { useMemo } from "react";
import { splitIntoBlocks } from "../../utils/text";
import MarkedText from "./MarkedText";

const DIRECTION_STYLES = {
  ltr: { writingDirection: "ltr", textAlign: "left" },
  rtl: { writingDirection: "rtl", textAlign: "right" }
};
// iOS draws each Text into one bitmap, and shows nothing when that is too tall.
const MAX_BLOCK_LINE_COUNT = 80;
const ZERO_WIDTH_SPACE = "\u200B";

/** A Text gives an empty last line no height, which would drop a blank line between two blocks. */
function keepLastLine(text) {
  return text === "" || text.endsWith("\n") ? text + ZERO_WIDTH_SPACE : text;
}

/** Selectable diary text in which each paragraph follows its own writing direction. */
export default function Paragraphs({ text, style, ...props }) {
  const blocks = useMemo(() => splitIntoBlocks(text, MAX_BLOCK_LINE_COUNT), [text]);
  return blocks.map((block, index) => (
    <MarkedText
      key={index}
      text={keepLastLine(block.text)}
      isDiaryText
      selectable
      // Android's Text and TextInput break lines differently unless both are told how.
      textBreakStrategy="simple"
      style={[style, DIRECTION_STYLES[block.direction]]}
      {...props}
    />
  ));
}
