import { expect, test } from "../support/e2eFixtures";

test.beforeEach(async ({ app }) => {
  await app.callDev("addEntries", [{ entryDate: "2027-01-06", title: "Soup", scenes: ["dusk"] }]);
  await app.tapButtons(/^Soup/, "More", "Delete", "Delete");
  await expect(app.getControl("Write the first page")).toBeVisible();
});

test("Undo brings a deleted entry back", async ({ app }) => {
  await app.tapControl("Undo");

  await expect(app.getControl(/^Soup/)).toBeVisible();
});

test("Recently deleted shows the days left", async ({ app }) => {
  await app.callDev("skipTo", "2027-01-17T21:00:00Z");

  await app.tapButtons("Settings", /^Recently deleted/);

  await expect(app.getText("20 days left")).toBeVisible();
});

test("Restore returns an entry to Index", async ({ app }) => {
  await app.tapButtons("Settings", /^Recently deleted/, "Restore", "Back", "Back");

  await expect(app.getControl(/^Soup/)).toBeVisible();
});

test("Delete for good removes the photo files", async ({ app }) => {
  await app.tapButtons("Settings", /^Recently deleted/, "Delete for good", "Delete for good");

  await expect.poll(() => app.callDev("listFileNames", "photos")).toEqual([]);
});

test("Restore all returns every entry to Index", async ({ app }) => {
  await app.callDev("addEntries", [{ entryDate: "2027-01-05", title: "Walk", body: "text" }]);
  await app.tapButtons(/^Walk/, "More", "Delete", "Delete", "Settings", /^Recently deleted/);

  await app.tapButtons("Restore all", "Restore all");

  await expect(app.getText("2 pages are back in your diary")).toBeVisible();
  await expect(app.getText("Nothing is waiting here.")).toBeVisible();
});
