async function skipDays(app, dayCount) {
  const instant = new Date(await app.callDev("getNow"));
  instant.setDate(instant.getDate() + dayCount);
  return app.callDev("skipTo", instant.toISOString());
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
  await app.tapButtons("Settings", /^Pen pals/, "New pal");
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

module.exports = [tourLetters, tourPenPals];
