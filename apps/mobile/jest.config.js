const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ["<rootDir>/tests/**/*.render.test.tsx"],
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1" },
  setupFiles: ["react-native-gesture-handler/jestSetup", "<rootDir>/tests/support/nativeModules.ts"]
});

module.exports = { projects: [project("ios"), project("android")], testTimeout: 120_000 };
