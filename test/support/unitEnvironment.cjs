const { TestEnvironment } = require("jest-environment-node");

function setTimeZone(timeZone) {
  process.env.TZ = timeZone;
}

/** Adds a global `setTimeZone`. A test's own `process.env` is a copy, which Date does not read. */
module.exports = class UnitEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = setTimeZone;
  }

  handleTestEvent(event) {
    if (event.name === "test_start" || event.name === "test_done") setTimeZone("UTC");
  }
};
