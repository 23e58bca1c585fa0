const { insertIntoAppDelegate } = require("./insertIntoAppDelegate");

// AsyncStorage's folder for the database that device/storage.js names.
const DATABASE_PATH = "async-storage/databases/dear-morrow";

function buildMethod(bundleIdentifier) {
  return `  public override func applicationDidEnterBackground(_ application: UIApplication) {
    var directory = URL.applicationSupportDirectory
      .appendingPathComponent("${bundleIdentifier}/${DATABASE_PATH}", isDirectory: true)
    var values = URLResourceValues()
    values.isExcludedFromBackup = false
    try? directory.setResourceValues(values)
    super.applicationDidEnterBackground(application)
  }`;
}

/**
 * AsyncStorage tries to exclude its database from device backups whenever it opens it. In 3.2.1
 * that fails, because its URL has no file scheme. Once that is fixed, a restored iPhone would have
 * photos and no text, so the app clears the flag each time it leaves the foreground.
 */
module.exports = function withIosDatabaseBackup(config) {
  return insertIntoAppDelegate(config, {
    tag: "database-backup",
    code: buildMethod(config.ios.bundleIdentifier),
    before: /public override func application\(/
  });
};
