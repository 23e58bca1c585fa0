import { zipFiles } from "../backups";

// A diary as release 1.0.0 stored it. Every history starts from it.

const CREATED_AT = "2027-01-01T20:00:00.000Z";
const EDITED_AT = "2027-01-03T20:00:00.000Z";
const PHOTO_CONTENT = "photo-0.";

const buildId = (digit) => `00000000-0000-4000-8000-00000000000${digit}`;

const ENTRY = {
  id: buildId(1),
  updatedAt: CREATED_AT,
  entryDate: "2027-01-01",
  createdAt: CREATED_AT,
  title: "",
  body: "first version 1 text",
  mood: "calm",
  wantsReply: true,
  coverPhotoId: buildId(2),
  deleted: false,
  deletedAt: null,
  trashReason: null,
  revisionIds: [buildId(3)]
};
const EDITED_ENTRY = {
  ...ENTRY,
  updatedAt: EDITED_AT,
  body: "second version 1 text",
  revisionIds: [buildId(3), buildId(4)]
};
const PHOTO = {
  id: buildId(2),
  updatedAt: CREATED_AT,
  entryId: ENTRY.id,
  fileName: `${buildId(2)}.jpg`,
  width: 4,
  height: 3,
  size: "large",
  position: "above",
  order: 0
};
const PEN_PAL = {
  id: buildId(5),
  updatedAt: CREATED_AT,
  name: "pal-0.",
  character: "",
  tone: "wise",
  isPreset: false,
  createdAt: CREATED_AT
};
const LETTER = {
  id: ENTRY.id,
  updatedAt: "2027-01-02T08:00:00.000Z",
  entryId: ENTRY.id,
  penPalId: PEN_PAL.id,
  penPalName: "Wren",
  body: "letter-0.",
  note: "",
  state: "delivered",
  dueAt: "2027-01-02T08:00:00.000Z",
  deliveredAt: "2027-01-02T08:00:00.000Z",
  readAt: null,
  attempts: 0
};

/** The edit that only the first device has. */
export const VERSION_1_EDIT = {
  type: "edit",
  entryId: ENTRY.id,
  body: EDITED_ENTRY.body,
  releasedItems: [ENTRY.body]
};

function buildRecords(entry) {
  const emptyTables = { memories: [], settings: [] };
  return {
    entries: [entry],
    photos: [PHOTO],
    penPals: [PEN_PAL],
    letters: [LETTER],
    ...emptyTables
  };
}

export async function writeVersion1Store({ storage, files }, { isEdited }) {
  const rows = Object.entries(buildRecords(isEdited ? EDITED_ENTRY : ENTRY)).flatMap(
    ([tableName, records]) =>
      records.map((value) => [
        `${tableName}/${value.id}`,
        JSON.stringify({ value, isUnsent: true })
      ])
  );
  await storage.setMany({
    "meta/formatVersion": "1",
    "local/isInstalled": JSON.stringify({ value: true, isUnsent: false }),
    ...Object.fromEntries(rows)
  });
  await files.writeBytes(`photos/${PHOTO.fileName}`, new TextEncoder().encode(PHOTO_CONTENT));
}

export async function createVersion1Backup() {
  const header = { app: "dear-morrow", formatVersion: 1, createdAt: EDITED_AT, absentFiles: [] };
  const bytes = await zipFiles({
    "data.json": JSON.stringify({ ...header, ...buildRecords(ENTRY) }),
    [`photos/${PHOTO.fileName}`]: PHOTO_CONTENT
  });
  const { id, body, mood } = ENTRY;
  const entry = { id, body, mood, isTrashed: false, photos: [PHOTO_CONTENT], letter: LETTER.body };
  return { bytes, view: { entries: [entry], penPals: [{ id: PEN_PAL.id, name: PEN_PAL.name }] } };
}
