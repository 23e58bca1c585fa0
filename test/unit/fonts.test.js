import fc from "fast-check";
import { TYPEFACES } from "../../constants/typefaces";
import { FontError, parseFontMetrics } from "../../features/fonts/fontFile";
import { computeLineMetrics } from "../../features/fonts/lineMetrics";
import { getFaceStyle, resolveDiaryTypeface } from "../../features/fonts/typeface";
import { concatBytes, encodeText } from "../../utils/bytes";
import { SYMBOL_FONT_BYTES, TTF_BYTES } from "../support/fontFiles.cjs";
import { createCachedFile, launchRuntime } from "../support/testRuntime";

describe("an imported font", () => {
  let runtime;

  async function importFont(name, content) {
    return runtime.customFont.importFont({ name, uri: await createCachedFile(runtime, content) });
  }

  beforeEach(async () => {
    runtime = await launchRuntime();
    await importFont("Hand.TTF", TTF_BYTES);
  });

  test("is loaded with its metrics after a relaunch", async () => {
    const { loadedFont } = (await launchRuntime(runtime)).customFont.getState();

    expect(loadedFont).toMatchObject({ ascent: 0.96, descent: 0.3 });
  });

  test("is not loaded when its file is missing at launch", async () => {
    await runtime.files.deleteDirectory("fonts");

    expect((await launchRuntime(runtime)).customFont.getState().loadedFont).toBeNull();
  });

  test("is deleted when another replaces it", async () => {
    await importFont("Other.otf", TTF_BYTES);

    expect(await runtime.files.listFileNames("fonts")).toEqual([expect.stringMatching(/\.otf$/)]);
  });

  test("falls back to serif when it is removed", async () => {
    await runtime.customFont.removeFont();

    expect(runtime.store.getSettings()).toMatchObject({ fontKind: "serif", customFontFile: null });
  });

  test.each([
    ["notAFont", "notes.ttf", "These are notes, not a font."],
    ["empty", "empty.ttf", ""],
    ["truncated", "half.ttf", TTF_BYTES.subarray(0, 100000)],
    ["truncated", "header.ttf", TTF_BYTES.subarray(0, 20)],
    ["webFont", "web.otf", concatBytes([encodeText("wOFF"), TTF_BYTES])],
    ["tooLarge", "large.ttf", concatBytes([TTF_BYTES, new Uint8Array(11 * 1024 * 1024)])],
    ["corrupt", "no-tables.otf", concatBytes([encodeText("OTTO"), new Uint8Array(64)])],
    ["wrongExtension", "font.zip", TTF_BYTES]
  ])("stays when a file is rejected as %s (%s)", async (reason, name, content) => {
    const previousSettings = runtime.store.getSettings();

    await expect(importFont(name, content)).rejects.toMatchObject({ reason });

    expect(runtime.store.getSettings()).toBe(previousSettings);
    expect([...runtime.disk.contents.keys()]).toEqual([`fonts/${previousSettings.customFontFile}`]);
  });

  test("stays when the system refuses to load a valid-looking file", async () => {
    const previousSettings = runtime.store.getSettings();
    jest.spyOn(runtime.fontLoader, "loadFontFile").mockRejectedValue(new Error("CTFont error"));

    await expect(importFont("Other.ttf", TTF_BYTES)).rejects.toMatchObject({ reason: "corrupt" });

    expect(runtime.store.getSettings()).toBe(previousSettings);
  });
});

describe("the size of an imported font", () => {
  function computeFontSize(metrics) {
    const typeface = resolveDiaryTypeface("custom", { fontFamily: "Imported", ...metrics });
    return computeLineMetrics({ typeface, fontScale: 1, pixelRatio: 3, platform: "ios" }).fontSize;
  }

  test("grows when its lowercase letters are small", () => {
    expect(computeFontSize({ ascent: 0.9, descent: 0.3, xHeight: 0.35 })).toBeCloseTo(23.8);
  });

  test("grows no further than its line allows", () => {
    expect(computeFontSize({ ascent: 1, descent: 0.5, xHeight: 0.2 })).toBeCloseTo(20);
  });

  test("comes with a line as tall as its glyphs in a title", () => {
    const metrics = { ascent: 0.9, descent: 0.3, xHeight: 0.35 };
    const typeface = resolveDiaryTypeface("custom", { fontFamily: "Imported", ...metrics });

    expect(getFaceStyle(typeface, "semibold", 25).lineHeight).toBe(42);
  });

  test("is unchanged for a font without letters", () => {
    expect(computeFontSize(parseFontMetrics(SYMBOL_FONT_BYTES))).toBe(17);
  });

  test("stays readable for any damaged file that is accepted", () => {
    const damage = fc.record({ offset: fc.nat(TTF_BYTES.length), value: fc.nat(255) });
    const property = fc.property(damage, ({ offset, value }) => {
      const bytes = Uint8Array.from(TTF_BYTES).fill(value, offset, offset + 4000);
      try {
        const fontSize = computeFontSize(parseFontMetrics(bytes));
        return fontSize > 13 && fontSize < 26;
      } catch (error) {
        return error instanceof FontError;
      }
    });
    fc.assert(property, { seed: 14, numRuns: 200 });
  });
});

describe("line metrics", () => {
  const screens = [0.85, 1, 1.15, 1.3, 2].flatMap((fontScale) =>
    [2, 2.625, 2.75, 3].map((pixelRatio) => ({ fontScale, pixelRatio }))
  );

  test("Android's rounded-up line height equals the ruling's pitch on every screen", () => {
    for (const screen of screens) {
      const options = { ...screen, typeface: TYPEFACES.serif, platform: "android" };
      const { lineHeight, linePitch } = computeLineMetrics(options);

      expect(Math.ceil(lineHeight * screen.pixelRatio)).toBeCloseTo(linePitch * screen.pixelRatio);
    }
  });

  test.each(Object.values(TYPEFACES))("an iOS input in $label sits on the rule", (typeface) => {
    const metrics = computeLineMetrics({ typeface, fontScale: 1, pixelRatio: 3, platform: "ios" });
    const baseline = metrics.lineHeight - typeface.descent * metrics.fontSize + metrics.inputShift;

    expect(metrics.ruleOffset - baseline).toBeGreaterThan(1.5);
    expect(metrics.ruleOffset - baseline).toBeLessThan(3.5);
  });
});
