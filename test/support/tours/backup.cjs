async function tourBackup(app, visitScreen) {
  await app.tapButtons("Settings", /^Backup/);
  await visitScreen("backup");
  await app.chooseFiles("Restore from a backup", await app.exportBackup());
  await app.getControl("Merge").waitFor();
  await visitScreen("restore");
  await app.tapControl("Cancel");
  await app.chooseFiles("Restore from a backup", "package.json");
  await visitScreen("restore-failed");
}

module.exports = [tourBackup];
