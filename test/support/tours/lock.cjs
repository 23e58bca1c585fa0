const { OTHER_PASSCODE, PASSCODE } = require("../../../dev/testLogins.cjs");

async function tourLock(app, visitScreen) {
  await app.tapControl("Settings");
  await app.tapControl("Lock", "switch");
  await app.enterPasscode(PASSCODE);
  await visitScreen("passcode");
  await app.tapButtons("Continue", ...PASSCODE);
  await visitScreen("recovery-code");
  await app.tapButtons("I've written it down", /^Backup/, "Export a backup");
  await visitScreen("owner-confirmation");
  await app.relaunchApp();
  await visitScreen("lock");
  await app.tapControl("Forgot passcode?");
  await visitScreen("lock-recovery");
  await app.tapButtons("Back to the passcode", ...OTHER_PASSCODE.repeat(5));
  await visitScreen("lock-wait");
}

module.exports = [tourLock];
