async function tourSettings(app, visitScreen) {
  await app.tapControl("Settings");
  await visitScreen("settings");
  await app.tapControl(/^About/);
  await visitScreen("about");
  await app.tapControl("Problem report");
  await visitScreen("report-empty");
  await app.tapButtons("Back", "Back");
  await app.callDev("setFlags", { isDiskFull: true });
  await app.tapControl("Sage", "radio");
  await app.tapButtons(/^About/, "Problem report");
  await visitScreen("report");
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

module.exports = [tourSettings, tourEmptyStates];
