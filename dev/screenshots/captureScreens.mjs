// Writes every screen at phone and tablet size to dev/screenshots/output, and the README's
// pictures to docs/images.
import { chromium } from "@playwright/test";
import { PAPER_NAMES } from "../../constants/papers.js";
import { THEME_NAMES } from "../../constants/themes.js";
import { AppDriver } from "../../test/support/appDriver.cjs";
import { getLaunchOptions, PHONE_CONTEXT, TABLET_CONTEXT } from "../../test/support/chromium.cjs";
import { startPreviewServer } from "../../test/support/previewServer.cjs";
import { runScreenTour, SCREEN_TOURS } from "../../test/support/screenTours.cjs";

const OUTPUT_DIRECTORY = "dev/screenshots/output";
const SCREENSHOT_OPTIONS = { style: ".dev-handle { display: none }" };

const server = await startPreviewServer();
const browser = await chromium.launch(getLaunchOptions());

async function openApp(contextOptions) {
  const options = { ...contextOptions, baseURL: server.url, deviceScaleFactor: 2 };
  return new AppDriver(await browser.newPage(options));
}

/** Resolves to `{ [screenName]: image }`. */
async function captureTours(deviceName, contextOptions) {
  const app = await openApp(contextOptions);
  const images = {};
  for (const tour of SCREEN_TOURS) {
    await runScreenTour(tour, app, async (name) => {
      const path = `${OUTPUT_DIRECTORY}/${deviceName}/${name}.png`;
      images[name] = await app.page.screenshot({ ...SCREENSHOT_OPTIONS, path });
    });
  }
  return images;
}

async function captureThemesAndPapers() {
  const app = await openApp(PHONE_CONTEXT);
  await app.openPath("/");
  await app.tapControl(/^The call I put off/);
  const images = [];
  for (const theme of THEME_NAMES) {
    for (const paper of PAPER_NAMES) {
      await app.callDev("updateSettings", { theme, paper });
      await app.page.waitForTimeout(200);
      const clip = { x: 0, y: 40, width: 390, height: 380 };
      images.push(await app.page.screenshot({ ...SCREENSHOT_OPTIONS, clip }));
    }
  }
  return images;
}

async function writeContactSheet(path, images, { columnCount, width }) {
  const page = await browser.newPage({ viewport: { width, height: 100 } });
  const tags = images.map(
    (image) => `<img src="data:image/png;base64,${image.toString("base64")}">`
  );
  await page.setContent(`<style>
    body { display: grid; grid-template-columns: repeat(${columnCount}, 1fr); gap: 24px;
      margin: 24px; background: #cdc3b4 }
    img { width: 100%; border-radius: 28px }
  </style>${tags.join("")}`);
  await page.screenshot({ path, fullPage: true });
}

const [phone, tablet, pairs] = await Promise.all([
  captureTours("phone", PHONE_CONTEXT),
  captureTours("tablet", TABLET_CONTEXT),
  captureThemesAndPapers()
]);
const phoneImages = [phone.editor, phone.letter, phone.cover, phone["calendar-day"]];
await writeContactSheet(`${OUTPUT_DIRECTORY}/themes.png`, pairs, { columnCount: 6, width: 2500 });
await writeContactSheet("docs/images/phone.jpg", phoneImages, { columnCount: 4, width: 2000 });
await writeContactSheet("docs/images/tablet.jpg", [tablet.letter, tablet.gallery], {
  columnCount: 2,
  width: 2000
});
await browser.close();
server.stopServer();
