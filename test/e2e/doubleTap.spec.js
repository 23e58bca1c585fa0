import { expect, test } from "../support/e2eFixtures";

test("a double tap on Back leaves one screen", async ({ app }) => {
  await app.tapButtons("Settings", /^About/);

  await app.doubleTap(app.getControl("Back"));

  await app.tapControl("Sage", "radio");
  await expect(app.getControl("Sage", "radio")).toBeChecked();
});

test("a double tap on Restore does not restore the page that moves up", async ({ app }) => {
  const titles = ["Soup", "Rain"];
  const entries = titles.map((title) => ({ entryDate: "2027-01-06", title, body: "A day" }));
  await app.callDev("addEntries", entries);
  for (const title of titles) {
    await app.tapButtons(new RegExp(`^${title}`), "More", "Delete", "Delete");
  }
  await app.tapButtons("Settings", /^Recently deleted/);

  await app.doubleTap(app.getControl("Restore").first());

  await app.tapControl("Back");
  await expect(app.getControl("Recently deleted, 1")).toBeVisible();
});

test("a double tap on a month arrow turns two months", async ({ app }) => {
  await app.callDev("addEntries", [{ entryDate: "2027-01-06", body: "A day" }]);
  await app.openTab("Calendar");

  await app.doubleTap(app.getControl("Previous month"));

  await expect(app.getText("November 2026")).toBeVisible();
});
