import { expect, test } from "../support/e2eFixtures";

test("a new entry opens with the caret in the text", async ({ app }) => {
  await app.tapControl("New entry");

  await expect(app.getControl("Entry text", "textbox")).toBeFocused();
});

test("a saved entry is listed after a relaunch", async ({ app }) => {
  await app.writeEntry({ title: "Soup", body: "A pot on the step" });

  await app.relaunchApp();

  await expect(app.getByTestId("entry-row")).toHaveText([/Soup.*A pot on the step/]);
});

test("saving a back-dated entry opens Cover on it", async ({ app }) => {
  const days = ["01", "03", "05", "06", "07"];
  await app.callDev(
    "addEntries",
    days.map((day) => ({ entryDate: `2027-01-${day}`, body: day }))
  );
  await app.openTab("Cover");
  await app.startEntry({ body: "Back-dated" });
  await app.tapControl(/^Date/);
  await app.tapControl(/^Saturday, 2 January/, "radio");

  await app.saveEntry();

  await expect(app.getCurrentCover()).toContainText("Back-dated");
  await expect(app.getText("2 of 6")).toBeVisible();
});

test("Yesterday sets the date", async ({ app }) => {
  await app.tapButtons("New entry", /^Date/, "Yesterday");

  await expect(app.getControl("Date: Wednesday, 6 January 2027")).toBeVisible();
});

test("the date picker refuses a day in the future", async ({ app }) => {
  await app.tapButtons("New entry", /^Date/);

  await expect(app.getControl(/^Friday, 8 January/, "radio")).toBeDisabled();
});

test("Edit opens with the caret in view at the end of a long page", async ({ app, page }) => {
  const body = `${"A line\n".repeat(60)}The end`;
  await app.callDev("addEntries", [{ entryDate: "2027-01-06", title: "Long", body }]);
  await app.tapButtons(/^Long/, "Edit");
  const input = app.getControl("Entry text", "textbox");
  await expect(input).toBeFocused();
  const viewport = await app.getByTestId("editor-scroll").boundingBox();
  const getInputBottom = () => input.boundingBox().then(({ y, height }) => y + height);
  await expect.poll(getInputBottom).toBeLessThan(viewport.y + viewport.height);

  await page.keyboard.type(", at last");

  await expect(input).toHaveValue(`${body}, at last`);
});

test("Add to today's page continues on a new paragraph", async ({ app, page }) => {
  await app.callDev("addEntries", [{ entryDate: "2027-01-07", body: "Morning." }]);
  await app.tapControl("Add to today's page");
  const input = app.getControl("Entry text", "textbox");
  await expect(input).toBeFocused();

  await page.keyboard.type("Evening.");

  await expect(input).toHaveValue("Morning.\n\nEvening.");
});

test("all eight moods are in view at 360 wide, with None last", async ({ app, page }) => {
  await page.setViewportSize({ width: 360, height: 640 });

  await app.tapControl("New entry");

  const options = app.getControl("Mood", "radiogroup").getByRole("radio");
  await expect(options).toHaveCount(9);
  await expect(options.last()).toHaveText("None");
  for (const option of await options.all()) await expect(option).toBeInViewport({ ratio: 1 });
});

test("Index offers a draft after a relaunch", async ({ app }) => {
  await app.startEntry({ body: "last line" });
  await app.setAppState("background");
  await expect.poll(() => app.callDev("countDrafts")).toBe(1);
  await app.relaunchApp();

  await app.tapControl(/^An unfinished page/);

  await expect(app.getControl("Entry text", "textbox")).toHaveValue("last line");
});

test("Keep writing returns to the text", async ({ app }) => {
  await app.startEntry({ body: "unsaved" });

  await app.tapButtons("Close", "Keep writing");

  await expect(app.getControl("Entry text", "textbox")).toHaveValue("unsaved");
});

test("Discard leaves the next page blank", async ({ app }) => {
  await app.startEntry({ body: "unsaved" });

  await app.tapButtons("Close", "Discard", "New entry");

  await expect(app.getControl("Entry text", "textbox")).toHaveValue("");
});

test("an over-long paste is kept and counted", async ({ app }) => {
  await app.startEntry({ body: "word ".repeat(4010) });

  await app.tapControl("Save");

  await expect(app.getText("20,050 / 20,000")).toBeVisible();
  await expect(app.getText(/Cut 50 characters/)).toBeVisible();
});

test("the caret and Save stay visible at 360×640 under a 300-high keyboard", async ({
  app,
  page
}) => {
  await page.setViewportSize({ width: 360, height: 640 - 300 });
  await app.tapControl("New entry");

  await app.getControl("Entry text", "textbox").pressSequentially(`${"a\n".repeat(59)}last`);

  const input = await app.getControl("Entry text", "textbox").boundingBox();
  const viewport = await app.getByTestId("editor-scroll").boundingBox();
  const caretCenterY = input.y + input.height - 15;
  expect(caretCenterY).toBeGreaterThan(viewport.y);
  expect(caretCenterY).toBeLessThan(viewport.y + viewport.height - 10);
  await expect(app.getControl("Save")).toBeInViewport({ ratio: 1 });
});

test("an autosave does not disturb an input method's composition", async ({ app, page }) => {
  await app.tapControl("New entry");
  await app.getControl("Entry text", "textbox").focus();
  const session = await page.context().newCDPSession(page);
  const composeText = (text) =>
    session.send("Input.imeSetComposition", { text, selectionStart: 1, selectionEnd: 1 });

  await composeText("ㅎ");
  await composeText("하");
  await expect.poll(() => app.callDev("countDrafts")).toBe(1);
  await composeText("학");
  await session.send("Input.insertText", { text: "학" });

  await expect(app.getControl("Entry text", "textbox")).toHaveValue("학");
});

test("resizing from a phone to a tablet keeps the text and the focus", async ({ app, page }) => {
  await app.startEntry({ body: "half a thought" });

  await page.setViewportSize({ width: 1180, height: 820 });

  await expect(app.getText("What did it look like?")).toBeVisible();
  await expect(app.getControl("Entry text", "textbox")).toHaveValue("half a thought");
  await expect(app.getControl("Entry text", "textbox")).toBeFocused();
});

test("each paragraph of Detail runs in its own direction", async ({ app }) => {
  await app.writeEntry({ title: "Mixed", body: "كان يوما جميلا.\nGood day." });

  await app.getCurrentCover().tap();

  await expect(app.getText("كان يوما جميلا.")).toHaveCSS("direction", "rtl");
  await expect(app.getText("Good day.")).toHaveCSS("direction", "ltr");
});
