const { randomUUID } = require("node:crypto");
const { readFile } = require("node:fs/promises");
const JSZip = require("jszip");

/** The backup at `path` as another device might have it: other text, and photos that got lost. */
async function buildDivergedBackup(path) {
  const zip = await JSZip.loadAsync(await readFile(path));
  const data = JSON.parse(await zip.file("data.json").async("string"));
  const entries = data.entries.slice(0, 5);
  for (const entry of entries.slice(0, 2)) {
    Object.assign(entry, {
      body: `Written on the train. ${entry.body}`,
      revisionIds: [randomUUID()],
      updatedAt: data.createdAt
    });
  }
  for (const entry of entries) {
    const id = randomUUID();
    data.photos.push({ ...data.photos[0], id, fileName: `${id}.jpg`, entryId: entry.id });
  }
  zip.file("data.json", Buffer.from(JSON.stringify(data)));
  const buffer = await zip.generateAsync({ type: "nodebuffer" });
  return { name: "backup.zip", mimeType: "application/zip", buffer };
}

async function tourBackup(app, visitScreen) {
  await app.tapButtons("Settings", /^Backup/);
  await visitScreen("backup");
  await app.chooseFiles("Restore from a backup", await app.exportBackup());
  await app.getControl("Merge").waitFor();
  await visitScreen("restore");
  await app.tapControl("Cancel");
  await app.chooseFiles("Restore from a backup", "assets/icon.png");
  await app.getText("Backup couldn't be read").waitFor();
  await visitScreen("restore-failed");
}

async function tourConflicts(app, visitScreen) {
  await app.tapButtons("Settings", /^Backup/);
  const backupFile = await buildDivergedBackup(await app.exportBackup());
  await app.chooseFiles("Restore from a backup", backupFile);
  await app.getControl("Merge").waitFor();
  await visitScreen("restore-lost-photos");
  await app.tapControl("Merge");
  await app.getText("Your backup is restored").waitFor();
  await visitScreen("restore-summary");
  await app.relaunchApp();
  await app.getControl(/changed in two places/).waitFor();
  await visitScreen("conflict-notice");
  await app.tapControl(/changed in two places/);
  await visitScreen("trash-conflicts");
  await app.tapControl("Restore all");
  await visitScreen("restore-all");
}

module.exports = [tourBackup, tourConflicts];
