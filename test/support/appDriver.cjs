const GESTURE_STEP_COUNT = 10;
const FRAME_DURATION_MS = 16;
const DOUBLE_TAP_STEP_SECONDS = 0.05;

/** Drives the preview in `page` by touch. Shared by the tests, screenshots and benchmarks. */
class AppDriver {
  constructor(page) {
    this.page = page;
  }

  async openPath(path) {
    await this.page.goto(path);
    await this.page.getByRole("heading").first().waitFor();
  }

  relaunchApp() {
    return this.openPath("/");
  }

  /** Calls `window.dev[name](...args)`. */
  callDev(name, ...args) {
    return this.page.evaluate((call) => window.dev[call.name](...call.args), { name, args });
  }

  getControl(name, role = "button") {
    return this.page.getByRole(role, { name, exact: true });
  }

  getText(text) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getByTestId(testId) {
    return this.page.getByTestId(testId).filter({ visible: true });
  }

  tapControl(name, role) {
    return this.getControl(name, role).tap();
  }

  /** Touches the same point twice, whatever is there the second time. */
  async doubleTap(locator) {
    await locator.tap({ trial: true });
    const { x, y, width, height } = await locator.boundingBox();
    const session = await this.page.context().newCDPSession(this.page);
    const startSeconds = Date.now() / 1000;
    // The events carry their own times, so a slow machine cannot stretch the interval.
    for (const [index, type] of ["touchStart", "touchEnd", "touchStart", "touchEnd"].entries()) {
      await session.send("Input.dispatchTouchEvent", {
        type,
        touchPoints: type === "touchEnd" ? [] : [{ x: x + width / 2, y: y + height / 2 }],
        timestamp: startSeconds + index * DOUBLE_TAP_STEP_SECONDS
      });
    }
    await session.detach();
  }

  /** Taps each of the buttons `names` in turn. */
  async tapButtons(...names) {
    for (const name of names) await this.tapControl(name);
  }

  openTab(name) {
    return this.tapControl(name, "tab");
  }

  fillField(name, text) {
    return this.getControl(name, "textbox").fill(text);
  }

  async chooseFiles(buttonName, files) {
    const [fileChooser] = await Promise.all([
      this.page.waitForEvent("filechooser"),
      this.tapControl(buttonName)
    ]);
    await fileChooser.setFiles(files);
  }

  /** Opens the Editor and fills it in, without saving. */
  async startEntry({ title, body, mood, photos }) {
    await this.tapControl("New entry");
    if (title) await this.fillField("Title", title);
    if (body) await this.fillField("Entry text", body);
    if (mood) await this.tapControl(mood, "radio");
    if (photos) {
      await this.chooseFiles("Add photos", photos);
      await this.getControl(`Photo ${photos.length}`).waitFor();
    }
  }

  async saveEntry() {
    await this.tapControl("Save");
    await this.getCurrentCover().waitFor();
  }

  async writeEntry(fields) {
    await this.startEntry(fields);
    await this.saveEntry();
  }

  enterPasscode(passcode) {
    return this.tapButtons(...passcode);
  }

  /** Turns the lock on from a tab, returns to the tab, and resolves to the recovery code. */
  async enableLock(passcode) {
    await this.tapControl("Settings");
    await this.tapControl("Lock", "switch");
    await this.tapButtons(...passcode, "Continue", ...passcode);
    const recoveryCode = await this.getText(/^\w{4}-\w{4}-\w{4}$/).textContent();
    await this.tapButtons("I've written it down", "Back");
    return recoveryCode;
  }

  /** Exports from the backup screen and resolves to the path of the downloaded file. */
  async exportBackup(confirmationLabel = "It's saved") {
    const [download] = await Promise.all([
      this.page.waitForEvent("download"),
      this.tapControl("Export a backup")
    ]);
    await this.tapControl(confirmationLabel);
    return download.path();
  }

  async leaveAndResume() {
    await this.setAppState("background");
    await this.setAppState("active");
  }

  /** The neighbors of the current cover are hidden from the accessibility tree. */
  getCurrentCover() {
    return this.page.getByRole("button").and(this.page.getByTestId("book-cover"));
  }

  /** Moves one finger along each `{ from: [x, y], to: [x, y] }` of `paths` at the same time. */
  async dragFingers(paths, { holdMs = 0, beforeRelease } = {}) {
    const session = await this.page.context().newCDPSession(this.page);
    const sendTouch = (type, progress) =>
      session.send("Input.dispatchTouchEvent", {
        type,
        touchPoints: (type === "touchEnd" ? [] : paths).map(({ from, to }, id) => ({
          id,
          x: from[0] + (to[0] - from[0]) * progress,
          y: from[1] + (to[1] - from[1]) * progress
        }))
      });
    await sendTouch("touchStart", 0);
    await this.page.waitForTimeout(holdMs);
    for (let step = 1; step <= GESTURE_STEP_COUNT; step += 1) {
      await sendTouch("touchMove", step / GESTURE_STEP_COUNT);
      await this.page.waitForTimeout(FRAME_DURATION_MS);
    }
    await beforeRelease?.();
    await sendTouch("touchEnd", 1);
    await session.detach();
  }

  /** Drags from the center of `locator` by `deltaX` and `deltaY`. */
  async dragFrom(locator, { deltaX = 0, deltaY = 0, ...options }) {
    const box = await locator.boundingBox();
    const from = [box.x + box.width / 2, box.y + box.height / 2];
    await this.dragFingers([{ from, to: [from[0] + deltaX, from[1] + deltaY] }], options);
  }

  /** react-native-web derives AppState from the page's visibility. */
  setAppState(appState) {
    return this.page.evaluate(
      (value) => {
        Object.defineProperty(document, "visibilityState", { value, configurable: true });
        document.dispatchEvent(new Event("visibilitychange"));
      },
      appState === "active" ? "visible" : "hidden"
    );
  }
}

module.exports = { AppDriver };
