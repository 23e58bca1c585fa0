import { useRef, useState } from "react";
import { Keyboard, View } from "react-native";
import EntryList from "../../components/Entry/EntryList";
import SplitTabScreen from "../../components/Home/SplitTabScreen";
import { useEntrySelection } from "../../components/Home/useEntrySelection";
import MoodChips from "../../components/Search/MoodChips";
import SearchField from "../../components/Search/SearchField";
import SearchStatus from "../../components/Search/SearchStatus";
import { useSearchPreparation, useSearchResults } from "../../contexts/useSearchResults";
import { useTabReselect } from "../../contexts/useTabReselect";

const NO_ENTRIES = [];

export default function SearchScreen() {
  const [{ query, moods }, setCriteria] = useState({ query: "", moods: [] });
  const moodList = moods.join();
  const { results, hasCriteria } = useSearchResults(query, moodList);
  const entries = results?.entries ?? NO_ENTRIES;
  const selection = useEntrySelection(entries, { query, moodList });
  const listRef = useRef(null);
  useSearchPreparation(!hasCriteria);

  function showFirstResult() {
    listRef.current.showIndex(0);
    selection.selectEntry(null);
  }
  useTabReselect(showFirstResult);

  function changeCriteria(changes) {
    setCriteria({ query, moods, ...changes });
    showFirstResult();
  }

  function turnToEntry(entry) {
    listRef.current.revealEntry(entry.id);
    selection.selectEntry(entry.id);
  }

  return (
    <SplitTabScreen
      entryId={selection.selectedEntryId}
      entries={entries}
      searchTerms={results?.terms}
      emptyPaneText="The page you find opens here."
      onTurn={turnToEntry}
    >
      <View className="px-5 pb-2 pt-1">
        <SearchField query={query} onChange={(text) => changeCriteria({ query: text })} />
      </View>
      <EntryList
        ref={listRef}
        entries={entries}
        selection={selection}
        searchTerms={results?.terms}
        section={{ startIndex: results?.wholeWordCount, caption: "in longer words" }}
        onScrollBeginDrag={() => Keyboard.dismiss()}
        header={
          <>
            <MoodChips
              selectedMoods={moods}
              onChange={(chosenMoods) => changeCriteria({ moods: chosenMoods })}
            />
            <SearchStatus hasCriteria={hasCriteria} results={results} />
          </>
        }
      />
    </SplitTabScreen>
  );
}
