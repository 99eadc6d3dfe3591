const ReactNativeEnvironment = require("@react-native/jest-preset/jest/react-native-env");

module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    // The preset replaces the global fetch with one that does nothing.
    this.global.nodeFetch = fetch;
  }
};
