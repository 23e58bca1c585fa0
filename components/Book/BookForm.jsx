import { useState } from "react";
import { View } from "react-native";
import { useTypeface } from "../../contexts/AppearanceContext";
import { useRuntime } from "../../contexts/RuntimeContext";
import { useReadableLetters } from "../../contexts/useLetters";
import { countPhotos, createBookEntry, omitLetter } from "../../features/book/bookEntries";
import { getMonthRange, getYearRange } from "../../features/book/dateRange";
import { planVolumes } from "../../features/book/volumes";
import { listEntriesInRange } from "../../features/store/timeline";
import { shiftMonthKey, toMonthKey } from "../../utils/dates";
import { formatCount } from "../../utils/text";
import AppText from "../common/AppText";
import SegmentedControl from "../common/SegmentedControl";
import SettingsRow from "../common/SettingsRow";
import SettingsSection from "../common/SettingsSection";
import Stepper from "../Year/Stepper";
import CoverPreview from "./CoverPreview";
import RangeRows from "./RangeRows";
import VolumeActions from "./VolumeActions";

const PERIOD_OPTIONS = [
  { value: "month", label: "Month" },
  { value: "year", label: "Year" },
  { value: "range", label: "Range" }
];
const CALENDAR_PERIODS = {
  month: { getRange: getMonthRange, monthCount: 1 },
  year: { getRange: getYearRange, monthCount: 12 }
};

function describeContents(bookEntries) {
  if (bookEntries.length === 0) return "Nothing was written then.";
  const counts = {
    page: bookEntries.length,
    photo: countPhotos(bookEntries),
    letter: bookEntries.filter(({ letter }) => letter).length
  };
  return Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => formatCount(count, noun))
    .join(", ");
}

/** Chooses what goes into a book. `timeline` is the whole diary and is not empty. */
export default function BookForm({ timeline }) {
  const { store } = useRuntime();
  const typeface = useTypeface({ isDiaryText: true });
  const lettersById = new Map(useReadableLetters().map((letter) => [letter.id, letter]));
  const [periodName, setPeriodName] = useState("year");
  const [monthKey, setMonthKey] = useState(toMonthKey(timeline[0].entryDate));
  const [customRange, setCustomRange] = useState({
    firstDateKey: timeline.at(-1).entryDate,
    lastDateKey: timeline[0].entryDate
  });
  const [includesLetters, setIncludesLetters] = useState(true);

  const period = CALENDAR_PERIODS[periodName];
  const range = period ? period.getRange(`${monthKey}-01`) : customRange;
  const entriesWithLetters = listEntriesInRange(timeline, range.firstDateKey, range.lastDateKey)
    .map((entry) => ({ ...createBookEntry(store, entry), letter: lettersById.get(entry.id) }))
    .reverse();
  const hasLetters = entriesWithLetters.some(({ letter }) => letter);
  const bookEntries = includesLetters ? entriesWithLetters : entriesWithLetters.map(omitLetter);

  return (
    <>
      <SegmentedControl
        label="What the book covers"
        options={PERIOD_OPTIONS}
        value={periodName}
        onChange={setPeriodName}
      />
      <View className="gap-3 py-1">
        {period ? (
          <Stepper
            unitLabel={periodName}
            hasNext={range.lastDateKey < timeline[0].entryDate}
            className="justify-center gap-2"
            onStep={(step) => setMonthKey(shiftMonthKey(monthKey, step * period.monthCount))}
          >
            <CoverPreview range={range} />
          </Stepper>
        ) : (
          <CoverPreview range={range} />
        )}
        <AppText variant="secondary" face="italic" className="text-center">
          {describeContents(bookEntries)}
        </AppText>
      </View>
      {(!period || hasLetters) && (
        <SettingsSection>
          {!period && <RangeRows range={customRange} onChange={setCustomRange} />}
          {hasLetters && (
            <SettingsRow
              icon="email-outline"
              label="Include letters"
              isOn={includesLetters}
              onToggle={setIncludesLetters}
            />
          )}
        </SettingsSection>
      )}
      <VolumeActions volumes={planVolumes(bookEntries, range, typeface)} />
    </>
  );
}
