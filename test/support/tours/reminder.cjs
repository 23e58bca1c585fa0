async function tourReminder(app, visitScreen) {
  await app.tapControl("Settings");
  await app.tapControl("Evening reminder", "switch");
  await visitScreen("reminder-time");
  await app.callDev("setFlags", { deniesNotifications: true });
  await app.tapControl("Remind me");
  await app.getControl("Allow notifications").scrollIntoViewIfNeeded();
  await visitScreen("reminder-denied");
}

module.exports = [tourReminder];
