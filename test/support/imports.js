import { commitImport } from "../../features/import/commitImport";
import { discardPickedFile, receivePickedFile } from "../../features/import/pickedFile";
import { planImport } from "../../features/import/planImport";
import { readDiary } from "../../features/import/readDiary";
import { zipFiles } from "./backups";
import { createCachedFile, launchRuntime, listPhotoContents } from "./testRuntime";

// A `file` is `{ name, content }`, or `{ zip: { [path]: content } }`. Content is text or bytes.

/** Resolves to the format that the picker recognises. */
export async function pickFile(runtime, { name = "export.zip", content, zip }) {
  const bytes = zip ? await zipFiles(zip, { compression: "DEFLATE" }) : content;
  return receivePickedFile(runtime, { name, uri: await createCachedFile(runtime, bytes) });
}

export async function readPickedFile(runtime, file) {
  await pickFile(runtime, file);
  return readDiary(runtime, file.name ?? "export.zip");
}

/** `dateOrder` answers the question about day and month, which otherwise fails the test. */
export async function planFile(runtime, file, dateOrder) {
  const diary = await readPickedFile(runtime, file);
  if (diary.ambiguousDate && !dateOrder) {
    throw new Error(`dateOrder is required: ambiguousDate=${diary.ambiguousDate.text}`);
  }
  return planImport(runtime, { dateOrder, ...diary });
}

export async function importFile(runtime, file, dateOrder) {
  const plan = await planFile(runtime, file, dateOrder);
  const outcome = await commitImport(runtime, plan);
  await discardPickedFile(runtime);
  return { ...outcome, counts: plan.counts };
}

/** The live pages, oldest first, with the content of each photo file. */
export function listPages(runtime) {
  return [...runtime.store.getTimeline()].reverse().map(({ id, entryDate, title, body, mood }) => {
    return { entryDate, title, body, mood, photos: listPhotoContents(runtime, id) };
  });
}

/** Imports `file` on a new device, and resolves to the outcome with its `pages`. */
export async function importOnNewDevice(file, dateOrder) {
  const runtime = await launchRuntime();
  const outcome = await importFile(runtime, file, dateOrder);
  return { ...outcome, pages: listPages(runtime) };
}
