import { PASSCODE } from "../../dev/testLogins.cjs";
import { expect, NEXT_MORNING, test } from "../support/e2eFixtures";
import { createJpegFiles } from "../support/images";
import { connectSync } from "../support/syncDriver.cjs";

const MARKER = "Zanzibar";

// The `app` fixture also fails this test on any console output.
test("a whole journey sends no diary text, and contacts only the sync address", async ({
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
  await app.tapButtons("Settings", /^Backup/);
  await app.chooseFiles("Restore from a backup", await app.exportBackup());
  await app.tapButtons("Merge", "Dismiss message", "Back", "Back");
  await app.enableLock(PASSCODE);
  expect(webDavServer.state.requestCount).toBe(0);
  await connectSync(app, webDavServer.url);

  const getOrigin = (request) => new URL(request.url()).origin;
  const holdsMarker = (request) => `${request.url()}${request.postData()}`.includes(MARKER);
  expect(new Set(requests.map(getOrigin))).toEqual(new Set([baseURL, webDavServer.url]));
  expect(requests.filter(holdsMarker)).toEqual([]);
  expect(notifications).toHaveLength(1);
  expect(JSON.stringify(notifications)).not.toContain(MARKER);
});
