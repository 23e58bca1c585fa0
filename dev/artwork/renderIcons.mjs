// Draws the app's mark, a sun rising out of an envelope, into its icon and splash images.
import { chromium } from "@playwright/test";
import { getLaunchOptions } from "../../test/support/chromium.cjs";

const ROSE = "#A34455";

const RAYS = [-66, -33, 0, 33, 66]
  .map((angle) => `<path d="M0 -218v-62" transform="translate(512 470) rotate(${angle})"/>`)
  .join("");

function buildMark({ sun, paper, flap, fold, seal }) {
  return `
    <g stroke="${sun}" stroke-width="30" stroke-linecap="round">${RAYS}</g>
    <circle cx="512" cy="470" r="166" fill="${sun}"/>
    <rect x="222" y="470" width="580" height="350" rx="44" fill="${paper}" stroke="${fold}" stroke-width="10"/>
    <path d="M240 482L486 662q26 18 52 0L784 482q-12-12-26-12H266q-14 0-26 12z" fill="${flap}"
      stroke="${fold}" stroke-width="10" stroke-linejoin="round"/>
    <circle cx="512" cy="668" r="52" fill="${seal}" stroke="${seal}" stroke-width="26"
      stroke-dasharray="0.1 32.57" stroke-linecap="round"/>
    <circle cx="512" cy="668" r="57" fill="${seal}"/>
    <path d="M512 695c-46-28-36-55-16-55q11 0 16 12q5-12 16-12c20 0 30 27-16 55z" fill="${paper}"/>`;
}

const COLOR_MARK = buildMark({
  sun: "#F5C566",
  paper: "#FFFCF5",
  flap: "#F9F3E8",
  fold: "#E3D6C3",
  seal: ROSE
});
const MASK_MARK = buildMark({
  sun: "#FFF",
  paper: "#FFF",
  flap: "#FFF",
  fold: "#000",
  seal: "#000"
});
const MONOCHROME_MARK = `<mask id="mark">${MASK_MARK}</mask>
  <rect width="1024" height="1024" fill="#FFF" mask="url(#mark)"/>`;

// Android masks an adaptive icon and a splash image to their central circle, hence the small scales.
const IMAGES = [
  { path: "assets/icon.png", size: 1024, scale: 1.08, mark: COLOR_MARK, cornerRadius: 0 },
  { path: "dev/public/favicon.png", size: 96, scale: 1.25, mark: COLOR_MARK, cornerRadius: 220 },
  { path: "assets/adaptive-icon.png", size: 1024, scale: 0.7, mark: COLOR_MARK },
  { path: "assets/monochrome-icon.png", size: 1024, scale: 0.7, mark: MONOCHROME_MARK },
  { path: "assets/notification-icon.png", size: 96, scale: 1.45, mark: MONOCHROME_MARK },
  { path: "assets/splash.png", size: 1024, scale: 1, mark: COLOR_MARK }
];

const browser = await chromium.launch(getLaunchOptions());
for (const { path, size, scale, mark, cornerRadius } of IMAGES) {
  const background =
    cornerRadius === undefined
      ? ""
      : `<rect width="1024" height="1024" rx="${cornerRadius}" fill="${ROSE}"/>`;
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`<body style="margin:0"><svg viewBox="0 0 1024 1024" style="display:block">
    ${background}<g transform="translate(512 512) scale(${scale}) translate(-512 -504)">${mark}</g></svg>`);
  await page.screenshot({ path, omitBackground: true });
}
await browser.close();
