import { test as baseTest, expect } from "@playwright/test";
import { AppDriver } from "./appDriver.cjs";
import { startPreviewServer } from "./previewServer.cjs";
import { startNodeWebDavServer } from "./webdavServers.cjs";

const TEST_EVENING = "2027-01-07T20:00:00.000Z";
export const NEXT_MORNING = "2027-01-08T08:01:00.000Z";

// Chromium's own notes on a password field and on the 404 and 405 answers that WebDAV relies on.
const BROWSER_NOTICE_PATTERN = /^\[DOM\] Password field|^Failed to load resource.*\/DearMorrow\//;

/** Opens a fresh install in `page`, with the app's clock at TEST_EVENING. */
export async function openEmptyDiary(page) {
  const app = new AppDriver(page);
  await app.openPath("/?diary=empty");
  await app.callDev("skipTo", TEST_EVENING);
  return app;
}

function defineServerFixture(startServer) {
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
  return async ({}, provideValue) => {
    const server = await startServer();
    await provideValue(server);
    server.stopServer();
  };
}

export const test = baseTest.extend({
  previewServer: [defineServerFixture(startPreviewServer), { scope: "worker" }],
  webDavServer: defineServerFixture(startNodeWebDavServer),
  baseURL: ({ previewServer }, provideValue) => provideValue(previewServer.url),

  /** The driver of a fresh install. Any console output or uncaught error fails the test. */
  app: async ({ page }, provideValue) => {
    const messages = [];
    page.on("console", (message) => messages.push(`${message.text()} ${message.location().url}`));
    page.on("pageerror", (error) => messages.push(error.message));
    await provideValue(await openEmptyDiary(page));
    expect(messages.filter((message) => !BROWSER_NOTICE_PATTERN.test(message))).toEqual([]);
  }
});

export { expect };
