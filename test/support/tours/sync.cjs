async function tourSync(app, visitScreen) {
  await app.openPath("/settings/sync");
  await visitScreen("sync-setup");
  await app.callDev("setFlags", { usesFakeCloud: true, cloudFails: true });
  await visitScreen("sync-paused");
  await app.callDev("setFlags", { cloudFails: false });
  await visitScreen("sync");
}

module.exports = [tourSync];
