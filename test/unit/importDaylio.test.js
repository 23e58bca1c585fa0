import fc from "fast-check";
import { buildDaylioCsv } from "../support/diaryExports.cjs";
import { importFile, importOnNewDevice, planFile, readPickedFile } from "../support/imports";
import { launchRuntime } from "../support/testRuntime";

const TABLE = [
  ["full_date", "date", "weekday", "time", "mood", "activities", "note_title", "note"],
  [
    "2022-10-30",
    "October 30",
    "Sunday",
    "8:05 pm",
    "rad",
    "walk | café ",
    "Pier",
    'Wind, and "rain";\nhome'
  ],
  ["2022-10-03", "October 3", "Monday", "07:00", "meh", "", "", ""]
];

function encodeTable(table, delimiter = ",", lineEnd = "\n") {
  const quoteCell = (cell) => (/[",;\t\n]/.test(cell) ? `"${cell.replaceAll('"', '""')}"` : cell);
  return table
    .map((row) => row.map(quoteCell).join(delimiter))
    .join("\n")
    .replaceAll("\n", lineEnd);
}

function toFile(content) {
  return { name: "daylio_export.csv", content };
}

function importRows(...rows) {
  return importOnNewDevice(toFile(buildDaylioCsv(rows)));
}

function respellDates(replacement) {
  return encodeTable(TABLE).replace(/(\d{4})-(\d\d)-(\d\d)/g, replacement);
}

test("notes, titles, moods and activities come, and a row without a note gets its mood word", async () => {
  expect((await importOnNewDevice(toFile(encodeTable(TABLE)))).pages).toEqual([
    { entryDate: "2022-10-03", title: "", body: "Mood: meh", mood: "neutral", photos: [] },
    {
      entryDate: "2022-10-30",
      title: "Pier",
      body: 'Wind, and "rain";\nhome\n\nActivities: walk, café',
      mood: "happy",
      photos: []
    }
  ]);
});

test.each([
  ["a byte-order mark and CRLF", `\uFEFF${encodeTable(TABLE, ",", "\r\n")}`],
  ["semicolons", encodeTable(TABLE, ";")],
  ["tabs", encodeTable(TABLE, "\t")],
  ["a space after each comma", encodeTable(TABLE, ", ")],
  ["a space before unquoted fields only", encodeTable(TABLE, ", ").replace(', "W', ',"W')],
  ["lines above the header", `sep=;\nMy diary\n\n${encodeTable(TABLE, ";")}`],
  ["empty rows", `${encodeTable([TABLE[0], TABLE[1], [" "], TABLE[2]])}\n,,,,,,,\n\n`],
  ["the columns reversed", encodeTable(TABLE.map((row) => [...row].reverse()))],
  [
    "a header in words",
    encodeTable(TABLE).replace("full_date", "Full Date ").replace("note_title", "NOTE TITLE")
  ],
  ["day-first dates", respellDates("$3.$2.$1")],
  ["month-first dates", respellDates("$2/$3/$1")],
  ["month names", respellDates("$3 Oct $1")],
  ["24-hour times", encodeTable(TABLE).replace("8:05 pm", "20:05:00")],
  ["decomposed accents", encodeTable(TABLE).normalize("NFD")]
])("the file saved again with %s holds the same pages", async (_description, content) => {
  const runtime = await launchRuntime();
  await importFile(runtime, toFile(encodeTable(TABLE)));

  const { counts, omissions } = await planFile(runtime, toFile(content));

  expect({ counts, omissions }).toEqual({
    counts: { new: 0, present: 2, deleted: 0 },
    omissions: {}
  });
});

test("a mood of the user's own stays as text", async () => {
  const { pages } = await importRows("2022-10-30,,,20:00,not good,,,Note");

  expect(pages).toMatchObject([{ body: "Note\n\nMood: not good", mood: null }]);
});

test("rows that share a minute all come, oldest first, even when equal", async () => {
  const notes = ["last", "twin", "twin", "first"];

  const { pages } = await importRows(...notes.map((note) => `2022-10-30,,,20:00,good,,,${note}`));

  expect(pages.map((page) => page.body)).toEqual(["first", "twin", "twin", "last"]);
});

test("a note's tags become lines, and its other brackets stay", async () => {
  const { pages } = await importRows("2022-10-30,,,20:00,good,,,<b>One</b><br><br>Two <sigh> <3");

  expect(pages).toMatchObject([{ body: "One\n\nTwo <sigh> <3" }]);
});

test("words past the last column stay in the note", async () => {
  expect((await importRows("2022-10-30,,,20:00,good,,,One,two")).pages).toMatchObject([
    { body: "One, two" }
  ]);
});

test("scales become lines, and an unknown column is reported", async () => {
  const content = "full_date,mood,scales,steps\n2022-10-30,good,Sleep: 8/10 | Water: 3,900";

  const { pages, omissions } = await importOnNewDevice(toFile(content));

  expect(pages).toMatchObject([{ body: "Mood: good\nSleep: 8/10\nWater: 3" }]);
  expect(omissions).toEqual({ unknownColumn: { count: 1, examples: ["steps"] } });
});

test("dates that could be either way round raise a question", async () => {
  const file = toFile(buildDaylioCsv(["03/04/2021,,,20:00,good,,,Note"]));

  const diary = await readPickedFile(await launchRuntime(), file);

  expect(diary.ambiguousDate.text).toBe("03/04/2021");
});

test.each([
  ["dayFirst", "2021-04-03"],
  ["monthFirst", "2021-03-04"]
])("the answer %s dates 03/04/2021 as %s", async (dateOrder, entryDate) => {
  const file = toFile(buildDaylioCsv(["03/04/2021,,,20:00,good,,,Note"]));

  expect((await importOnNewDevice(file, dateOrder)).pages).toMatchObject([{ entryDate }]);
});

test.each([
  ["a two-digit year", ["10/30/22,,,20:00,good,,,Note"], "undatedRow", "row 2 (10/30/22)"],
  [
    "an unclosed quote",
    ["2022-10-30,,,20:00,good,,,One", '2022-10-29,,,20:00,good,,,"Two'],
    "unbalancedQuote",
    "row 3"
  ]
])("a file with %s is refused with its row", async (_description, rows, reason, detail) => {
  await expect(importRows(...rows)).rejects.toMatchObject({ reason, detail });
});

test("any notes come back with any delimiter and line end", async () => {
  const note = fc
    .string({ unit: fc.constantFrom(..."a,;\t\"' \n|=*é月", "🌙") })
    .map((text) => `a${text}z`);
  const layout = fc.tuple(fc.constantFrom(",", ";", "\t"), fc.constantFrom("\n", "\r\n", "\r"));
  await fc.assert(
    fc.asyncProperty(
      fc.array(note, { minLength: 1 }),
      layout,
      async (notes, [delimiter, lineEnd]) => {
        const rows = notes.map((text) => ["2022-10-30", "", "", "20:00", "good", "", "", text]);

        const { pages } = await importOnNewDevice(
          toFile(encodeTable([TABLE[0], ...rows], delimiter, lineEnd))
        );

        expect(pages.map((page) => page.body).reverse()).toEqual(notes);
      }
    ),
    { seed: 18, numRuns: 60 }
  );
});
