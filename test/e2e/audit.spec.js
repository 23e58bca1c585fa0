import axe from "axe-core";
import { expect, test } from "../support/e2eFixtures";
import { runScreenTour, SCREEN_TOURS } from "../support/screenTours.cjs";

const MIN_TARGET_SIZE = 44;
const CONTROL_SELECTOR = ["button", "tab", "radio", "switch", "checkbox"]
  .map((role) => `#root [role=${role}]:visible`)
  .join();

async function listSeriousViolations(page) {
  if (!(await page.evaluate(() => "axe" in window))) await page.evaluate(axe.source);
  const violations = await page.evaluate(async () => {
    const results = await window.axe.run("#root", { resultTypes: ["violations"] });
    return results.violations;
  });
  return violations
    .filter(({ impact }) => ["serious", "critical"].includes(impact))
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

function listSmallTargets(page) {
  return page.locator(CONTROL_SELECTOR).evaluateAll(
    (controls, minSize) =>
      controls
        .filter((control) => control.isConnected)
        .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
        .map((control) => `small target: ${control.ariaLabel ?? control.textContent}`),
    MIN_TARGET_SIZE
  );
}

for (const tour of SCREEN_TOURS) {
  test(`the screens of ${tour.name} are accessible and contact no server @tablet`, async ({
    app,
    page,
    baseURL
  }) => {
    const requestUrls = [];
    page.context().on("request", (request) => requestUrls.push(request.url()));

    await runScreenTour(tour, app, async (screenName) => {
      const findings = [...(await listSeriousViolations(page)), ...(await listSmallTargets(page))];
      expect.soft(findings, screenName).toEqual([]);
    });

    expect(requestUrls.filter((url) => new URL(url).origin !== baseURL)).toEqual([]);
  });
}
