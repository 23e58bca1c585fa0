import { mergeVersions } from "../../features/diary/mergeVersions";
import { migrateRecord } from "../../features/store/migrations";
import { buildRecordSet } from "../../features/store/records";
import { InvalidRecordError, parseRecordSet } from "../../features/store/schema";

const buildId = (digit) => `00000000-0000-4000-8000-00000000000${digit}`;

const VERSION_1_ENTRY = {
  id: buildId(0),
  updatedAt: "2027-01-01T20:00:00.000Z",
  entryDate: "2027-01-01",
  createdAt: "2027-01-01T20:00:00.000Z",
  title: "",
  body: "short",
  mood: null,
  wantsReply: false,
  coverPhotoId: null,
  deleted: false,
  deletedAt: null,
  trashReason: null,
  revisionIds: [buildId(1)]
};

function parseVersion1Entries(entries) {
  return parseRecordSet({ ...buildRecordSet(() => []), entries }, 1).entries;
}

test("unsynced version 1 changes to the text and, later, the mood both stay", () => {
  const lengthened = { body: "longer", revisionIds: [buildId(1), buildId(2)] };
  const versions = parseVersion1Entries([
    { ...VERSION_1_ENTRY, ...lengthened, updatedAt: "2027-01-02T20:00:00.000Z" },
    { ...VERSION_1_ENTRY, mood: "calm", updatedAt: "2027-01-03T20:00:00.000Z" }
  ]);

  expect(mergeVersions("entries", versions)).toMatchObject({ body: "longer", mood: "calm" });
});

test("a version 1 tombstone still erases its entry", () => {
  const { id, revisionIds } = VERSION_1_ENTRY;
  const updatedAt = "2027-01-02T20:00:00.000Z";
  const versions = parseVersion1Entries([
    VERSION_1_ENTRY,
    { id, updatedAt, deleted: true, purged: true, revisionIds }
  ]);

  expect(mergeVersions("entries", versions)).toMatchObject({ purged: true, isExpired: false });
});

test("a record of the current version is left as it is", () => {
  const entry = { ...VERSION_1_ENTRY, answeredLetterId: buildId(3) };

  expect(migrateRecord("entries", entry, 2)).toBe(entry);
});

test.each([null, 7, "text", { purged: true }])("%j is an invalid version 1 record", (input) => {
  expect(() => parseVersion1Entries([input])).toThrow(InvalidRecordError);
});
