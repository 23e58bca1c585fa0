import { useMemo, useRef, useState } from "react";
import CalendarList from "../../components/Calendar/CalendarList";
import SplitTabScreen from "../../components/Home/SplitTabScreen";
import { useEntrySelection } from "../../components/Home/useEntrySelection";
import { useDates } from "../../contexts/DateContext";
import { useFocusedTimeline } from "../../contexts/useFocusedStoreValue";
import { useTabReselect } from "../../contexts/useTabReselect";
import { listEntriesInRange } from "../../features/store/timeline";
import { toMonthKey } from "../../utils/dates";

// A null month follows today, also past midnight. With a null day, the whole month is listed.
const NO_CHOICE = { monthKey: null, dateKey: null };

export default function CalendarScreen() {
  const { todayKey } = useDates();
  const timeline = useFocusedTimeline();
  const listRef = useRef(null);
  const [choice, setChoice] = useState(NO_CHOICE);
  const monthKey = choice.monthKey ?? toMonthKey(todayKey);
  const { dateKey } = choice;
  const entries = useMemo(
    () => listEntriesInRange(timeline, dateKey ?? `${monthKey}-01`, dateKey ?? `${monthKey}-31`),
    [timeline, monthKey, dateKey]
  );
  const selection = useEntrySelection(entries);

  function changeChoice(nextChoice) {
    setChoice({ ...NO_CHOICE, ...nextChoice });
    selection.selectEntry(null);
  }

  useTabReselect(() => {
    changeChoice(NO_CHOICE);
    listRef.current.scrollToTop({ animated: false });
  });

  // Fixes the month, so that midnight at its end does not close the page.
  function showEntry(entryId) {
    setChoice({ monthKey, dateKey });
    selection.showEntry(entryId);
  }

  // The second pane turns through the whole diary, and the calendar follows it.
  function turnToEntry({ id, entryDate }) {
    setChoice({ monthKey: toMonthKey(entryDate), dateKey: dateKey && entryDate });
    selection.selectEntry(id);
  }

  return (
    <SplitTabScreen
      entryId={selection.selectedEntryId}
      entries={timeline}
      emptyPaneText="Choose a written day to read it here."
      onTurn={turnToEntry}
    >
      <CalendarList
        listRef={listRef}
        monthKey={monthKey}
        dateKey={dateKey}
        entries={entries}
        selection={{ ...selection, showEntry }}
        onMonthChange={(nextMonthKey) => changeChoice({ monthKey: nextMonthKey })}
        onDateChange={(nextDateKey) => changeChoice({ monthKey, dateKey: nextDateKey })}
        onShowToday={() => changeChoice({ monthKey: toMonthKey(todayKey), dateKey: todayKey })}
      />
    </SplitTabScreen>
  );
}
