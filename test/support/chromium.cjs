const fs = require("node:fs");
const path = require("node:path");

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome", "chrome.exe"];

const DISABLED_FEATURES = [
  "AimEnabled",
  "HttpsUpgrades",
  "MediaRouter",
  "NetworkTimeServiceQuerying",
  "OptimizationHints",
  "PaintHolding",
  "PreconnectToSearch",
  "WebUIOmniboxAimPopup",
  "WebUIOmniboxPopup"
];

const TOUCH_CONTEXT = { hasTouch: true, locale: "en-GB", timezoneId: "Europe/London" };
const PHONE_CONTEXT = { ...TOUCH_CONTEXT, viewport: { width: 390, height: 800 } };
const TABLET_CONTEXT = { ...TOUCH_CONTEXT, viewport: { width: 1180, height: 820 } };

function findChromium() {
  if (process.env.CHROMIUM_PATH) return process.env.CHROMIUM_PATH;
  const executablePath = process.env.PATH.split(path.delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)))
    .find((candidate) => fs.existsSync(candidate));
  if (!executablePath) throw new Error("Chromium is not on PATH and CHROMIUM_PATH is not set");
  return executablePath;
}

function getLaunchOptions() {
  return {
    executablePath: findChromium(),
    args: [
      "--disable-background-networking",
      "--disable-component-update",
      // The omnibox popups start a renderer for each window. The flag replaces Playwright's own list.
      `--disable-features=${DISABLED_FEATURES.join()}`,
      "--disable-quic",
      "--disable-sync",
      // Phones do not hint glyphs, so text takes the same width as it does there.
      "--font-render-hinting=none"
    ]
  };
}

module.exports = { getLaunchOptions, PHONE_CONTEXT, TABLET_CONTEXT };
