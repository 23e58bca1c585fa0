import { test as baseTest, expect } from "@playwright/test";
import { AppDriver } from "./appDriver.cjs";
import { startPreviewServer } from "./previewServer.cjs";

const TEST_EVENING = "2027-01-07T20:00:00.000Z";
export const NEXT_MORNING = "2027-01-08T08:01:00.000Z";

/** Opens a fresh install in `page`, with the app's clock at TEST_EVENING. */
export async function openEmptyDiary(page) {
  const app = new AppDriver(page);
  await app.openPath("/?diary=empty");
  await app.callDev("skipTo", TEST_EVENING);
  return app;
}

export const test = baseTest.extend({
  previewUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
    async ({}, provideValue) => {
      const server = await startPreviewServer();
      await provideValue(server.url);
      server.stopServer();
    },
    { scope: "worker" }
  ],

  baseURL: ({ previewUrl }, provideValue) => provideValue(previewUrl),

  /** The driver of a fresh install. Any console output or uncaught error fails the test. */
  app: async ({ page }, provideValue) => {
    const messages = [];
    page.on("console", (message) => messages.push(message.text()));
    page.on("pageerror", (error) => messages.push(error.message));
    await provideValue(await openEmptyDiary(page));
    expect(messages).toEqual([]);
  }
});

export { expect };
