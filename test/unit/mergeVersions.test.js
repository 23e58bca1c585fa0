import fc from "fast-check";
import { dropSupersededVersions, mergeVersions } from "../../features/diary/mergeVersions";
import { buildRecordSet } from "../../features/store/records";
import { parseRecord } from "../../features/store/schema";

const RUN_OPTIONS = { seed: 3, numRuns: 400 };
const PART_NAMES = ["text", "date", "mood", "cover", "reply", "answer", "trash", "existence"];
const TIMESTAMPS = ["2027-01-01T00:00:00.000Z", "2027-01-02T00:00:00.000Z"];

const buildId = (digit) => `00000000-0000-4000-8000-00000000000${digit}`;
const mergeEntries = (...versions) => mergeVersions("entries", versions);

/** The last of `revisions` determines the text. */
function buildEntry({ revisions, ...fields }) {
  return parseRecord("entries", {
    id: buildId(0),
    updatedAt: TIMESTAMPS[0],
    entryDate: "2027-01-01",
    createdAt: TIMESTAMPS[0],
    title: "",
    body: `text ${revisions.at(-1)}`,
    mood: null,
    wantsReply: false,
    coverPhotoId: null,
    deleted: false,
    deletedAt: null,
    trashReason: null,
    revisionIds: revisions.map(buildId),
    photoIds: [],
    ...fields
  });
}

// Few distinct values, so that ties are common.
const version = fc.record({
  updatedAt: fc.constantFrom(...TIMESTAMPS),
  rank: fc.constantFrom(undefined, undefined, `${TIMESTAMPS[1]}+`)
});
const SHARED_FIELDS = {
  revisions: fc.shuffledSubarray([1, 2, 3], { minLength: 1 }),
  partVersions: fc.record(Object.fromEntries(PART_NAMES.map((name) => [name, version])))
};
const content = fc
  .record({
    ...SHARED_FIELDS,
    createdAt: fc.constantFrom(...TIMESTAMPS),
    mood: fc.constantFrom(null, "calm", "sad"),
    deleted: fc.boolean()
  })
  .map(buildEntry);
const tombstone = fc
  .record({ ...SHARED_FIELDS, isExpired: fc.boolean() })
  .map((fields) => buildEntry({ ...fields, deleted: true, purged: true }));
const anyEntry = fc.oneof(content, tombstone);

function assertForEntryTriples(arbitrary, checkEntries) {
  fc.assert(fc.property(arbitrary, arbitrary, arbitrary, checkEntries), RUN_OPTIONS);
}

describe("the merge of an entry", () => {
  test("is commutative", () => {
    assertForEntryTriples(anyEntry, (first, second, third) => {
      expect(mergeEntries(third, first, second)).toEqual(mergeEntries(second, first, third));
    });
  });

  test("is idempotent", () => {
    assertForEntryTriples(anyEntry, (first, second, third) => {
      const merged = mergeEntries(first, second, third);
      expect(mergeEntries(merged, first, second, third)).toEqual(merged);
    });
  });

  // A mix cannot be: content that a tombstone has erased is not there for a later edit to revive.
  test.each([
    ["contents", content],
    ["tombstones", tombstone]
  ])("is associative over %s", (_kind, arbitrary) => {
    assertForEntryTriples(arbitrary, (first, second, third) => {
      expect(mergeEntries(mergeEntries(first, second), third)).toEqual(
        mergeEntries(first, mergeEntries(second, third))
      );
    });
  });

  test("is erased or not whatever the grouping", () => {
    const isDeletedForGood = (entry) => entry.isExpired === false;
    assertForEntryTriples(anyEntry, (first, second, third) => {
      expect(isDeletedForGood(mergeEntries(mergeEntries(first, second), third))).toBe(
        isDeletedForGood(mergeEntries(first, mergeEntries(second, third)))
      );
    });
  });
});

describe("dropSupersededVersions", () => {
  const original = buildEntry({ revisions: [1] });
  const laterFields = { updatedAt: TIMESTAMPS[1] };
  const erasedFields = { ...laterFields, deleted: true, purged: true, isExpired: false };

  function dropVersions(entries) {
    return dropSupersededVersions({ ...buildRecordSet(() => []), entries }).entries;
  }

  test.each([
    ["overwritten", { ...laterFields, revisions: [1, 2] }],
    ["erased", { ...erasedFields, revisions: [1] }],
    ["expired", { ...erasedFields, isExpired: true, revisions: [1] }]
  ])("drops text that was %s", (_change, fields) => {
    const later = buildEntry(fields);

    expect(dropVersions([later, original])).toEqual([later]);
  });

  test.each([
    ["edit", { ...laterFields, revisions: [2] }],
    ["erasure", { ...erasedFields, revisions: [2] }],
    ["expiry", { ...erasedFields, isExpired: true, revisions: [2] }]
  ])("keeps text that a later %s had not seen", (_change, fields) => {
    const later = buildEntry(fields);

    expect(dropVersions([original, later])).toEqual([original, later]);
  });
});
