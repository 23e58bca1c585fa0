const { defineConfig } = require("@playwright/test");
const { getLaunchOptions, PHONE_CONTEXT, TABLET_CONTEXT } = require("./test/support/chromium.cjs");

module.exports = defineConfig({
  testDir: "test/e2e",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: "100%",
  // On an overloaded machine a tap can produce no click. A test that needs its retry is listed as flaky.
  retries: 1,
  timeout: 90000,
  expect: { timeout: 15000 },
  reporter: "list",
  use: { launchOptions: getLaunchOptions(), actionTimeout: 15000 },
  projects: [
    { name: "phone", use: PHONE_CONTEXT },
    { name: "tablet", use: TABLET_CONTEXT, grep: /@tablet/ }
  ]
});
