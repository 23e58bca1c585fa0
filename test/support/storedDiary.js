import { createRange } from "../../utils/collections";
import { shiftDateKey } from "../../utils/dates";
import { seedEntries } from "./seedEntries";
import { launchRuntime } from "./testRuntime";

/** Launches a diary with one entry a day. The body of the newest is "day 0". */
export async function launchWithEntries(entryCount) {
  const runtime = await launchRuntime();
  const fieldsList = createRange(entryCount).map((index) => ({
    entryDate: shiftDateKey("2027-01-07", -index),
    body: `day ${index}`
  }));
  await seedEntries(runtime, fieldsList);
  return runtime;
}
