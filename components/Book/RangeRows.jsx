import DateRow from "./DateRow";

/** Moving one end of `range` past the other takes the other along. */
export default function RangeRows({ range: { firstDateKey, lastDateKey }, onChange }) {
  function changeFirstDay(dateKey) {
    onChange({ firstDateKey: dateKey, lastDateKey: dateKey > lastDateKey ? dateKey : lastDateKey });
  }

  function changeLastDay(dateKey) {
    onChange({
      firstDateKey: dateKey < firstDateKey ? dateKey : firstDateKey,
      lastDateKey: dateKey
    });
  }

  return (
    <>
      <DateRow
        icon="calendar-start-outline"
        label="From"
        dateKey={firstDateKey}
        onChange={changeFirstDay}
      />
      <DateRow
        icon="calendar-end-outline"
        label="To"
        dateKey={lastDateKey}
        onChange={changeLastDay}
      />
    </>
  );
}
