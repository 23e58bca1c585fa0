import { expect, test } from "../support/e2eFixtures";
import { SYMBOL_FONT_BYTES, TTF_BYTES } from "../support/fontFiles.cjs";

const LINE_COUNT = 500;
const CREAM_PAGE = "rgb(249, 243, 232)";
const LAMPLIGHT_PAGE = "rgb(29, 24, 20)";
const SAMPLE_PATTERN = /how your pages/;

async function importFont(app, buffer) {
  await app.chooseFiles("Import a font…", { name: "Hand.TTF", mimeType: "font/ttf", buffer });
  await expect(app.getControl("Yours", "radio")).toBeChecked();
}

/** Runs in the page: the height of an "x" in the font of `element`. */
function measureXHeight(element) {
  const { fontFamily, fontSize } = getComputedStyle(element);
  const context = new OffscreenCanvas(1, 1).getContext("2d");
  context.font = `200px ${fontFamily}`;
  return (context.measureText("x").actualBoundingBoxAscent / 200) * parseFloat(fontSize);
}

/** Runs in the page: the text of those `elements` that have no other beside them. */
function listLoneLabels(elements) {
  const getTop = (element) => element.getBoundingClientRect().top;
  const countOnRow = (top) => elements.filter((element) => getTop(element) === top).length;
  return elements
    .filter((element) => countOnRow(getTop(element)) === 1)
    .map((element) => element.textContent);
}

/** Runs in the page: the distance from the baseline of the first or last line to its rule. */
function measureRuleGap(element, isLastLine) {
  const probe = document.body.appendChild(document.createElement("div"));
  const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
  Object.assign(probe.style, { fontFamily, fontSize, lineHeight, position: "fixed", top: 0 });
  probe.innerHTML = 'x<span style="display: inline-block"></span>';
  const baselineOffset = probe.lastChild.getBoundingClientRect().top;
  probe.remove();

  const box = element.getBoundingClientRect();
  const baselineY = (isLastLine ? box.bottom - parseFloat(lineHeight) : box.top) + baselineOffset;
  const rulings = [...element.parentElement.querySelectorAll("[data-testid=ruling]")];
  const gaps = rulings.flatMap((path) =>
    [...path.getAttribute("d").matchAll(/M0 ([\d.]+)H/g)].map(
      (match) => path.ownerSVGElement.getBoundingClientRect().top + Number(match[1]) - baselineY
    )
  );
  return Math.min(...gaps.filter((gap) => gap >= 0));
}

async function expectTextOnRules(textBlocks, textScale) {
  for (const [locator, block] of [
    [textBlocks.first(), "start"],
    [textBlocks.last(), "end"]
  ]) {
    // Until it is touched, the Editor returns to its caret after each layout.
    await expect(async () => {
      await locator.evaluate((element, options) => element.scrollIntoView(options), { block });
      const ruleGap = await locator.evaluate(measureRuleGap, block === "end");
      expect(ruleGap).toBeLessThanOrEqual(4 * textScale);
    }).toPass();
  }
}

for (const [fontKind, textScale] of [
  ["serif", 1],
  ["serif", 1.5],
  ["rounded", 0.9],
  ["system", 1.15]
]) {
  test(`${fontKind} text at ${textScale}× sits on the rules from line 1 to line 500`, async ({
    app
  }) => {
    await app.callDev("updateSettings", { fontKind, textScale });
    const body = Array(LINE_COUNT).fill("A line").join("\n");
    await app.callDev("addEntries", [{ entryDate: "2027-01-07", title: "Long", body }]);

    await app.tapControl(/^Long/);
    await expectTextOnRules(app.getText(/^A line\sA line/), textScale);

    await app.tapControl("Edit");
    await expectTextOnRules(app.getControl("Entry text", "textbox"), textScale);
  });
}

test("a theme survives a relaunch", async ({ app, page }) => {
  await app.tapControl("Settings");
  await app.tapControl("Lamplight", "radio");
  await expect(app.getControl("Lamplight", "radio")).toBeChecked();

  await app.relaunchApp();

  await expect(page.locator("body")).toHaveCSS("background-color", LAMPLIGHT_PAGE);
});

test.describe("on a dark device", () => {
  test.use({ colorScheme: "dark" });

  test("a new install is in Lamplight until the switch is turned off", async ({ app, page }) => {
    await expect(page.locator("body")).toHaveCSS("background-color", LAMPLIGHT_PAGE);

    await app.tapControl("Settings");
    await app.tapControl("Lamplight when the device is dark", "switch");

    await expect(page.locator("body")).toHaveCSS("background-color", CREAM_PAGE);
  });
});

test.describe("an imported font", () => {
  test("sets a page after a relaunch", async ({ app, page }) => {
    await app.tapControl("Settings");
    await importFont(app, TTF_BYTES);

    await app.openPath("/settings");

    await expect(app.getText(SAMPLE_PATTERN)).toHaveCSS("font-family", /Imported-/);
    const getFontStatus = () =>
      [...document.fonts].find((font) => font.family.includes("Imported-")).status;
    await expect.poll(() => page.evaluate(getFontStatus)).toBe("loaded");
  });

  test("has lowercase letters as tall as the serif's", async ({ app }) => {
    await app.tapControl("Settings");
    const serifHeight = await app.getText(SAMPLE_PATTERN).evaluate(measureXHeight);

    await importFont(app, TTF_BYTES);

    const importedHeight = await app.getText(SAMPLE_PATTERN).evaluate(measureXHeight);
    expect(Math.abs(importedHeight / serifHeight - 1)).toBeLessThan(0.08);
  });

  test("leaves every control in the serif", async ({ app, page }) => {
    await app.tapControl("Settings");

    await importFont(app, SYMBOL_FONT_BYTES);

    await expect(page.locator("[style*=Imported-]")).toHaveText([SAMPLE_PATTERN]);
  });
});

test("no choice in Settings is alone on a row at 320, 360 or 390 wide", async ({ app, page }) => {
  await app.tapControl("Settings");
  await importFont(app, TTF_BYTES);

  for (const width of [320, 360, 390]) {
    await page.setViewportSize({ width, height: 800 });

    expect(await page.getByRole("radio").evaluateAll(listLoneLabels)).toEqual([]);
  }
});
