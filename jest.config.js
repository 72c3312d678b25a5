// Expo's own fetch is native code. This leaves Node's in place, so that tests speak real HTTP.
process.env.EXPO_PUBLIC_USE_RN_FETCH = "1";

function project(platform, folders) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: folders.map(folder => `<rootDir>/${folder}/**/*.test.{ts,tsx}`),
    setupFilesAfterEnv: ["<rootDir>/testing/setup.ts"],
    modulePathIgnorePatterns: ["<rootDir>/dist"],
    transform: {
      "\\.[jt]sx?$": [
        "babel-jest",
        { caller: { name: "metro", bundler: "metro", platform, supportsReactCompiler: true } },
      ],
    },
  };
}

module.exports = {
  projects: [project("android", ["acceptance", "src"]), project("ios", ["acceptance"])],
  globalSetup: "<rootDir>/testing/start-server-host.ts",
  // A screen test spends half of its time waiting for the server, so this suits two cores.
  maxWorkers: 3,
  // Each test file leaves its copy of the app in memory, and a swollen worker is slow, even to exit.
  workerIdleMemoryLimit: "700MB",
  testTimeout: 120_000,
};
