import { addDailyEntries } from "../support/dailyEntries";
import { expect, test } from "../support/e2eFixtures";

const LANDSCAPE_TABLET = { width: 1180, height: 820 };
const PORTRAIT_TABLET = { width: 820, height: 1180 };
const LONG_TEXT = "Nothing much happened instead.\n".repeat(90);

async function jumpToJuly2025(app, yearControlName = "January 2027") {
  await app.tapButtons(yearControlName, /choose a year$/, "2025", "July 2025");
}

function getEntryOf(app, dateText) {
  return app.getControl(new RegExp(`^Page \\d+, \\w+,? ${dateText}`));
}

test("an old month is four taps away in every view", async ({ app }) => {
  await addDailyEntries(app, 700);
  const yearControlNames = { Cover: "700 of 700", Calendar: "Year" };

  for (const tabName of ["Index", "Cover", "Gallery", "Calendar"]) {
    await app.openTab(tabName);
    await jumpToJuly2025(app, yearControlNames[tabName]);

    await expect(getEntryOf(app, "31 July 2025")).toBeInViewport();
  }
});

test("a jump to a short oldest month puts it at the top", async ({ app }) => {
  await addDailyEntries(app, 38);

  await app.getControl("January 2027").tap();
  await app.tapButtons("Previous year", "November 2026");

  await expect(app.getByTestId("pinned-month")).toContainText("November 2026");
  await expect(getEntryOf(app, "1 December 2026")).not.toBeInViewport({ ratio: 0.1 });
});

test.describe("after a jump, Index", () => {
  test.beforeEach(async ({ app }) => {
    await addDailyEntries(app, 700);
    await jumpToJuly2025(app);
    await expect(app.getByTestId("pinned-month")).toContainText("July 2025");
  });

  test("scrolls back up to the newest page", async ({ app, page }) => {
    await page.mouse.move(200, 400);

    await expect(async () => {
      await page.mouse.wheel(0, -50000);
      await expect(app.getControl(/^Page 1,/)).toBeInViewport({ timeout: 300 });
    }).toPass({ intervals: [0] });
  });

  test("pins the month that is scrolled to", async ({ app, page }) => {
    await page.mouse.move(200, 400);

    await expect(async () => {
      await page.mouse.wheel(0, 800);
      await expect(app.getByTestId("pinned-month")).toContainText("June 2025", { timeout: 500 });
    }).toPass({ intervals: [0] });
  });

  test("keeps its position when a page is deleted", async ({ app }) => {
    await getEntryOf(app, "30 July 2025").tap();

    await app.tapButtons("More", "Delete", "Delete");

    await expect(getEntryOf(app, "31 July 2025")).toBeInViewport();
    await expect(getEntryOf(app, "30 July 2025")).toHaveCount(0);
  });

  test("returns to the newest page when its tab is tapped", async ({ app }) => {
    await app.openTab("Index");

    await expect(app.getControl(/^Page 1,/)).toBeInViewport();
  });
});

test("Gallery shows the same cards after a tablet is rotated", async ({ app, page }) => {
  await page.setViewportSize(LANDSCAPE_TABLET);
  await addDailyEntries(app, 300);
  await app.openTab("Gallery");
  await page.mouse.move(500, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 1200);
    await expect(app.getByTestId("pinned-month")).toContainText("October", { timeout: 500 });
  }).toPass({ intervals: [0] });
  const topCardName = await page.evaluate(() =>
    [130, 150, 190]
      .map((y) => document.elementFromPoint(200, y).closest("[data-testid=gallery-card]"))
      .find(Boolean)
      .getAttribute("aria-label")
  );

  await page.setViewportSize(PORTRAIT_TABLET);

  await expect
    .poll(async () => (await app.getControl(topCardName).boundingBox())?.width)
    .toBeLessThan(200);
  await expect(app.getControl(topCardName)).toBeInViewport();
});

test("the second pane shows the neighbor of a deleted page", async ({ app, page }) => {
  await page.setViewportSize(LANDSCAPE_TABLET);
  await addDailyEntries(app, 6);

  await app.tapButtons(/^Page 4,/, "More", "Delete", "Delete");

  await expect(app.getControl("Page 5", "heading")).toBeVisible();
});

test("the second pane stays on that neighbor when a newer page arrives", async ({ app, page }) => {
  await page.setViewportSize(LANDSCAPE_TABLET);
  await addDailyEntries(app, 6);
  await app.tapButtons(/^Page 4,/, "More", "Delete", "Delete");
  await expect(app.getControl("Page 5", "heading")).toBeVisible();

  await app.callDev("addEntries", [{ entryDate: "2027-01-07", body: "Newer" }]);

  await expect(app.getControl(/^Newer,/)).toBeVisible();
  await expect(app.getControl("Page 5", "heading")).toBeVisible();
});

test("the list follows a page turn far from its rows", async ({ app, page }) => {
  await page.setViewportSize(LANDSCAPE_TABLET);
  await addDailyEntries(app, 700);
  await app.tapButtons(/^Page 1,/, "Edit", /^Date:/);
  await jumpToJuly2025(app, "Year");
  await app.tapControl(/ 15 July 2025/, "radio");
  await app.saveEntry();
  await app.openTab("Index");

  await app.tapControl(/^Earlier page/);

  await expect(getEntryOf(app, "14 July 2025")).toBeInViewport();
});

test("the pinned month gives way when its only page is deleted", async ({ app }) => {
  const dateKeys = ["2027-01-06", "2025-07-04", "2025-03-03"];
  await app.callDev(
    "addEntries",
    dateKeys.map((entryDate) => ({ entryDate, body: entryDate }))
  );
  await jumpToJuly2025(app);

  await app.tapButtons(/^2025-07-04/, "More", "Delete", "Delete");

  await expect(app.getByTestId("pinned-month")).toContainText("March 2025");
});

test("a week of pages takes seven gestures", async ({ app }) => {
  await addDailyEntries(app, 7);
  await app.tapControl(/^Page 1,/);

  for (const pageNumber of [2, 3, 4, 5, 6, 7]) {
    await app.dragFrom(app.getByTestId("swipe-area"), { deltaX: 90 });

    await expect(app.getControl(`Page ${pageNumber}`, "heading")).toBeVisible();
  }
});

test("each search result opens at its marked words", async ({ app }) => {
  await app.callDev("addEntries", [
    { entryDate: "2027-01-05", body: `${LONG_TEXT}100% green tea.\n${LONG_TEXT}` },
    { entryDate: "2027-01-04", body: "Tea on the green, 100%." },
    { entryDate: "2027-01-03", body: LONG_TEXT, letter: { body: "Try 100% Green Tea." } }
  ]);
  await app.openTab("Search");
  await app.fillField("Search entries", "“100% green tea”");
  await expect(app.getByTestId("entry-row")).toHaveText([/green tea/, /In a letter from Sunny/]);

  await app.getByTestId("entry-row").first().tap();
  await expect(app.getText("100% green tea")).toBeInViewport();

  await app.tapControl("Next result");
  await expect(app.getText("100% Green Tea")).toBeInViewport();
});
