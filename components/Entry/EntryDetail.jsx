import { View } from "react-native";
import { useStoreValue } from "../../contexts/RuntimeContext";
import { hasContent } from "../../features/store/records";
import BackAction from "../common/BackAction";
import PaperScrollView from "../Paper/PaperScrollView";
import TrashActions from "../Trash/TrashActions";
import EntryActions from "./EntryActions";
import EntryPage from "./EntryPage";
import MissingEntry from "./MissingEntry";

/** Entry Detail. As a screen it takes `onClose`; as a tablet's second pane it has none. */
export default function EntryDetail({ entryId, onClose }) {
  const entry = useStoreValue((store) => store.getRecord("entries", entryId));
  const photos = useStoreValue((store) => store.getEntryPhotos(entryId));
  if (!hasContent(entry)) return <MissingEntry />;

  return (
    <View className="flex-1">
      <View className="h-14 w-full max-w-page flex-row items-center self-center px-3">
        {onClose && <BackAction onPress={onClose} />}
        <View className="flex-1" />
        {!entry.deleted && <EntryActions entry={entry} onDeleted={onClose} />}
      </View>
      <PaperScrollView tabIndex={0}>
        <View className="w-full max-w-page gap-4 self-center px-5 pb-8 pt-1">
          {entry.deleted && <TrashActions entry={entry} onPurged={onClose} />}
          <EntryPage entry={entry} photos={photos} />
        </View>
      </PaperScrollView>
    </View>
  );
}
