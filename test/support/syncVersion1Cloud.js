import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { decodeText, encodeText } from "../../utils/bytes";

const FIXTURE_DIRECTORY = path.join(__dirname, "../fixtures/v1/cloud");
export const BODY = "Tea at the café 🌙\nكان يوما جميلا.\n今日は晴れ。";
export const MARKER_PATH = "batches/00000000-0000-0000-0000-000000000000.json";
export const LATE_BATCH_PATH = "batches/11111111-1111-4111-8111-111111111111.json";

function readFixtureFiles(directory) {
  return readdirSync(path.join(FIXTURE_DIRECTORY, directory)).map((name) => [
    `${directory}/${name}`,
    Uint8Array.from(readFileSync(path.join(FIXTURE_DIRECTORY, directory, name)))
  ]);
}

export const [PLAIN_BATCH] = readFixtureFiles("batches");
export const PLAIN_PHOTOS = readFixtureFiles("photos");
export const createPlainCloud = () => new Map([PLAIN_BATCH, ...PLAIN_PHOTOS]);

/** A version 1 batch with one more entry. */
export function buildLateBatch() {
  const batch = JSON.parse(decodeText(PLAIN_BATCH[1]));
  const id = "22222222-2222-4222-8222-222222222222";
  const entry = batch.records.entries.find(({ body }) => body === BODY);
  batch.records.entries.push({ ...entry, id, revisionIds: [id], coverPhotoId: null, body: "late" });
  return encodeText(JSON.stringify(batch));
}
