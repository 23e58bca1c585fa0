import { useEffect, useRef, useState } from "react";
import { Keyboard, View } from "react-native";
import EntryList from "../../components/Entry/EntryList";
import SplitTabScreen from "../../components/Home/SplitTabScreen";
import { useEntrySelection } from "../../components/Home/useEntrySelection";
import MoodChips from "../../components/Search/MoodChips";
import SearchField from "../../components/Search/SearchField";
import SearchStatus from "../../components/Search/SearchStatus";
import { useSearchResults } from "../../contexts/useSearchResults";

const NO_ENTRIES = [];

export default function SearchScreen() {
  const [query, setQuery] = useState("");
  const [moods, setMoods] = useState([]);
  const { results, hasCriteria } = useSearchResults(query, moods);
  const entries = results?.entries ?? NO_ENTRIES;
  const selection = useEntrySelection(entries);
  const listRef = useRef(null);

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [query, moods]);

  return (
    <SplitTabScreen selection={selection} emptyPaneText="The page you find opens here.">
      <View className="px-5 pb-2 pt-1">
        <SearchField query={query} onChange={setQuery} />
      </View>
      <EntryList
        ref={listRef}
        entries={entries}
        selection={selection}
        searchTerms={results?.terms}
        onScrollBeginDrag={() => Keyboard.dismiss()}
        header={
          <>
            <MoodChips selectedMoods={moods} onChange={setMoods} />
            <SearchStatus hasCriteria={hasCriteria} results={results} />
          </>
        }
      />
    </SplitTabScreen>
  );
}
