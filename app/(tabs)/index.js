import { View } from "react-native";
import BackupReminder from "../../components/Backup/BackupReminder";
import EntryList from "../../components/Entry/EntryList";
import CorruptRowNotice from "../../components/Home/CorruptRowNotice";
import DraftNotice from "../../components/Home/DraftNotice";
import EmptyDiary from "../../components/Home/EmptyDiary";
import SplitTabScreen from "../../components/Home/SplitTabScreen";
import TabScreen from "../../components/Home/TabScreen";
import { useEntrySelection } from "../../components/Home/useEntrySelection";
import UnreadLetterNotice from "../../components/Letter/UnreadLetterNotice";
import ConflictNotice from "../../components/Sync/ConflictNotice";
import { useTimeline } from "../../contexts/RuntimeContext";

export default function IndexScreen() {
  const entries = useTimeline();
  const selection = useEntrySelection(entries);
  const notices = (
    <>
      <CorruptRowNotice />
      <ConflictNotice />
      <DraftNotice />
      <UnreadLetterNotice />
      <BackupReminder />
    </>
  );

  if (entries.length === 0) {
    return (
      <TabScreen>
        <View className="w-full max-w-page self-center px-5">{notices}</View>
        <EmptyDiary />
      </TabScreen>
    );
  }
  return (
    <SplitTabScreen selection={selection}>
      <EntryList entries={entries} selection={selection} header={notices} />
    </SplitTabScreen>
  );
}
