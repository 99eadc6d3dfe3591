const ReactNativeEnvironment = require("@react-native/jest-preset/jest/react-native-env");

// Jest gives a worker 500 ms to end, and on a busy machine Node takes longer just to free the heap.
// An explicit exit skips that. A real leak keeps this event from firing, so Jest still reports it.
process.once("beforeExit", () => process.exit());

module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    // The preset replaces the global fetch with one that does nothing.
    this.global.nodeFetch = fetch;
  }
};
