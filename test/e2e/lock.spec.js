import { OTHER_PASSCODE, PASSCODE } from "../../dev/testLogins.cjs";
import { expect, test } from "../support/e2eFixtures";
import { createJpegFiles } from "../support/images";

const LOCK_SCREEN_TEXT = /^Dear Morrow\s+Enter your passcode[\s\d\p{Co}]+Forgot passcode\?$/u;

async function expectOnlyLockScreen({ page }) {
  await expect(page.locator("#root")).toHaveText(LOCK_SCREEN_TEXT, { useInnerText: true });
  await expect(page.locator("img:visible")).toHaveCount(0);
  expect(await page.locator("#root").ariaSnapshot()).not.toMatch(/Secret|dialog|alert/);
}

test("the Editor's text and photo are intact after a wrong and a right code", async ({
  app,
  page
}) => {
  const body = "word ".repeat(100);
  await app.enableLock(PASSCODE);
  await app.startEntry({ body, photos: await createJpegFiles(page, ["red"]) });

  await app.leaveAndResume();
  await app.enterPasscode(OTHER_PASSCODE + PASSCODE);

  await expect(app.getControl("Entry text", "textbox")).toHaveValue(body);
  await expect(app.getControl("Photo 1")).toBeVisible();
});

test.describe("while locked, nothing shows of", () => {
  test.beforeEach(async ({ app }) => {
    await app.callDev("addEntries", [
      { entryDate: "2027-01-06", title: "Secret", scenes: ["sea"] }
    ]);
    await app.enableLock(PASSCODE);
  });

  const BUTTON_PATHS = {
    "an open dialog": [/^Secret/, "More", "Delete"],
    "the zoom viewer": [/^Secret/, "Open photo 1 of 1"],
    "a toast": [/^Secret/, "More", "Delete", "Delete"]
  };
  for (const [name, buttonNames] of Object.entries(BUTTON_PATHS)) {
    test(name, async ({ app }) => {
      await app.tapButtons(...buttonNames);

      await app.leaveAndResume();

      await expectOnlyLockScreen(app);
    });
  }

  test("a linked entry", async ({ app }) => {
    await app.openPath(`/entry/${(await app.callDev("records")).entries[0].id}`);

    await expectOnlyLockScreen(app);
  });
});

test("the recovery code allows a new passcode", async ({ app }) => {
  const recoveryCode = await app.enableLock(PASSCODE);
  await app.relaunchApp();

  await app.tapControl("Forgot passcode?");
  await app.fillField("Recovery code", recoveryCode);
  await app.tapButtons("Continue", ...OTHER_PASSCODE, "Continue", ...OTHER_PASSCODE);
  await app.tapControl("I've written it down");
  await app.leaveAndResume();
  await app.enterPasscode(OTHER_PASSCODE);

  await expect(app.getControl("New entry")).toBeVisible();
});

test("turning the lock off needs the passcode", async ({ app }) => {
  await app.enableLock(PASSCODE);
  await app.tapControl("Settings");

  await app.tapControl("Lock", "switch");
  await app.enterPasscode(OTHER_PASSCODE);
  await expect(app.getText("That isn't your passcode")).toBeVisible();
  await app.enterPasscode(PASSCODE);

  await expect(app.getControl("Lock", "switch")).not.toBeChecked();
});

test("a wrong passcode turns the prompt to the danger color", async ({ app }) => {
  await app.enableLock(PASSCODE);
  await app.leaveAndResume();

  await app.enterPasscode(OTHER_PASSCODE);

  await expect(app.getText("That isn't your passcode")).toHaveCSS("color", "rgb(169, 50, 38)");
});
