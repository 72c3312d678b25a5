import { defineConfig } from "@playwright/test";
import { config } from "dotenv";
import which from "which";

config({ quiet: true });

const names = [process.env.CHROMIUM_PATH, "chromium", "chromium-browser", "google-chrome"];
const executablePath = names.map(name => name && which.sync(name, { nothrow: true })).find(Boolean);

if (!executablePath) {
  throw new Error("The walk needs Chromium. Put it on PATH, or set CHROMIUM_PATH to its program.");
}

export default defineConfig({
  globalSetup: "./start-preview.ts",
  outputDir: "../test-results",
  // The tests share one company, and follow each other.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: {
    launchOptions: { executablePath },
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 1.5,
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
  },
});
