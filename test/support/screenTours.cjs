const { readdirSync } = require("node:fs");
const path = require("node:path");

// Each tour starts on Index of the sample diary and calls `visitScreen(name)` on every screen and
// state that it reaches. Together they cover the app for the screenshots and the audits.
const TOUR_DIRECTORY = path.join(__dirname, "tours");
const SCREEN_TOURS = readdirSync(TOUR_DIRECTORY).flatMap((fileName) =>
  require(path.join(TOUR_DIRECTORY, fileName))
);

/** Runs in the page. Animations change the DOM on each frame, so a run of quiet frames is their end. */
async function waitForStableScreen() {
  const REQUIRED_FRAME_COUNT = 6;
  let quietFrameCount = 0;
  const observer = new MutationObserver(() => {
    quietFrameCount = 0;
  });
  observer.observe(document.body, { attributes: true, childList: true, subtree: true });
  while (quietFrameCount < REQUIRED_FRAME_COUNT) {
    await new Promise(requestAnimationFrame);
    quietFrameCount += 1;
  }
  observer.disconnect();
}

async function runScreenTour(tour, app, inspectScreen) {
  await app.openPath("/?diary=sample");
  await tour(app, async (name) => {
    await app.page.evaluate(waitForStableScreen);
    await inspectScreen(name);
  });
}

module.exports = { runScreenTour, SCREEN_TOURS };
