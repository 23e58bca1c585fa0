const { keepShownKey, submitKey } = require("../syncDriver.cjs");

async function tourSync(app, visitScreen) {
  await app.openPath("/settings/sync");
  await visitScreen("sync-setup");

  await app.openPath("/");
  await app.callDev("setFlags", { usesFakeCloud: true, cloudAsksForKey: true });
  await visitScreen("sync-key-notice");
  await app.tapControl(/Sync is waiting for you/);
  await visitScreen("sync-new-key");
  await keepShownKey(app);
  await app.getControl("Up to date", "heading").waitFor();
  await visitScreen("sync");
  await app.tapControl("Show my diary key");
  await visitScreen("sync-show-key");
  await app.tapControl("Done");

  await app.callDev("setFlags", { cloudFails: true });
  await visitScreen("sync-paused");
  await app.callDev("setFlags", { cloudFails: false, cloudRefuses: true });
  await visitScreen("sync-password");
  await app.callDev("addEntries", [
    { entryDate: "2020-06-01", body: "By the sea", scenes: ["dunes"] }
  ]);
  await app.callDev("setFlags", { cloudRefuses: false, cloudMaxUploadBytes: 5000 });
  await visitScreen("sync-incomplete");

  await app.tapButtons("Disconnect", "Disconnect");
  await app.getControl("Connect").waitFor();
  await app.callDev("setFlags", { usesFakeCloud: true });
  await submitKey(app, "4F7K 9QXM 2B");
  await visitScreen("sync-enter-key");
  await app.tapControl("I've lost my key");
  await visitScreen("sync-new-copy");
}

module.exports = [tourSync];
