import { expect, NEXT_MORNING, test } from "../support/e2eFixtures";

async function receiveLetter(app) {
  await app.writeEntry({ title: "Soup", body: "A pot on the step" });
  await app.callDev("skipTo", NEXT_MORNING);
}

async function createPenPal(app, name) {
  await app.tapButtons("Settings", /^Pen pals/, "New pal");
  await app.fillField("Name", name);
  await app.tapControl("Save");
}

const getLetterHeading = (app) => app.getControl("A letter from Sunny", "heading");

test("the Editor says who will write and when", async ({ app }) => {
  await app.tapControl("New entry");

  await expect(app.getText(/^From Sunny, tomorrow at 0?8:00$/)).toBeVisible();
});

test("Index announces a letter until it has been read", async ({ app }) => {
  await receiveLetter(app);
  await app.openTab("Index");

  await app.tapControl(/^A letter from Sunny/);
  await expect(getLetterHeading(app)).toBeVisible();
  await app.tapControl("Back");

  await expect(app.getControl(/^Soup.*has a letter/)).toBeVisible();
  await expect(app.getControl(/^A letter from Sunny/)).toBeHidden();
});

test("a notification opens its letter", async ({ app }) => {
  await receiveLetter(app);

  await app.callDev("openNotification", (await app.callDev("records")).entries[0].id);

  await expect(getLetterHeading(app)).toBeVisible();
});

test("a reply can be cancelled from Detail", async ({ app }) => {
  await app.writeEntry({ body: "text" });
  await app.getCurrentCover().tap();

  await app.tapButtons("More", "Cancel the reply");

  await expect(app.getText("A letter is on its way")).toBeHidden();
});

test("a letter that failed three times can be retried", async ({ app }) => {
  await app.callDev("setFlags", { writerThrows: true });
  await receiveLetter(app);
  for (const attempts of [2, 3]) {
    await app.relaunchApp();
    await expect.poll(() => app.callDev("records")).toMatchObject({ letters: [{ attempts }] });
  }
  await app.tapControl(/^Soup/);
  await expect(app.getText("This letter couldn't be written")).toBeVisible();
  await app.callDev("setFlags", { writerThrows: false });

  await app.tapControl("Try again");

  await expect(getLetterHeading(app)).toBeVisible();
});

test("a new pal becomes the active one", async ({ app }) => {
  await createPenPal(app, "Captain Moss");

  await expect(app.getControl(/^Captain Moss/, "radio")).toBeChecked();
});

test("a pal needs a name", async ({ app }) => {
  await createPenPal(app, " ");

  await expect(app.getText("Give your pal a name.")).toBeVisible();
});

test("deleting the active pal selects the first preset", async ({ app }) => {
  await createPenPal(app, "Captain Moss");

  await app.tapButtons("Edit Captain Moss", "Delete pal", "Delete");

  await expect(app.getControl(/^Sunny/, "radio")).toBeChecked();
});

test.describe("on an unsupported device", () => {
  test.beforeEach(async ({ app }) => {
    await receiveLetter(app);
    await app.callDev("setFlags", { isWriterUnsupported: true });
    await app.tapButtons("Settings", "Pen pals");
  });

  test("Pen Pals states the requirement", async ({ app }) => {
    await expect(app.getText("This device can't write letters.")).toBeVisible();
  });

  test("a delivered letter can be reread", async ({ app }) => {
    await app.tapButtons("Sunny, 1 letter", /In reply to “Soup”/);

    await expect(getLetterHeading(app)).toBeVisible();
  });
});
