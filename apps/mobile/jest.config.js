const path = require("node:path");

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  rootDir: __dirname,
  testMatch: ["<rootDir>/tests/**/*.render.test.tsx"],
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1" },
  setupFiles: ["react-native-gesture-handler/jestSetup", path.join(__dirname, "tests/support/nativeModules.ts")]
});

module.exports = { projects: [project("ios"), project("android")], testTimeout: 120_000 };
