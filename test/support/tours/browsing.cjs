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
  await app.tapControl("Year");
  await visitScreen("year");
  await app.tapControl(/choose a year$/);
  await visitScreen("year-chooser");
  await app.tapControl("Close");
  await app.openTab("Search");
  await visitScreen("search-idle");
  await app.fillField("Search entries", "tea");
  await visitScreen("search");
  await app.fillField("Search entries", "zebra");
  await visitScreen("search-nothing");
}

async function tourPastPages(app, visitScreen) {
  const now = await app.callDev("getNow");
  const entryDate = `${Number(now.slice(0, 4)) - 4}${now.slice(4, 10)}`;
  const body = "The first night in the new flat. No curtains yet, so I watched the trains.";
  await app.callDev("addEntries", [{ entryDate, body, mood: "happy" }]);
  await app.getControl(/^From you, four years ago/).waitFor();
  await visitScreen("index-past-pages");
}

module.exports = [tourBrowsing, tourPastPages];
