import AppText from "../common/AppText";
import Icon from "../common/Icon";
import { openEditor } from "../common/navigation";
import Touchable from "../common/Touchable";
import RowDate from "../Entry/RowDate";

export default function AddToTodayLink() {
  return (
    <Touchable
      className="-mt-2 min-h-11 max-w-full flex-row items-center gap-1.5 self-start pl-3.5 pr-2.5"
      onPress={() => openEditor({ continuesToday: true })}
    >
      <RowDate />
      <Icon name="pencil-outline" size={16} color="accent" />
      <AppText variant="secondary" face="semibold" color="accent" className="shrink">
        Add to today's page
      </AppText>
    </Touchable>
  );
}
