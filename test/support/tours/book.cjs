async function tourBook(app, visitScreen) {
  await app.tapButtons(/^The long way home/, "More", "Share this page");
  await visitScreen("share-page");
  await app.relaunchApp();
  await app.tapButtons("Settings", "Make a book");
  await visitScreen("book");
  await Promise.all([app.page.waitForEvent("download"), app.tapControl("Make the book")]);
  await app.tapControl("Range", "radio");
  await visitScreen("book-range");
  const entries = Array(800).fill({ entryDate: "2020-06-01", body: "A line" });
  await app.callDev("addEntries", entries);
  await app.openPath("/settings/book");
  await app.tapControl("Range", "radio");
  await app.getControl(/^Volume 2/).scrollIntoViewIfNeeded();
  await visitScreen("book-volumes");
  await app.openPath("/?diary=empty");
  await app.tapButtons("Settings", "Make a book");
  await visitScreen("book-empty");
}

module.exports = [tourBook];
