const { readdirSync } = require("node:fs");
const path = require("node:path");

// Each tour starts on Index of the sample diary and calls `visitScreen(name)` on every screen and
// state that it reaches. Together they cover the app for the screenshots and the audits.
const TOUR_DIRECTORY = path.join(__dirname, "tours");
const SCREEN_TOURS = readdirSync(TOUR_DIRECTORY).flatMap((fileName) =>
  require(path.join(TOUR_DIRECTORY, fileName))
);

// Longer than any of the app's animations.
const SETTLE_DURATION_MS = 450;

async function runScreenTour(tour, app, inspectScreen) {
  await app.openPath("/?diary=sample");
  await tour(app, async (name) => {
    await app.page.waitForTimeout(SETTLE_DURATION_MS);
    await inspectScreen(name);
  });
}

module.exports = { runScreenTour, SCREEN_TOURS };
