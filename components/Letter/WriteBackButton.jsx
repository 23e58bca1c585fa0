import { useStoreValue } from "../../contexts/RuntimeContext";
import { useCanRequestLetters } from "../../contexts/useLetters";
import { findReadableLetter } from "../../features/letters/exchanges";
import AppText from "../common/AppText";
import Icon from "../common/Icon";
import { openEditor } from "../common/navigation";
import Touchable from "../common/Touchable";

/** Hidden where no reply can follow, and under a deleted page. */
export default function WriteBackButton({ letterId }) {
  const letter = useStoreValue((store) => findReadableLetter(store, letterId));
  if (!useCanRequestLetters() || !letter) return null;
  return (
    <Touchable
      className="min-h-11 shrink flex-row items-center gap-1.5 rounded-sheet bg-accentSoft px-5 py-2"
      onPress={() => openEditor({ continuesToday: true, answeredLetterId: letterId })}
    >
      <Icon name="feather" size={18} color="accent" />
      <AppText variant="strong" color="accent" className="shrink">
        Write back
      </AppText>
    </Touchable>
  );
}
