import { act } from "@testing-library/react-native";
import { router } from "expo-router";
import { Platform } from "react-native";
import { advanceTimers, pressControl, renderApp, resizeWindow } from "../support/renderApp";
import { launchRuntime, writeEntry } from "../support/testRuntime";
import { computeScreenLayout } from "../support/yogaLayout";

const ROUNDING_TOLERANCE = 1.5;

async function renderDiary(fields) {
  const runtime = await launchRuntime();
  const entry = await writeEntry(runtime, { body: "Tea.", photoContents: ["a"], ...fields });
  await renderApp(runtime);
  return entry;
}

async function openRoute(path) {
  await act(async () => router.navigate(path));
  await advanceTimers();
}

/** The labels of the views whose size on a phone differs from their size under CSS rules. */
async function listDivergentViews() {
  const cssFrames = await computeScreenLayout({ followsCssRules: true });
  const isDivergent = (frame, index) =>
    ["width", "contentHeight"].some(
      (name) => Math.abs(frame[name] - cssFrames[index][name]) > ROUNDING_TOLERANCE
    );
  return (await computeScreenLayout()).filter(isDivergent).map((frame) => frame.label);
}

describe.each([390, 320])("at %i wide, Yoga agrees with CSS on", (width) => {
  test.each(["/", "/calendar", "/search", "/settings", "/settings/book"])("%s", async (path) => {
    await renderDiary();
    await resizeWindow({ width });

    await openRoute(path);

    expect(await listDivergentViews()).toEqual([]);
  });

  test("the Editor with a selected photo", async () => {
    const { id } = await renderDiary();
    await resizeWindow({ width });
    await openRoute(`/write?entryId=${id}`);

    await pressControl("Photo 1");

    expect(await listDivergentViews()).toEqual([]);
  });
});

if (Platform.OS === "ios") {
  test.each([5, 20, 40])(
    "the frame of %i lines under a photo holds the last one",
    async (lineCount) => {
      const body = Array(lineCount).fill("Tea.").join("\n");
      await openRoute(`/entry/${(await renderDiary({ body })).id}`);

      const frame = (await computeScreenLayout()).find(({ text }) => text === body);

      expect(frame.contentHeight).toBeGreaterThanOrEqual(lineCount * 30);
    }
  );
}
