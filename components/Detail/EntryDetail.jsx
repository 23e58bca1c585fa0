import { useRef } from "react";
import { View } from "react-native";
import { useStoreValue } from "../../contexts/RuntimeContext";
import { hasContent } from "../../features/store/records";
import BackAction from "../common/BackAction";
import EntryLetter from "../Letter/EntryLetter";
import PaperScrollView from "../Paper/PaperScrollView";
import TrashActions from "../Trash/TrashActions";
import EntryActions from "./EntryActions";
import EntryPage from "../Entry/EntryPage";
import MissingEntry from "../Entry/MissingEntry";

// Leaves the end of the entry in view above its letter.
const LETTER_TOP_MARGIN = 120;

/** Entry Detail. As a screen it takes `onClose`; as a tablet's second pane it has none. */
export default function EntryDetail({ entryId, startsAtLetter = false, onClose }) {
  const entry = useStoreValue((store) => store.getRecord("entries", entryId));
  const photos = useStoreValue((store) => store.getEntryPhotos(entryId));
  const scrollViewRef = useRef(null);
  if (!hasContent(entry)) return <MissingEntry />;

  function scrollToLetter(event) {
    scrollViewRef.current.scrollTo({ y: event.nativeEvent.layout.y - LETTER_TOP_MARGIN });
  }

  return (
    <View className="flex-1">
      <View className="h-14 w-full max-w-page flex-row items-center self-center px-3">
        {onClose && <BackAction onPress={onClose} />}
        <View className="flex-1" />
        {!entry.deleted && <EntryActions entry={entry} onDeleted={onClose} />}
      </View>
      <PaperScrollView ref={scrollViewRef} tabIndex={0}>
        <View className="w-full max-w-page gap-4 self-center px-5 pb-8 pt-1">
          {entry.deleted && <TrashActions entry={entry} onPurged={onClose} />}
          <EntryPage entry={entry} photos={photos} />
          <View onLayout={startsAtLetter ? scrollToLetter : undefined}>
            <EntryLetter entryId={entryId} />
          </View>
        </View>
      </PaperScrollView>
    </View>
  );
}
