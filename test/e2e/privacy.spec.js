import { PASSCODE } from "../../dev/testLogins.cjs";
import { expect, NEXT_MORNING, test } from "../support/e2eFixtures";
import { createJpegFiles } from "../support/images";

const MARKER = "Zanzibar";

// The `app` fixture also fails this test on any console output.
test("a whole journey sends diary text nowhere but to the sync address", async ({
  app,
  page,
  baseURL,
  webDavServer
}) => {
  const requests = [];
  page.context().on("request", (request) => requests.push(request));

  await app.relaunchApp();
  await app.writeEntry({
    title: MARKER,
    body: MARKER,
    photos: await createJpegFiles(page, ["red"])
  });
  const notifications = await app.callDev("listNotifications");
  await app.callDev("skipTo", NEXT_MORNING);
  for (const name of ["Gallery", "Calendar", "Search"]) await app.openTab(name);
  await app.fillField("Search entries", MARKER);
  await app.tapButtons(new RegExp(`^${MARKER}`), "Back");
  await app.enableLock(PASSCODE);
  await app.tapButtons("Settings", /^Backup/);
  await app.chooseFiles("Restore from a backup", await app.exportBackup());
  await app.tapButtons("Merge", "Dismiss message", "Back", "Back");
  expect(webDavServer.state.requestCount).toBe(0);
  await app.connectSync(webDavServer.url);

  const getOrigin = (request) => new URL(request.url()).origin;
  const holdsMarker = (request) => `${request.url()}${request.postData()}`.includes(MARKER);
  expect(new Set(requests.map(getOrigin))).toEqual(new Set([baseURL, webDavServer.url]));
  expect(new Set(requests.filter(holdsMarker).map(getOrigin))).toEqual(new Set([webDavServer.url]));
  expect(notifications).toHaveLength(1);
  expect(JSON.stringify(notifications)).not.toContain(MARKER);
});
