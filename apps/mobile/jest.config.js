const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ["<rootDir>/tests/**/*.render.test.tsx"],
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1", "^uuid$": require.resolve("uuid") },
  setupFiles: ["react-native-gesture-handler/jestSetup", "<rootDir>/tests/support/nativeModules.ts"]
});

// With a cold cache, a file's first test also waits for Babel to compile all that it draws.
module.exports = { projects: [project("ios"), project("android")], testTimeout: 600_000 };
