import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["{domain,server,dev/server,scripts}/**/*.test.ts"],
    globalSetup: "server/testing/require-postgres.ts",
    // Each worker has a pool of its own, and PostgreSQL allows 100 connections by default.
    maxWorkers: 2,
    testTimeout: 30_000,
    hookTimeout: 60_000,
  },
});
