import { PASSCODE, SYNC_LOGIN } from "../../dev/testLogins.cjs";
import { FIXED_LETTER } from "../standins/fakeLetterWriter";
import { expect, NEXT_MORNING, openEmptyDiary, test } from "../support/e2eFixtures";
import { createJpegFiles } from "../support/images";
import { readCloudText } from "../support/syncDevices";
import {
  connectSync,
  keepShownKey,
  readShownKey,
  submitKey,
  submitSyncForm
} from "../support/syncDriver.cjs";

test("two devices share an entry with photos, an edit, a letter and a delete", async ({
  app: phone,
  browser,
  page,
  webDavServer
}) => {
  const secondContext = await browser.newContext();
  const secondPhone = await openEmptyDiary(await secondContext.newPage());
  await secondPhone.callDev("setFlags", { isWriterUnsupported: true });
  const diaryKey = await connectSync(phone, webDavServer.url);
  await connectSync(secondPhone, webDavServer.url, diaryKey);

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

  await test.step("which Node's AES-GCM opens with the key, and nothing else does", async () => {
    const files = [...webDavServer.readFiles()];
    const cloud = new Map(files.map(([name, bytes]) => [name.replace("DearMorrow/", ""), bytes]));
    expect(files.join()).not.toMatch(/Ridge|First words|JFIF|2027-/);
    expect(await readCloudText(cloud, diaryKey.replace(/\s/g, ""))).toContain("First words");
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
  await expect(app.getText(/can't be reached. 1 page is waiting/)).toBeVisible();
  await app.callDev("setFlags", { cloudFails: false });

  await expect(app.getControl("Up to date", "heading")).toBeVisible();
  expect(await app.callDev("listFileNames", "sync/batches")).toContainEqual(
    expect.stringContaining(".batch.")
  );
});

test("an address without HTTPS is refused", async ({ app }) => {
  await app.tapButtons("Settings", /^Sync/);

  await submitSyncForm(app, "http://cloud.invalid");

  await expect(app.getText(/starts with https/)).toBeVisible();
});

test("discarding the form during a slow Connect leaves sync off", async ({
  app,
  page,
  webDavServer
}) => {
  webDavServer.state.interceptRequest = () => true;
  await app.tapButtons("Settings", /^Sync/);
  await submitSyncForm(app, webDavServer.url);

  await app.tapControl("Back");
  await expect(app.getControl("Stay here")).toBeVisible();
  await Promise.all([page.waitForEvent("requestfailed"), app.tapControl("Discard")]);

  await expect(app.getControl("Sync, Off")).toBeVisible();
  expect(webDavServer.state.requestCount).toBe(1);
});

test("disconnecting during a hang shows the form at once and keeps the diary", async ({
  app,
  webDavServer
}) => {
  await app.callDev("addEntries", [{ entryDate: "2027-01-06", body: "Kept" }]);
  await connectSync(app, webDavServer.url);
  webDavServer.state.interceptRequest = () => true;

  await app.tapButtons("Settings", /^Sync/, "Sync now", "Disconnect", "Disconnect");

  await expect(app.getControl("Connect")).toBeVisible();
  expect((await app.callDev("records")).entries).toMatchObject([{ body: "Kept" }]);
});

test("the key step is announced on Index, and the key is shown again after the passcode", async ({
  app,
  page
}) => {
  await app.callDev("addEntries", [{ entryDate: "2027-01-06", body: "Kept" }]);
  await app.enableLock(PASSCODE);
  await app.callDev("setFlags", { usesFakeCloud: true, cloudAsksForKey: true });
  await app.tapControl(/Sync is waiting for you/);
  const diaryKey = await keepShownKey(app);

  await app.tapControl("Show my diary key");
  await app.getText("Show your diary key").waitFor();
  await expect(page.getByTestId("diary-key")).toHaveCount(0);
  await app.enterPasscode(PASSCODE);

  expect(await readShownKey(app)).toBe(diaryKey);
});

test("a typo in the key is named, and a lost key is replaced", async ({ app }) => {
  await app.callDev("addEntries", [{ entryDate: "2027-01-06", body: "Kept" }]);
  await app.callDev("setFlags", { usesFakeCloud: true, cloudAsksForKey: true });
  await app.tapButtons("Settings", /^Sync,/);
  const lostKey = await keepShownKey(app);
  await app.getControl("Up to date", "heading").waitFor();
  await app.tapButtons("Disconnect", "Disconnect");
  await app.getControl("Connect").waitFor();
  await app.callDev("setFlags", { usesFakeCloud: true });

  await submitKey(app, `U${lostKey.slice(1)}`);
  await expect(app.getText(/There's a typo/)).toBeVisible();
  await app.tapButtons("I've lost my key", "Start a new copy");

  expect(await keepShownKey(app)).not.toBe(lostKey);
  await expect(app.getControl("Up to date", "heading")).toBeVisible();
});

test("a changed password is the only thing to type again", async ({ app }) => {
  await app.callDev("setFlags", { usesFakeCloud: true, cloudRefuses: true });
  await app.tapButtons("Settings", "Sync, Sync paused");

  await app.fillField("Password", SYNC_LOGIN.password);
  await app.tapControl("Save password");

  await expect(app.getControl("Up to date", "heading")).toBeVisible();
});
