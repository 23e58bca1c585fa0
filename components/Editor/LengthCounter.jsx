import { useEffect, useState } from "react";
import { useEditorSession } from "../../contexts/EditorContext";
import { countCharacters, formatNumber } from "../../utils/text";
import AppText from "../common/AppText";

const VISIBLE_FROM_FRACTION = 0.9;
const RECOUNT_DELAY_MS = 300;

/** Counts at a pause in the typing, so that a keystroke neither counts nor renders the counter. */
function useCharacterCount(fieldName) {
  const { getFields, subscribe } = useEditorSession();
  const [count, setCount] = useState(() => countCharacters(getFields()[fieldName]));

  useEffect(() => {
    let timerId;
    const unsubscribe = subscribe(() => {
      clearTimeout(timerId);
      timerId = setTimeout(
        () => setCount(countCharacters(getFields()[fieldName])),
        RECOUNT_DELAY_MS
      );
    });
    return () => {
      clearTimeout(timerId);
      unsubscribe();
    };
  }, [getFields, subscribe, fieldName]);

  return count;
}

/** The length of a draft field, shown only near and above `maxLength`. */
export default function LengthCounter({ fieldName, maxLength, className }) {
  const count = useCharacterCount(fieldName);
  if (count < maxLength * VISIBLE_FROM_FRACTION) return null;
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
