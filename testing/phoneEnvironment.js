const Environment = require("./environment");

/** Adds `Yoga`. It is an ES module that awaits its WebAssembly, which a test cannot load for itself. */
module.exports = class extends Environment {
  async setup() {
    await super.setup();
    this.global.Yoga = (await import("yoga-layout")).default;
  }
};
