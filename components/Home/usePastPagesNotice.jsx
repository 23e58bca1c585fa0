import { useDates } from "../../contexts/DateContext";
import {
  useIsStoreComplete,
  useRuntime,
  useSetting,
  useStoreValue,
  useTimeline
} from "../../contexts/RuntimeContext";
import { describeYearsAgo, listPastPages } from "../../features/browsing/pastPages";
import { getOpeningWords } from "../../features/diary/entrySummary";
import { getYear } from "../../utils/dates";
import { truncateText } from "../../utils/text";
import { openEntry } from "../common/navigation";
import { showToast } from "../common/toast";
import { useSettingsWriter } from "../common/useSettingsWriter";
import { useWriteErrorHandler } from "../common/useWriteErrorHandler";
import AirmailEdge from "../Letter/AirmailEdge";

const DISMISSED_DATE_NAME = "pastPagesDismissedOn";
const MAX_MESSAGE_LENGTH = 52;

/** The envelope of the pages that earlier years hold for today. It opens at the oldest. */
export function usePastPagesNotice() {
  const handleWriteError = useWriteErrorHandler("dismissPastPages");
  const writeSettings = useSettingsWriter();
  const { store } = useRuntime();
  const { formatFullDate, todayKey } = useDates();
  const timeline = useTimeline();
  const isComplete = useIsStoreComplete();
  const isEnabled = useSetting("showsPastPages");
  const dismissedDateKey = useStoreValue(() => store.getLocalValue(DISMISSED_DATE_NAME));
  if (!isEnabled || !isComplete || dismissedDateKey === todayKey) return null;

  const entry = listPastPages(timeline, todayKey).at(-1);
  if (!entry) return null;

  function offerSwitchOff() {
    const switchOff = () => writeSettings({ showsPastPages: false });
    showToast({ title: "Put away for today", action: { label: "Switch off", onPress: switchOff } });
  }

  const subject = entry.title || getOpeningWords(entry.body) || formatFullDate(entry.entryDate);
  return {
    topEdge: <AirmailEdge />,
    stamp: { icon: "timer-sand", tint: "gold" },
    title: `From you, ${describeYearsAgo(getYear(todayKey) - getYear(entry.entryDate))}`,
    message: truncateText(subject, MAX_MESSAGE_LENGTH),
    dismissLabel: "Put away for today",
    onPress: () => openEntry(entry.id, { anniversary: todayKey }),
    onDismiss: () =>
      store.writeLocalValue(DISMISSED_DATE_NAME, todayKey).then(offerSwitchOff, handleWriteError)
  };
}
