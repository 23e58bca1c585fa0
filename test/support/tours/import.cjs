const { buildDaylioCsv, buildDayOneJson, toUpload } = require("../diaryExports.cjs");

const DAY_ONE_JSON = buildDayOneJson([
  {
    creationDate: "2019-09-14T18:00:00Z",
    text: "# The last ferry\nWe stood at the rail until the island was only a light\\. Nobody said much\\.",
    tags: ["holiday"],
    location: {},
    videos: [{}]
  },
  { text: "Planted the pear tree\\.", photos: [{ identifier: "A", md5: "a", type: "jpeg" }] }
]);
const DAYLIO_CSV = buildDaylioCsv(["03/04/2021,,,20:00,good,walk,,A slow day."]);

async function tourImport(app, visitScreen) {
  async function chooseFile(name, content, expectedText) {
    await app.chooseFiles("Choose a file", toUpload(name, content));
    await app.getText(expectedText).waitFor();
  }

  await app.tapButtons("Settings", "Bring a diary");
  await visitScreen("import");
  await chooseFile("notes.txt", "Milk", "This file couldn't be read");
  await visitScreen("import-failed");
  await chooseFile("daylio.csv", DAYLIO_CSV, "Which day is 03/04/2021?");
  await visitScreen("import-date-order");
  await app.tapControl("Cancel");
  await chooseFile("Journal.json", DAY_ONE_JSON, "Day One, 2019 to 2024");
  await visitScreen("import-preview");
  await app.tapControl("Import");
  await app.getText("Your pages have moved in").waitFor();
  await visitScreen("import-done");
  await app.tapControl("Undo the last import");
  await visitScreen("import-undo");
}

module.exports = [tourImport];
