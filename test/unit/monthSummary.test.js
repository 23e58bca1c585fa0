import {
  findMonthIndex,
  listWrittenYears,
  summarizeMonth,
  summarizeYear
} from "../../features/diary/monthSummary";
import { launchRuntime, writeEntry } from "../support/testRuntime";

test("a day takes the mood of its latest entry by createdAt, not by updatedAt", async () => {
  const runtime = await launchRuntime();
  const morningEntry = await writeEntry(runtime, { body: "morning", mood: "sad" });
  runtime.clock.advanceTime(1000);
  await writeEntry(runtime, { body: "evening", mood: "calm" });
  runtime.clock.advanceTime(1000);
  await writeEntry(runtime, { entryId: morningEntry.id, mood: "angry" });

  const summaries = summarizeMonth(runtime.store.getTimeline(), "2027-01");

  expect(summaries.get("2027-01-07")).toEqual({ entryCount: 2, mood: "calm" });
});

test("a month holds its first and last day and no other month's", async () => {
  const runtime = await launchRuntime();
  for (const entryDate of ["2026-11-30", "2026-12-01", "2026-12-31", "2027-01-01"]) {
    await writeEntry(runtime, { entryDate, body: "text" });
  }

  const summaries = summarizeMonth(runtime.store.getTimeline(), "2026-12");

  expect([...summaries.keys()]).toEqual(["2026-12-31", "2026-12-01"]);
});

describe("in a diary of several years", () => {
  const timeline = [
    { entryDate: "2027-01-02", mood: "sad" },
    { entryDate: "2026-12-31", mood: null },
    { entryDate: "2026-12-31", mood: "happy" },
    { entryDate: "2026-12-31", mood: "angry" },
    { entryDate: "2026-03-05", mood: null },
    { entryDate: "2026-01-01", mood: "happy" },
    { entryDate: "1969-07-20", mood: "calm" }
  ];

  test("a later entry without a mood leaves the day's mood", () => {
    expect(summarizeMonth(timeline, "2026-12").get("2026-12-31").mood).toBe("happy");
  });

  test("a year counts days, not entries", () => {
    expect(summarizeYear(timeline, 2026)).toMatchObject({
      writtenDayCount: 3,
      dayCountsByMood: { happy: 2, angry: 0, sad: 0, calm: 0 }
    });
  });

  test("only the years with entries are listed", () => {
    expect(listWrittenYears(timeline)).toEqual([
      { year: 2027, entryCount: 1 },
      { year: 2026, entryCount: 5 },
      { year: 1969, entryCount: 1 }
    ]);
  });

  test.each([
    ["a written month", "2026-12", 1],
    ["an empty month", "2026-06", 4],
    ["a month after the newest", "2030-01", 0],
    ["a month before the oldest", "1950-01", 6]
  ])("a jump to %s (%s) lands on entry %i", (_description, monthKey, expectedIndex) => {
    expect(findMonthIndex(timeline, monthKey)).toBe(expectedIndex);
  });
});
