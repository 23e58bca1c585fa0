import { addDailyEntries } from "../support/dailyEntries";
import { expect, test } from "../support/e2eFixtures";

async function scrollToRow(app, title) {
  const row = app.getControl(new RegExp(`^${title},`));
  await app.page.mouse.move(200, 400);
  await expect(async () => {
    await app.page.mouse.wheel(0, 20000);
    await expect(row).toBeInViewport({ ratio: 1, timeout: 300 });
  }).toPass();
  return row;
}

test.describe("Index", () => {
  test("mounts a bounded number of rows", async ({ app }) => {
    await addDailyEntries(app, 300);

    await scrollToRow(app, "Page 300");

    expect(await app.page.getByTestId("entry-row").count()).toBeLessThan(50);
  });

  test("keeps its last row clear of the New entry button", async ({ app }) => {
    await addDailyEntries(app, 20);

    const row = await scrollToRow(app, "Page 20");

    const buttonBox = await app.getControl("New entry").boundingBox();
    await expect
      .poll(() => row.evaluate((element) => element.getBoundingClientRect().bottom))
      .toBeLessThan(buttonBox.y);
  });

  test("keeps its scroll position after an entry is opened", async ({ app }) => {
    await addDailyEntries(app, 40);
    const row = await scrollToRow(app, "Page 40");

    await row.tap();
    await app.tapControl("Back");

    await expect(row).toBeInViewport();
  });
});

test.describe("Cover", () => {
  test.beforeEach(async ({ app }) => {
    await addDailyEntries(app, 30);
    await app.openTab("Cover");
    await app.dragFrom(app.getCurrentCover(), { deltaX: 190 });
    await expect(app.getText("29 of 30")).toBeVisible();
  });

  test("turns to the earlier entry on a swipe to the right", async ({ app }) => {
    await expect(app.getCurrentCover()).toContainText("Page 2");
  });

  test("turns once for each of several swipes without a pause", async ({ app }) => {
    for (let swipeCount = 0; swipeCount < 4; swipeCount += 1) {
      await app.dragFingers([{ from: [90, 300], to: [330, 300] }]);
    }

    await expect(app.getText("25 of 30")).toBeVisible();
  });

  test("mounts only the neighbors of the current entry", async ({ page }) => {
    await expect(page.getByTestId("book-cover")).toHaveCount(3);
  });

  test("stays on its entry when a newer one is added", async ({ app }) => {
    await app.callDev("addEntries", [{ entryDate: "2027-01-07", body: "Newer" }]);

    await expect(app.getText("29 of 31")).toBeVisible();
    await expect(app.getCurrentCover()).toContainText("Page 2");
  });

  test("moves to the earlier entry when its own is deleted", async ({ app }) => {
    await app.getCurrentCover().tap();

    await app.tapButtons("More", "Delete", "Delete");

    await expect(app.getCurrentCover()).toContainText("Page 3");
  });
});

test("Gallery has two columns on a phone and four on a tablet @tablet", async ({
  app
}, testInfo) => {
  await addDailyEntries(app, 4);
  await app.openTab("Gallery");
  await expect(app.getByTestId("gallery-card")).toHaveCount(4);

  const columnPositions = await app
    .getByTestId("gallery-card")
    .evaluateAll((cards) => cards.map((card) => card.getBoundingClientRect().x));

  expect(new Set(columnPositions).size).toBe(testInfo.project.name === "tablet" ? 4 : 2);
});

test.describe("Calendar", () => {
  test.beforeEach(async ({ app }) => {
    await addDailyEntries(app, 2);
    await app.openTab("Calendar");
  });

  test("lists the month's entries until a day is tapped", async ({ app }) => {
    await expect(app.getByTestId("entry-row")).toHaveText([/Page 1/, /Page 2/]);

    await app.tapControl("Tuesday, 5 January 2027, 1 entry", "radio");

    await expect(app.getByTestId("entry-row")).toHaveText([/Page 2/]);
  });

  test("starts an entry on an empty past day", async ({ app }) => {
    await app.tapControl("Saturday, 2 January 2027", "radio");

    await app.tapControl("Write about this day");

    await expect(app.getControl("Date: Saturday, 2 January 2027")).toBeVisible();
  });

  test("changes month on a swipe", async ({ app }) => {
    await app.dragFrom(app.getByTestId("day-2027-01-13"), { deltaX: 150 });

    await expect(app.getText("December 2026")).toBeVisible();
  });

  test("returns to today on a tap of the title", async ({ app }) => {
    await app.tapButtons("Previous month", "December 2026");

    await expect(app.getControl(/, today$/, "radio")).toBeChecked();
  });

  test("shows a tapped day's pages on a short screen", async ({ app, page }) => {
    await page.setViewportSize({ width: 360, height: 640 });
    await app.callDev("addEntries", [{ entryDate: "2026-11-30", body: "In a month of six rows" }]);
    await app.tapButtons("Previous month", "Previous month");

    await app.tapControl(/30 November 2026/, "radio");

    await expect(app.getByTestId("entry-row")).toBeInViewport({ ratio: 1 });
  });
});

test.describe("Search", () => {
  test.beforeEach(async ({ app }) => {
    await addDailyEntries(app, 2);
    await app.openTab("Search");
  });

  test("highlights the match in each result", async ({ app }) => {
    await app.fillField("Search entries", "CAFE");

    await expect(app.getByTestId("search-match")).toHaveText(["café", "café"]);
  });

  test("says when nothing is found", async ({ app }) => {
    await app.fillField("Search entries", "zebra");

    await expect(app.getText("Nothing found")).toBeVisible();
  });

  test("drops a deleted entry from its results", async ({ app }) => {
    await app.fillField("Search entries", "bridge");

    await app.tapButtons(/^Page 1/, "More", "Delete", "Delete");

    await expect(app.getText("1 entry")).toBeVisible();
  });
});
