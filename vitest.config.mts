import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["{domain,server,dev/server,scripts}/**/*.test.ts"],
    globalSetup: ["server/testing/require-postgres.ts", "server/testing/build-first.ts"],
    // Each worker has a pool of its own, and PostgreSQL allows 100 connections by default.
    maxWorkers: 2,
    // No test mocks a module, so a worker need not load the server again for each file.
    isolate: false,
    testTimeout: 30_000,
    hookTimeout: 60_000,
  },
});
