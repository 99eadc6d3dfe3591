export default {
  dependencies: {
    // Its Android half is a leftover template that does not compile against its own spec.
    "react-native-watch-connectivity": { platforms: { android: null } },
  },
};
