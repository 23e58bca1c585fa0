import fc from "fast-check";
import { mergeLetters } from "../../features/letters/mergeLetters";
import { parseRecord } from "../../features/store/schema";

const ID = "00000000-0000-4000-8000-000000000009";
const [EARLY, LATE] = ["2027-01-08T08:00:00.000Z", "2027-01-08T09:00:00.000Z"];
const WAITING = {
  id: ID,
  updatedAt: EARLY,
  entryId: ID,
  penPalId: ID,
  penPalName: "Moss",
  body: "",
  note: "",
  state: "pending",
  dueAt: EARLY,
  deliveredAt: null,
  readAt: null,
  attempts: 0
};
const DELIVERED = { ...WAITING, state: "delivered", body: "first", deliveredAt: EARLY };

const timestamp = fc.constantFrom(EARLY, LATE);
const noteMarkFields = fc.oneof(
  fc.constant({}),
  fc.record({ noteMark: fc.constantFrom("kept", "forgotten", null), noteMarkedAt: timestamp })
);
const deliveryFields = fc.record({
  updatedAt: timestamp,
  deliveredAt: timestamp,
  body: fc.constantFrom("first", "second"),
  note: fc.constantFrom("", "a note"),
  readAt: fc.constantFrom(null, EARLY, LATE)
});
const waitingFields = fc.record({
  updatedAt: timestamp,
  state: fc.constantFrom("pending", "failed", "cancelled")
});
const version = fc.oneof(
  waitingFields.map((fields) => ({ ...WAITING, ...fields })),
  fc.tuple(deliveryFields, noteMarkFields).map(([fields, mark]) => ({
    ...DELIVERED,
    ...fields,
    ...mark,
    ...(mark.noteMark === "forgotten" && { note: "" })
  }))
);

function mergeAll(versions) {
  return JSON.stringify(parseRecord("letters", versions.reduce(mergeLetters)));
}

test("the order and repetition of merges do not change the result", () => {
  const property = fc.property(version, version, version, (first, second, third) => {
    expect(mergeAll([third, second, third, first])).toBe(mergeAll([first, second, third]));
  });

  fc.assert(property, { seed: 15, numRuns: 2000 });
});

test("a delivery outranks a later cancellation", () => {
  const cancelled = { ...WAITING, state: "cancelled", updatedAt: LATE };

  expect(mergeLetters(cancelled, DELIVERED).state).toBe("delivered");
});

test("the first of two deliveries is final", () => {
  const second = { ...DELIVERED, body: "second", deliveredAt: LATE, updatedAt: LATE };

  expect(mergeLetters(second, DELIVERED).body).toBe("first");
});
