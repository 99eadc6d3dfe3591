const ES_MODULE_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "standard-navigation",
  "@orpc",
  "lucide",
  "d3-",
  "internmap",
  "pbf",
  "txml",
];

function project(platform, testMatch) {
  const caller = { name: "metro", bundler: "metro", platform };
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    testEnvironment: "<rootDir>/dev/testing/phoneEnvironment.cjs",
    transform: { "\\.m?[jt]sx?$": ["babel-jest", { presets: ["babel-preset-expo"], caller }] },
    transformIgnorePatterns: [
      `/node_modules/(?!${ES_MODULE_PACKAGES.join("|")})`,
      "/node_modules/@react-native/babel-preset/",
    ],
    setupFiles: ["react-native-gesture-handler/jestSetup"],
  };
}

const ACCEPTANCE = "<rootDir>/test/acceptance/*.test.tsx";

module.exports = {
  testTimeout: 180_000,
  workerIdleMemoryLimit: "1200MB",
  projects: [
    project("ios", [ACCEPTANCE, "<rootDir>/apps/phone/**/*.test.ts?(x)"]),
    project("android", [ACCEPTANCE]),
  ],
};
