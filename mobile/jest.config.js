const preset = require("jest-expo/jest-preset");

/** Packages that ship only ES modules, beyond those that the preset already compiles. */
const ES_MODULES = ["uuid", "@noble", "@gorhom"];

module.exports = {
  preset: "jest-expo",
  testMatch: ["<rootDir>/__tests__/**/*.test.{js,ts,tsx}"],
  setupFiles: ["react-native-gesture-handler/jestSetup", "<rootDir>/__tests__/support/native-mocks.js"],
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
  transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
    pattern.replace("(?!(", `(?!(${ES_MODULES.join("|")}|`),
  ),
  // The first test of a file also pays for compiling React Native.
  testTimeout: 60_000,
};
