const TRANSFORMED_PACKAGES = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "@gorhom",
  "@reduxjs",
  "react-redux",
  "immer",
  "gifted-charts-core",
  "d3-",
  "internmap",
];

module.exports = {
  preset: "jest-expo/android",
  roots: ["<rootDir>/src", "<rootDir>/test"],
  testMatch: ["<rootDir>/test/**/*.test.js"],
  setupFilesAfterEnv: ["<rootDir>/test/support/setup.js"],
  transform: { "\\.mjs$": "babel-jest" },
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`,
    "/node_modules/react-native-reanimated/plugin/",
  ],
  // The first render in a file transforms most of the app.
  testTimeout: 120_000,
};
