import { useCalendars, useLocales } from "expo-localization";
import { createContext, useContext, useEffect, useMemo, useState } from "react";
import { createDateFormatter } from "../utils/dateFormatter";
import { shiftDateKey, toYearKey } from "../utils/dates";
import { getTodayKey, toLocalDateKey, toTimestamp } from "../utils/localTime";
import { useRuntime } from "./RuntimeContext";

const MONDAY = 1;

const DateContext = createContext(null);

/** `{ todayKey, timeZone }`, refreshed at midnight and on resume. */
function useLocalDay() {
  const { clock, subscribeToResume } = useRuntime();
  const [todayKey, setTodayKey] = useState(() => getTodayKey(clock));
  const [timeZone, setTimeZone] = useState(clock.getTimeZone);

  useEffect(() => {
    let timerId;
    function scheduleRefresh() {
      const midnight = toTimestamp(
        shiftDateKey(getTodayKey(clock), 1),
        "00:00",
        clock.getTimeZone()
      );
      clearTimeout(timerId);
      timerId = setTimeout(refreshLocalDay, Date.parse(midnight) - clock.getNow());
    }
    function refreshLocalDay() {
      setTodayKey(getTodayKey(clock));
      setTimeZone(clock.getTimeZone());
      scheduleRefresh();
    }
    scheduleRefresh();
    const unsubscribe = subscribeToResume(refreshLocalDay);
    return () => {
      clearTimeout(timerId);
      unsubscribe();
    };
  }, [clock, subscribeToResume]);

  return { todayKey, timeZone };
}

export function DateProvider({ children }) {
  const [{ languageTag }] = useLocales();
  const [{ firstWeekday, uses24hourClock }] = useCalendars();
  const { todayKey, timeZone } = useLocalDay();

  const dates = useMemo(() => {
    const formatter = createDateFormatter({
      languageTag,
      uses24HourClock: uses24hourClock,
      timeZone
    });
    const isInCurrentYear = (dateKey) => toYearKey(dateKey) === toYearKey(todayKey);
    return {
      ...formatter,
      todayKey,
      timeZone,
      toDateKey: (instant) => toLocalDateKey(instant, timeZone),
      // expo-localization counts from Sunday = 1; Date counts from Sunday = 0.
      firstWeekday: firstWeekday ? firstWeekday - 1 : MONDAY,
      isInCurrentYear,
      formatShortDate: (dateKey) =>
        isInCurrentYear(dateKey)
          ? formatter.formatDayAndMonth(dateKey)
          : formatter.formatDateWithYear(dateKey)
    };
  }, [languageTag, uses24hourClock, firstWeekday, todayKey, timeZone]);

  return <DateContext value={dates}>{children}</DateContext>;
}

/** The date formats of the device's locale, with `todayKey`, `timeZone` and `firstWeekday`. */
export function useDates() {
  return useContext(DateContext);
}
