async function skipDays(app, dayCount) {
  const instant = new Date(await app.callDev("getNow"));
  instant.setDate(instant.getDate() + dayCount);
  return app.callDev("skipTo", instant.toISOString());
}

async function tourLetters(app, visitScreen) {
  await app.tapControl(/^Mailbox/);
  await visitScreen("mailbox");
  await app.tapControl(/In reply to “Soup, again”/);
  await app.getControl("A letter from Fern", "heading").waitFor();
  await visitScreen("letter");
  await app.tapControl("Write back");
  await app.fillField("Entry text", "Took the pot back, full of plums. She made me stay for tea.");
  await visitScreen("write-back");
  await app.tapControl(/^Choose a pen pal/);
  await visitScreen("pal-chooser");
  await app.tapControl(/^Fern/, "radio");
  await app.saveEntry();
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

async function tourMemory(app, visitScreen) {
  await app.tapButtons("Settings", /^Pen pals/, "What your pal should know");
  await visitScreen("about-me");
  await app.tapButtons("Back", "What Fern remembers", /saved the good mug/);
  await visitScreen("memory-menu");
  await app.tapControl("Keep for good");
  await visitScreen("memory");
  await app.tapButtons(/long-delayed call/, "Forget");
  await visitScreen("memory-forget");
  await app.openPath("/?diary=empty");
  await app.tapControl("Mailbox");
  await visitScreen("mailbox-empty");
  await app.tapButtons("Pen pals", "What Sunny remembers");
  await visitScreen("memory-empty");
}

async function tourSupport(app, visitScreen) {
  await app.writeEntry({ body: "I don't think I want to be here any more.", mood: "Sad" });
  await visitScreen("support-cover");
  await app.getCurrentCover().tap({ position: { x: 60, y: 20 } });
  await visitScreen("support-page");
  await app.tapControl("Find someone to talk to");
  await visitScreen("support");
  await app.tapButtons("Back", "Back", "Settings");
  await app.tapControl("Letters", "switch");
  await visitScreen("letters-off");
}

module.exports = [tourLetters, tourPenPals, tourMemory, tourSupport];
