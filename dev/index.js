import { launch } from "../launch";
import { enableScreens } from "react-native-screens";
import { mountBareInput } from "./bench/BareInput";
import { seedSampleDiary } from "./sample/seedSampleDiary";
import { eraseDevice, services } from "./services";
import { createDevApi } from "./tools/devApi";
import { mountDevDrawer } from "./tools/DevDrawer";
import { flags, setFlags } from "./tools/flags";
import { emulateNativeTouchScrolling } from "./tools/touchScrolling";

/** `?diary=empty` or `?diary=sample` starts over. The first visit gets the sample diary. */
async function prepareDiary() {
  const requestedDiary = new URLSearchParams(window.location.search).get("diary");
  if (!requestedDiary && flags.isInstalled) return;
  // Removing the parameter keeps a reload from erasing the diary again.
  if (requestedDiary) window.history.replaceState(null, "", window.location.pathname);
  await eraseDevice();
  if (requestedDiary !== "empty") await seedSampleDiary(services);
  setFlags({ isInstalled: true });
}

async function startPreview() {
  await prepareDiary();
  // Hides inactive tabs, as phones do by default.
  enableScreens();
  emulateNativeTouchScrolling();
  window.dev = createDevApi(launch(services));
  mountDevDrawer(window.dev);
}

if (window.location.pathname === "/bare-input") mountBareInput();
else startPreview();
