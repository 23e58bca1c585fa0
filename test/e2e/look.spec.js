import { expect, test } from "../support/e2eFixtures";
import { TTF_BYTES } from "../support/fontFiles.cjs";

const LINE_COUNT = 500;

/** Runs in the page: the distance from the baseline of line `lineIndex` to the nearest rule. */
function measureRuleGap(element, { lineIndex, lineCount }) {
  const probe = document.body.appendChild(document.createElement("div"));
  const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
  Object.assign(probe.style, { fontFamily, fontSize, lineHeight, position: "fixed", top: 0 });
  probe.innerHTML = 'x<span style="display: inline-block"></span>';
  const baselineOffset = probe.lastChild.getBoundingClientRect().top;
  probe.remove();

  const box = element.getBoundingClientRect();
  const baselineY = box.top + (box.height / lineCount) * lineIndex + baselineOffset;
  const rulings = [...element.parentElement.querySelectorAll("[data-testid=ruling]")];
  const gaps = rulings.flatMap((path) =>
    [...path.getAttribute("d").matchAll(/M0 ([\d.]+)H/g)].map(
      (match) => path.ownerSVGElement.getBoundingClientRect().top + Number(match[1]) - baselineY
    )
  );
  return Math.min(...gaps.filter((gap) => gap >= 0));
}

async function expectTextOnRules(locator) {
  for (const [lineIndex, block] of [
    [0, "start"],
    [LINE_COUNT - 1, "end"]
  ]) {
    await locator.evaluate((element, options) => element.scrollIntoView(options), { block });
    await expect
      .poll(() => locator.evaluate(measureRuleGap, { lineIndex, lineCount: LINE_COUNT }))
      .toBeLessThanOrEqual(4);
  }
}

for (const fontKind of ["serif", "rounded", "system"]) {
  test(`${fontKind} text sits on the rules from line 1 to line 500`, async ({ app }) => {
    await app.callDev("updateSettings", { fontKind });
    const body = Array(LINE_COUNT).fill("A line").join("\n");
    await app.callDev("addEntries", [{ entryDate: "2027-01-07", title: "Long", body }]);

    await app.tapControl(/^Long/);
    await expectTextOnRules(app.getText(/^A line\sA line/));

    await app.tapControl("Edit");
    await expectTextOnRules(app.getControl("Entry text", "textbox"));
  });
}

test("a theme survives a relaunch", async ({ app, page }) => {
  await app.tapControl("Settings");
  await app.tapControl("Lamplight", "radio");
  await expect(app.getControl("Lamplight", "radio")).toBeChecked();

  await app.relaunchApp();

  await expect(page.locator("body")).toHaveCSS("background-color", "rgb(29, 24, 20)");
});

test("an imported font renders after a relaunch", async ({ app, page }) => {
  await app.tapControl("Settings");
  await app.chooseFiles("Import a font…", {
    name: "Hand.TTF",
    mimeType: "font/ttf",
    buffer: TTF_BYTES
  });
  await expect(app.getControl("Yours", "radio")).toBeChecked();

  await app.relaunchApp();

  await expect(app.getText("Write the first page")).toHaveCSS("font-family", /Imported-/);
  const getFontStatus = () =>
    [...document.fonts].find((font) => font.family.includes("Imported-")).status;
  await expect.poll(() => page.evaluate(getFontStatus)).toBe("loaded");
});
