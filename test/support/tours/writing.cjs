async function tourWriting(app, visitScreen) {
  await app.tapControl(/^A clean page/);
  await visitScreen("detail");
  await app.tapControl("Open photo 2 of 3");
  await visitScreen("zoom");
  await app.tapButtons("Close photo", "Edit", "Photo 1");
  await visitScreen("editor");
  await app.tapControl("Remove photo");
  await visitScreen("photo-removed");
  await app.tapButtons("Undo", /^Date/);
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

async function tourDrafts(app, visitScreen) {
  const nextLateNight = await app.page.evaluate(() =>
    new Date(new Date().setHours(25, 30)).toISOString()
  );
  await app.callDev("skipTo", nextLateNight);
  await app.startEntry({ body: "Too wide awake to sleep, so I got up and made toast." });
  await visitScreen("editor-late-night");
  await app.tapButtons(/^Still /, "Close", "Finish later");
  await app.startEntry({ title: "Things to tell Mira" });
  await app.tapButtons("Close", "Finish later", /^2 unfinished pages/);
  await visitScreen("drafts");
  await app.tapControl(/^Too wide awake/);
  await visitScreen("draft-resumed");
}

module.exports = [tourWriting, tourDrafts];
