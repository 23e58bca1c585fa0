import { addDays } from "date-fns/addDays";
import { startOfDay } from "date-fns/startOfDay";
import { useCalendars, useLocales } from "expo-localization";
import { createContext, useContext, useEffect, useMemo, useState } from "react";
import { createDateFormatter } from "../utils/dateFormatter";
import { toDateKey } from "../utils/dates";
import { useRuntime } from "./RuntimeContext";

const MONDAY = 1;

const DateContext = createContext(null);

/** Today's date key, refreshed at midnight and on resume. */
function useTodayKey() {
  const { clock, subscribeToResume } = useRuntime();
  const [todayKey, setTodayKey] = useState(() => toDateKey(clock.getNow()));

  useEffect(() => {
    let timerId;
    function scheduleRefresh() {
      const now = clock.getNow();
      clearTimeout(timerId);
      timerId = setTimeout(refreshTodayKey, startOfDay(addDays(now, 1)) - now);
    }
    function refreshTodayKey() {
      setTodayKey(toDateKey(clock.getNow()));
      scheduleRefresh();
    }
    scheduleRefresh();
    const unsubscribe = subscribeToResume(refreshTodayKey);
    return () => {
      clearTimeout(timerId);
      unsubscribe();
    };
  }, [clock, subscribeToResume]);

  return todayKey;
}

export function DateProvider({ children }) {
  const [{ languageTag }] = useLocales();
  const [{ firstWeekday, uses24hourClock }] = useCalendars();
  const todayKey = useTodayKey();

  const dates = useMemo(() => {
    const formatter = createDateFormatter({ languageTag, uses24HourClock: uses24hourClock });
    const isInCurrentYear = (dateKey) => dateKey.slice(0, 4) === todayKey.slice(0, 4);
    return {
      ...formatter,
      todayKey,
      // expo-localization counts from Sunday = 1; Date counts from Sunday = 0.
      firstWeekday: firstWeekday ? firstWeekday - 1 : MONDAY,
      isInCurrentYear,
      formatShortDate: (dateKey) =>
        isInCurrentYear(dateKey)
          ? formatter.formatDayAndMonth(dateKey)
          : formatter.formatDateWithYear(dateKey)
    };
  }, [languageTag, uses24hourClock, firstWeekday, todayKey]);

  return <DateContext value={dates}>{children}</DateContext>;
}

/** The date formats of the device's locale, with `todayKey` and `firstWeekday`. */
export function useDates() {
  return useContext(DateContext);
}
