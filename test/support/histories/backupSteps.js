import assert from "node:assert";
import { isDeepStrictEqual } from "node:util";
import { createBackupBytes, restoreBackupBytes } from "../backups";
import { omitTrash, readView } from "./diaryView";

/** The live entries and the pals. Letters are left out, because one can arrive at any time. */
function summarizeView(view) {
  const { entries, penPals } = omitTrash(view);
  return { entries: entries.map((entry) => ({ ...entry, letter: null })), penPals };
}

/** The entries and pals that `device` has or has had. */
function listKnownIds({ store }) {
  return [...store.listRecords("entries"), ...store.listRecords("penPals")].map(({ id }) => id);
}

function filterSummary({ entries, penPals }, ids) {
  const isListed = ({ id }) => ids.includes(id);
  return { entries: entries.filter(isListed), penPals: penPals.filter(isListed) };
}

function hasAllPhotoFiles({ store, disk }) {
  return store
    .listRecords("photos")
    .every((photo) => photo.purged || disk.contents.has(`photos/${photo.fileName}`));
}

function selectBackup({ simulation, value }) {
  return simulation.backups[value % simulation.backups.length];
}

async function exportBackup({ device, deviceIndex, simulation }) {
  // A photo that is still to be downloaded is not in the view, so a restore could not be checked.
  if (!hasAllPhotoFiles(device)) return;
  simulation.backups.push({
    deviceIndex,
    view: readView(device),
    bytes: await createBackupBytes(device)
  });
}

async function replaceAll(context) {
  const { device } = context;
  const backup = selectBackup(context);
  const replacedIds = listKnownIds(device);
  await restoreBackupBytes(device, backup.bytes, "replace");
  context.simulation.replacedIds.push(...listKnownIds(device));
  assert.deepEqual(summarizeView(readView(device)), summarizeView(backup.view));
  return { type: "replace", replacedIds };
}

async function mergeBackup(context) {
  await restoreBackupBytes(context.device, selectBackup(context).bytes, "merge");
}

export const BACKUP_STEPS = { exportBackup, replaceAll, mergeBackup };

/** Export, Replace all by mistake, perhaps a month with sync, then Merge the export. */
export async function undoReplaceAll(simulation, deviceIndex, value) {
  const { devices, backups, replacedIds } = simulation;
  const lastsAMonth = value % 3 === 0;
  const mistakenIndex = value % backups.length;
  const mistakenBackup = backups[mistakenIndex];
  const readSummaries = () => devices.map((device) => summarizeView(readView(device)));
  await simulation.restartDevice(deviceIndex);
  // Another device's backup is only certain to be the older one after a sync.
  const isForeignBackup = (mistakenBackup.deviceIndex ?? deviceIndex) !== deviceIndex;
  if (lastsAMonth || isForeignBackup) await simulation.syncUntilConverged();
  if (!hasAllPhotoFiles(devices[deviceIndex])) return;
  // Until an entry has expired everywhere, a trash can hold text that this device has not seen.
  const views = devices.map(readView);
  if (lastsAMonth && !views.every((view) => isDeepStrictEqual(view, views[0]))) return;
  // A Merge removes nothing that only the mistaken backup had, and repeats no earlier Replace all.
  const checkedIds = listKnownIds(devices[deviceIndex]).filter((id) => !replacedIds.includes(id));
  const expectedSummary = filterSummary(readSummaries()[deviceIndex], checkedIds);

  await simulation.runStep(deviceIndex, exportBackup);
  await simulation.runStep(deviceIndex, replaceAll, mistakenIndex);
  if (lastsAMonth) {
    await simulation.syncUntilConverged();
    const mistakenSummary = summarizeView(mistakenBackup.view);
    readSummaries().forEach((summary) => assert.deepEqual(summary, mistakenSummary));
    await simulation.advanceDays(31, [...devices.keys()]);
  }
  await simulation.runStep(deviceIndex, mergeBackup, backups.length - 1);
  assert.deepEqual(filterSummary(readSummaries()[deviceIndex], checkedIds), expectedSummary);
}
