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

module.exports = [tourWriting];
