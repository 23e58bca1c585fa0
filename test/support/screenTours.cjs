const { OTHER_PASSCODE, PASSCODE } = require("../../dev/testLogins.cjs");

// Each tour starts on Index of the sample diary and calls `visitScreen(name)` on every screen and
// state that it reaches. Together they cover the app for the screenshots and the audits.

async function skipDays(app, dayCount) {
  const instant = new Date(await app.callDev("getNow"));
  instant.setDate(instant.getDate() + dayCount);
  return app.callDev("skipTo", instant.toISOString());
}

async function tourBrowsing(app, visitScreen) {
  await visitScreen("index");
  for (const name of ["Cover", "Gallery", "Calendar"]) {
    await app.openTab(name);
    await visitScreen(name.toLowerCase());
  }
  await app.tapControl("Previous month");
  await app
    .getControl(/1 entry/, "radio")
    .last()
    .tap();
  await visitScreen("calendar-day");
  await app.holdControl(/^\w+ \d{4}$/);
  await visitScreen("month-chooser");
  await app.tapControl("Close");
  await app.openTab("Search");
  await visitScreen("search-idle");
  await app.fillField("Search entries", "cafe");
  await visitScreen("search");
  await app.tapControl("Angry", "checkbox");
  await visitScreen("search-nothing");
}

async function tourWriting(app, visitScreen) {
  await app.tapControl(/^A clean page/);
  await visitScreen("detail");
  await app.tapControl("Open photo 2 of 3");
  await visitScreen("zoom");
  await app.tapButtons("Close photo", "Edit");
  await visitScreen("editor");
  await app.tapControl(/^Date/);
  await visitScreen("date-picker");
  await app.tapButtons("Today", "Close");
  await visitScreen("discard");
  await app.callDev("setFlags", { deniesPhotos: true });
  await app.tapButtons("Keep writing", "Add photos");
  await visitScreen("photos-denied");
  await app.callDev("setFlags", { isDiskFull: true });
  await app.tapButtons("Not now", "Save");
  await visitScreen("save-failed");
}

async function tourLetters(app, visitScreen) {
  await app.tapControl(/^Soup, again/);
  await app.getControl("A letter from Fern", "heading").waitFor();
  await visitScreen("letter");
  await app.relaunchApp();
  await app.writeEntry({ body: "Took the pot back, full of plums. She made me stay for tea." });
  await visitScreen("cover-untitled");
  await app.getCurrentCover().tap();
  await visitScreen("letter-pending");
  await app.callDev("setFlags", { writerThrows: true });
  await skipDays(app, 2);
  await visitScreen("letter-delayed");
  while (!(await app.getText("This letter couldn't be written").isVisible())) {
    await app.tapControl("Try again");
    await skipDays(app, 0);
  }
  await visitScreen("letter-failed");
  await app.callDev("setFlags", { writerHangs: true });
  await app.tapControl("Try again");
  await visitScreen("letter-writing");
}

async function tourPenPals(app, visitScreen) {
  await app.tapControl("Settings");
  await visitScreen("settings");
  await app.tapControl(/^About/);
  await visitScreen("about");
  await app.tapButtons("Back", /^Pen pals/, "New pal");
  await app.fillField("Name", "Captain Moss");
  await app.fillField("Character", "A retired lighthouse keeper.");
  await app.tapControl("Wise", "radio");
  await visitScreen("pal-form");
  await app.tapControl("Save");
  await visitScreen("pen-pals");
  await app.tapControl(/^Fern, /);
  await visitScreen("pal-letters");
  await app.callDev("setFlags", { isWriterUnsupported: true });
  await app.tapControl("Back");
  await visitScreen("pen-pals-unsupported");
}

async function tourLock(app, visitScreen) {
  await app.tapControl("Settings");
  await app.tapControl("Lock", "switch");
  await app.enterPasscode(PASSCODE);
  await visitScreen("passcode");
  await app.tapButtons("Continue", ...PASSCODE);
  await visitScreen("recovery-code");
  await app.relaunchApp();
  await visitScreen("lock");
  await app.tapControl("Forgot passcode?");
  await visitScreen("lock-recovery");
  await app.tapButtons("Back to the passcode", ...OTHER_PASSCODE.repeat(5));
  await visitScreen("lock-wait");
}

async function tourCopies(app, visitScreen) {
  await app.tapButtons("Settings", /^Backup/);
  await visitScreen("backup");
  await app.chooseFiles("Restore from a backup", await app.exportBackup());
  await app.getControl("Merge").waitFor();
  await visitScreen("restore");
  await app.tapControl("Cancel");
  await app.chooseFiles("Restore from a backup", "package.json");
  await visitScreen("restore-failed");
  await app.openPath("/settings/sync");
  await visitScreen("sync-setup");
  await app.callDev("setFlags", { usesFakeCloud: true, cloudFails: true });
  await visitScreen("sync-paused");
  await app.callDev("setFlags", { cloudFails: false });
  await visitScreen("sync");
}

async function tourEmptyStates(app, visitScreen) {
  await app.tapButtons(/^First day back/, "More");
  await visitScreen("entry-menu");
  await app.tapButtons("Delete", "Delete");
  await visitScreen("undo");
  await app.openPath("/settings/trash");
  await visitScreen("trash");
  await app.openPath("/?diary=empty");
  await visitScreen("empty-diary");
  await app.openPath("/settings/trash");
  await visitScreen("trash-empty");
  await app.openPath("/nowhere");
  await visitScreen("not-found");
  await app.callDev("setFlags", { failsReads: true });
  await app.relaunchApp();
  await visitScreen("read-failed");
}

const SCREEN_TOURS = [
  tourBrowsing,
  tourWriting,
  tourLetters,
  tourPenPals,
  tourLock,
  tourCopies,
  tourEmptyStates
];

// Longer than any of the app's animations.
const SETTLE_DURATION_MS = 450;

async function runScreenTour(tour, app, inspectScreen) {
  await app.openPath("/?diary=sample");
  await tour(app, async (name) => {
    await app.page.waitForTimeout(SETTLE_DURATION_MS);
    await inspectScreen(name);
  });
}

module.exports = { runScreenTour, SCREEN_TOURS };
