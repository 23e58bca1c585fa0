import { summarizeMonth } from "../../features/diary/monthSummary";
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
