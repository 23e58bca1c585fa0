import { SHADOWS } from "../../constants/themes";
import Icon from "../common/Icon";
import { openEditor } from "../common/navigation";
import Touchable from "../common/Touchable";

export default function NewEntryButton({ className }) {
  return (
    <Touchable
      aria-label="New entry"
      className={`h-14 w-14 items-center justify-center rounded-full bg-accent ${className}`}
      style={{ boxShadow: SHADOWS.button }}
      onPress={() => openEditor()}
    >
      <Icon name="plus" size={28} color="onAccent" />
    </Touchable>
  );
}
