import { expect, NEXT_MORNING, test } from "../support/e2eFixtures";

const LONG_BODY = "A line\n".repeat(60);

async function receiveLetter(app, body = "A pot on the step") {
  await app.writeEntry({ title: "Soup", body });
  await app.callDev("skipTo", NEXT_MORNING);
}

async function createPenPal(app, name) {
  await app.tapButtons("Settings", /^Pen pals/, "New pal");
  await app.fillField("Name", name);
  await app.tapControl("Save");
}

const getLetterHeading = (app) => app.getControl("A letter from Sunny", "heading");

test("the Editor introduces the pal once, and its stamp chooses who writes", async ({ app }) => {
  const introduction = app.getText(/^Your pen pal/);
  await app.startEntry({ body: "text" });
  await expect(introduction).toContainText("model on this device");

  await app.tapControl("Choose a pen pal, now Sunny");
  await app.tapControl(/^Fern/, "radio");
  await expect(app.getText(/^Fern, tomorrow 0?8:00$/)).toBeVisible();

  await app.saveEntry();
  await app.startEntry({ body: "text" });
  await expect(introduction).toBeHidden();
});

test("a letter is found from Cover's mailbox and answered", async ({ app }) => {
  const question = "Which part of it would you most like to keep?";
  await receiveLetter(app);

  await app.tapButtons("Mailbox, 1 unread", /In reply to “Soup”/, "Write back");
  await expect(app.getText(question)).toBeVisible();
  await app.fillField("Entry text", "The tea towel.");
  await app.saveEntry();
  await expect(app.getControl("Mailbox")).toBeVisible();
  await app.callDev("skipTo", "2027-01-09T08:01:00.000Z");

  expect((await app.callDev("prompts")).at(-2)).toContain(`<question_being_answered>\n${question}`);
});

test("a letter stays unread while only its edge is on screen @tablet", async ({ app, page }) => {
  await receiveLetter(app, LONG_BODY);
  await page.clock.install();
  await app.openTab("Index");
  await app.tapControl(/^Soup/);
  const envelope = app.getControl("Open the letter from Sunny");
  await envelope.evaluate((element) => {
    element.style.scrollMarginBottom = "-130px";
    element.scrollIntoView({ block: "end" });
  });
  await expect(envelope).toBeInViewport({ ratio: 0.25 });

  await page.clock.runFor(5000);
  expect((await app.callDev("records")).letters[0].readAt).toBeNull();

  await envelope.evaluate((element) => element.scrollIntoView());
  await expect(getLetterHeading(app)).toBeVisible();
});

test("a letter that arrives on an open page in the background stays unread", async ({
  app,
  page
}) => {
  await app.writeEntry({ body: "Tea" });
  await app.getCurrentCover().tap();
  await app.setAppState("background");
  await page.clock.install();

  await app.callDev("skipTo", NEXT_MORNING);
  await expect(app.getControl("Open the letter from Sunny")).toBeInViewport({ ratio: 1 });
  await page.clock.runFor(5000);

  expect((await app.callDev("records")).letters[0].readAt).toBeNull();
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

test("a notification scrolls to its letter, also on a page that is already open", async ({
  app
}) => {
  await receiveLetter(app, LONG_BODY);
  const [{ id }] = (await app.callDev("records")).entries;
  await app.callDev("openNotification", id);
  await expect(getLetterHeading(app)).toBeInViewport();
  await app.getControl("Soup", "heading").scrollIntoViewIfNeeded();
  await expect(getLetterHeading(app)).not.toBeInViewport();

  await app.callDev("openNotification", id);

  await expect(getLetterHeading(app)).toBeInViewport();
});

test("a reply can be cancelled from Detail", async ({ app }) => {
  await app.writeEntry({ body: "text" });
  await app.getCurrentCover().tap();

  await app.tapButtons("More", "Cancel the reply");

  await expect(app.getText("A letter is on its way")).toBeHidden();
});

test("switching letters off says that it cancels a waiting letter", async ({ app }) => {
  await app.writeEntry({ body: "text" });
  await app.tapControl("Settings");

  await app.tapControl("Letters", "switch");
  await expect(app.getText(/^This cancels 1 letter still on the way/)).toBeVisible();
  await app.tapControl("Switch off");

  await expect(app.getControl("Letters", "switch")).not.toBeChecked();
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

  await app.tapButtons("Edit Captain Moss", "Delete pal");
  await expect(app.getText(/still on its way will come from Sunny/)).toBeVisible();
  await app.tapControl("Delete");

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
