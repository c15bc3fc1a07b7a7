const ExpoEnvironment = require(require("jest-expo/jest-preset").testEnvironment);

/** Adds `setTimeZone`. A test's own `process.env` is a copy, which the clock does not follow. */
module.exports = class extends ExpoEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (zone) => void (process.env.TZ = zone);
    this.global.setTimeZone("UTC");
  }

  handleTestEvent({ name }) {
    if (name === "test_done") this.global.setTimeZone("UTC");
  }
};
