import { useLocalSearchParams } from "expo-router";
import Screen from "../../../components/common/Screen";
import EntryReader from "../../../components/Detail/EntryReader";

export default function EntryScreen() {
  const { entryId, letterRequestId, query, moodList, anniversary } = useLocalSearchParams();
  return (
    <Screen>
      <EntryReader
        // Each request starts over on its entry, also after the reader has turned the page.
        key={`${entryId}:${letterRequestId}`}
        initialEntryId={entryId}
        startsAtLetter={letterRequestId !== undefined}
        query={query}
        moodList={moodList}
        anniversary={anniversary}
      />
    </Screen>
  );
}
