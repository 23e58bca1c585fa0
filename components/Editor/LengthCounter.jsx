import { useEditorState } from "../../contexts/EditorContext";
import { countCharacters, formatNumber } from "../../utils/text";
import AppText from "../common/AppText";

const VISIBLE_FROM_FRACTION = 0.9;

/** The length of a draft field, shown only near and above `maxLength`. */
export default function LengthCounter({ fieldName, maxLength, className }) {
  const threshold = maxLength * VISIBLE_FROM_FRACTION;
  const count = useEditorState(({ draft }) => {
    const text = draft.fields[fieldName];
    return text.length < threshold ? 0 : countCharacters(text);
  });
  if (count < threshold) return null;
  return (
    <AppText
      variant="label"
      color={count > maxLength ? "danger" : "inkSoft"}
      className={`text-right ${className}`}
    >
      {`${formatNumber(count)} / ${formatNumber(maxLength)}`}
    </AppText>
  );
}
