import { FlashList } from "@shopify/flash-list";
import { View } from "react-native";
import { ROW_LIST_PADDING } from "../../constants/layout";
import { useDates } from "../../contexts/DateContext";
import { usePagedItems } from "../../contexts/usePagedItems";
import { toMonthKey } from "../../utils/dates";
import AppText from "../common/AppText";
import EntryRow from "./EntryRow";

/** What `entry` starts, given the entry above it: "month", "day" or "none". */
function getGroupBoundary(entry, previousEntry) {
  if (!previousEntry) return "month";
  if (toMonthKey(previousEntry.entryDate) !== toMonthKey(entry.entryDate)) return "month";
  return previousEntry.entryDate === entry.entryDate ? "none" : "day";
}

/** `entries` grouped by day under month headings. `selection` comes from useEntrySelection. */
export default function EntryList({ entries, selection, searchTerms, header, ...listProps }) {
  const { formatMonth } = useDates();

  function renderItem({ item: entry, index }) {
    const boundary = getGroupBoundary(entry, entries[index - 1]);
    return (
      <View>
        {boundary === "month" && (
          <AppText
            role="heading"
            variant="title"
            className={`px-2.5 pb-1 ${index === 0 ? "pt-1" : "pt-6"}`}
          >
            {formatMonth(toMonthKey(entry.entryDate))}{" "}
            <AppText variant="title" face="regular" color="inkSoft">
              {entry.entryDate.slice(0, 4)}
            </AppText>
          </AppText>
        )}
        {boundary === "day" && <View className="mx-2.5 my-0.5 h-px bg-line" />}
        <EntryRow
          entry={entry}
          showsDate={boundary !== "none"}
          searchTerms={searchTerms}
          isSelected={entry.id === selection.selectedEntryId}
          onOpen={selection.selectEntry}
        />
      </View>
    );
  }

  return (
    <FlashList
      {...usePagedItems(entries)}
      renderItem={renderItem}
      getItemType={(entry, index) => getGroupBoundary(entry, entries[index - 1])}
      ListHeaderComponent={<View className="px-2.5">{header}</View>}
      contentContainerStyle={ROW_LIST_PADDING}
      keyboardShouldPersistTaps="handled"
      {...listProps}
    />
  );
}
