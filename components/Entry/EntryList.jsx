import { View } from "react-native";
import { toMonthKey } from "../../utils/dates";
import MonthList from "../MonthList/MonthList";
import EntryRow from "./EntryRow";

/**
 * A MonthList of rows grouped by day. `selection` comes from useEntrySelection, and
 * `renderRowFooter(entry)` adds to a row.
 */
export default function EntryList({ entries, selection, searchTerms, renderRowFooter, ...props }) {
  const { selectedEntryId, showEntry } = selection;

  function renderRow({ entries: [entry], index, monthKey }) {
    const previousDateKey = entries[index - 1]?.entryDate ?? "";
    const followsHeading =
      toMonthKey(previousDateKey) !== monthKey || index === props.section?.startIndex;
    const startsDay = followsHeading || previousDateKey !== entry.entryDate;
    return (
      <>
        {startsDay && !followsHeading && <View className="mx-2.5 my-0.5 h-px bg-line" />}
        <EntryRow
          entry={entry}
          showsDate={startsDay}
          searchTerms={searchTerms}
          isSelected={entry.id === selectedEntryId}
          onOpen={showEntry}
        />
        {renderRowFooter?.(entry)}
      </>
    );
  }

  return <MonthList entries={entries} renderRow={renderRow} {...props} />;
}
