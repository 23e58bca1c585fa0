import { expect, test } from "../support/e2eFixtures";

const SELF_HARM_ENTRY = { body: "I don't think I want to be here any more." };

const getNoteHeading = (app) => app.getControl("That sounds very heavy", "heading");

test("without letters, the note shows on Cover and under the page until it is closed", async ({
  app
}) => {
  await app.callDev("setFlags", { isWriterUnsupported: true });
  await app.writeEntry(SELF_HARM_ENTRY);
  await expect(getNoteHeading(app)).toBeInViewport();
  await expect(app.getControl(/^Mailbox/)).toBeHidden();
  const records = await app.callDev("records");

  await app.getCurrentCover().tap();
  await app.getControl("Edit").waitFor();
  await app.tapButtons("Close", "Back");

  await expect(getNoteHeading(app)).toBeHidden();
  expect(await app.callDev("records")).toEqual(records);
});

test("the note gives the region's crisis line, and can be switched off", async ({ app }) => {
  await app.writeEntry(SELF_HARM_ENTRY);

  await app.tapButtons("Find someone to talk to", "Call 116 123");
  await expect(app.getText("You can call 116 123 from any phone")).toBeVisible();
  await app.tapControl("A note on hard nights", "switch");
  await app.tapControl("Back");

  await expect(app.getCurrentCover()).toBeVisible();
  await expect(getNoteHeading(app)).toBeHidden();
  await expect(app.callDev("readFile", "errors.log")).rejects.toThrow(/errors\.log/);
});

test.describe("in a region without a checked number", () => {
  test.use({ locale: "en-IN" });

  test("the advice is general", async ({ app }) => {
    await app.tapButtons("Settings", "Someone to talk to");

    await expect(app.getText("A crisis line will listen.")).toBeVisible();
    await expect(app.getControl(/^Call/)).toBeHidden();
  });
});
