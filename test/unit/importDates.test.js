import { findDate, findDateInPath, findTime, inferDateOrder } from "../../features/import/findDate";

test.each([
  "2021-03-14.md",
  "14.03.2021.md",
  "03-14-2021.md",
  "D-20210314.md",
  "1-20210314.md",
  "202103141830.md",
  "2021-03-14-Sunday.md",
  "log_2021_03_14_2.md",
  "2021/03/14.txt",
  "2021/3/14/notes.txt",
  "2021/03-March/14.md",
  "14 March 2021.md",
  "14\u00a0March\u00a02021.md",
  "Sunday, Mar 14th, 2021.md",
  "14.03.2021 10.11.md",
  "2021年3月14日.md",
  "Export 2024-05-01/2021-03-14.md"
])("%s is dated 14 March 2021", (path) => {
  const { dayFirst, monthFirst } = findDateInPath(path);

  expect(new Set([dayFirst, monthFirst].filter(Boolean))).toEqual(new Set(["2021-03-14"]));
});

test.each([
  "notes",
  "2021-02-30",
  "2021-03",
  "14/03/21",
  "44269",
  "3. marraskuuta 2024",
  "Omar 3 2021"
])("%s is not a date", (text) => expect(findDate(text)).toBeNull());

test.each([
  ["20:00", "20:00"],
  ["6:50 pm", "18:50"],
  ["6:50:00\u202fPM", "18:50"],
  ["12:00 AM", "00:00"],
  ["12:30 p. m.", "12:30"],
  ["8.05", "08:05"],
  ["25:00", null],
  ["", null]
])("the time %j is %s", (text, expected) => expect(findTime(text)).toBe(expected));

test.each([
  [["03/04/2021", "30/04/2021"], "dayFirst"],
  [["03/04/2021", "04/30/2021"], "monthFirst"]
])("the dates %j settle the order as %s", (texts, dateOrder) => {
  expect(inferDateOrder(texts.map(findDate))).toEqual({ dateOrder });
});

test.each([
  [["01/01/2021", "03/04/2021"]],
  [["2021-04-30", "03/04/2021"]],
  [["30/04/2021", "04/30/2021", "03/04/2021"]]
])("the dates %j need a question", (texts) => {
  expect(inferDateOrder(texts.map(findDate))).toEqual({
    ambiguousDate: { text: "03/04/2021", dayFirst: "2021-04-03", monthFirst: "2021-03-04" }
  });
});
