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
  // It only ends a test that hangs, so it leaves room for a busy machine.
  testTimeout: 600_000,
  projects: ["ios", "android"].map((platform) => ({
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ["<rootDir>/src/**/*.test.{ts,tsx}"],
    setupFiles: ["react-native-gesture-handler/jestSetup", "<rootDir>/src/testing/native-modules.js"],
    transform: { ...preset(platform).transform, "\\.mjs$": preset(platform).transform["\\.[jt]sx?$"] },
    transformIgnorePatterns: [`/node_modules/(?!(${COMPILED.join("|")})/)`],
    fakeTimers: {
      enableGlobally: true,
      now: new Date(2026, 5, 15, 10).getTime(),
      doNotFake: ["nextTick", "queueMicrotask"],
    },
  })),
};
