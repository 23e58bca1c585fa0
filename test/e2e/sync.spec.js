import { FIXED_LETTER } from "../standins/fakeLetterWriter";
import { expect, NEXT_MORNING, openEmptyDiary, test } from "../support/e2eFixtures";
import { createJpegFiles } from "../support/images";

test("two devices share an entry with photos, an edit, a letter and a delete", async ({
  app: phone,
  browser,
  page,
  webDavServer
}) => {
  const secondContext = await browser.newContext();
  const secondPhone = await openEmptyDiary(await secondContext.newPage());
  await secondPhone.callDev("setFlags", { isWriterUnsupported: true });
  await phone.connectSync(webDavServer.url);
  await secondPhone.connectSync(webDavServer.url);

  async function transferChanges(sender, receiver) {
    await sender.callDev("syncNow");
    await receiver.callDev("syncNow");
  }

  await test.step("an entry with photos", async () => {
    const photos = await createJpegFiles(page, ["red", "blue"]);
    await phone.writeEntry({ title: "Ridge", body: "First words", photos });
    await transferChanges(phone, secondPhone);
    await secondPhone.tapControl(/^Ridge/);
    await expect(secondPhone.page.locator("img:visible")).toHaveCount(2);
  });

  await test.step("an edit", async () => {
    await secondPhone.tapControl("Edit");
    await secondPhone.fillField("Title", "The ridge");
    await secondPhone.saveEntry();
    await transferChanges(secondPhone, phone);
    await expect(phone.getCurrentCover()).toContainText("The ridge");
  });

  await test.step("a letter", async () => {
    await phone.callDev("skipTo", NEXT_MORNING);
    await transferChanges(phone, secondPhone);
    await secondPhone.getCurrentCover().tap();
    await expect(secondPhone.getText(FIXED_LETTER)).toBeVisible();
  });

  await test.step("a delete", async () => {
    await secondPhone.tapButtons("More", "Delete", "Delete");
    await secondPhone.getControl("Undo").waitFor();
    await transferChanges(secondPhone, phone);
    await expect(phone.getControl("Write the first page")).toBeVisible();
  });
  await secondContext.close();
});

test("a cut store shows Sync paused, and the waiting changes go when it is back", async ({
  app
}) => {
  await app.callDev("setFlags", { usesFakeCloud: true, cloudFails: true });
  await app.writeEntry({ body: "Written offline" });

  await app.tapButtons("Settings", "Sync, Sync paused");
  await expect(app.getText(/can't be reached. 2 changes are waiting/)).toBeVisible();
  await app.callDev("setFlags", { cloudFails: false });

  await expect(app.getControl("Up to date", "heading")).toBeVisible();
  expect(await app.callDev("listFileNames", "sync/batches")).toHaveLength(1);
});

test("an address without HTTPS is refused", async ({ app }) => {
  await app.tapButtons("Settings", /^Sync/);

  await app.submitSyncForm("http://cloud.invalid");

  await expect(app.getText(/starts with https/)).toBeVisible();
});

test("disconnecting keeps the diary", async ({ app, webDavServer }) => {
  await app.writeEntry({ body: "Kept" });
  await app.connectSync(webDavServer.url);

  await app.tapButtons("Settings", /^Sync/, "Disconnect", "Disconnect", "Back");

  await expect(app.getControl("Sync, Off")).toBeVisible();
  expect((await app.callDev("records")).entries).toMatchObject([{ body: "Kept" }]);
});
