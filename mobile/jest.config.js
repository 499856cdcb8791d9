const preset = (platform) => require(`jest-expo/${platform}/jest-preset`);

/** Packages that ship only modern modules or Flow, and so go through Babel. */
const COMPILED = [
  "(jest-)?react-native.*",
  "@react-native.*",
  "expo.*",
  "@expo.*",
  "@react-navigation",
  "standard-navigation",
  "nativewind",
  "@shopify/flash-list",
  "gifted-charts-core",
  "uuid",
  "jose",
  "make-plural",
  "@exodus/bytes",
  "react-error-boundary",
];

module.exports = {
  testTimeout: 120_000,
  projects: ["ios", "android"].map((platform) => ({
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ["<rootDir>/src/**/*.test.{ts,tsx}"],
    setupFiles: ["react-native-gesture-handler/jestSetup", "<rootDir>/src/testing/native-modules.js"],
    transform: { ...preset(platform).transform, "\\.mjs$": preset(platform).transform["\\.[jt]sx?$"] },
    transformIgnorePatterns: [`/node_modules/(?!(${COMPILED.join("|")})/)`],
    fakeTimers: { enableGlobally: true, doNotFake: ["nextTick", "queueMicrotask"] },
  })),
};
