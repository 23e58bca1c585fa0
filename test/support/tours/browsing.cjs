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

module.exports = [tourBrowsing];
