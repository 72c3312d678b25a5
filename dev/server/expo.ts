import { spawn, type ChildProcess, type StdioOptions } from "node:child_process";
import { createRequire } from "node:module";
import { fileURLToPath } from "node:url";

export const METRO_PORT = 8081;
export const PREVIEW_PORT = 8082;

const repository = fileURLToPath(new URL("../..", import.meta.url));

// Run without npx or a shell in between, so that a signal reaches Expo itself.
const expoCli = createRequire(import.meta.url).resolve("expo/bin/cli");

type ExpoSettings = { hostOption: string; env: Record<string, string> };

export function expoSettings(localhost: boolean): ExpoSettings {
  const env = { EXPO_NO_TELEMETRY: "1" };

  // Offline, Expo drops the developer's account, and Expo Go on an iPhone refuses to open the app.
  if (!localhost) return { hostOption: "--lan", env };

  // Headless stops Metro from announcing itself to the network over Bonjour.
  const offline = { EXPO_OFFLINE: "1", EXPO_UNSTABLE_HEADLESS: "1" };
  return { hostOption: "--localhost", env: { ...env, ...offline } };
}

function startExpo(options: string[], localhost: boolean, stdio: StdioOptions): ChildProcess {
  const { hostOption, env } = expoSettings(localhost);
  const command = [expoCli, "start", ...options, hostOption];

  return spawn(process.execPath, command, {
    cwd: repository,
    env: { ...process.env, ...env },
    stdio,
  });
}

/** It gets the terminal, because Expo shows its QR code and takes keys only on one. */
export function startMetro(localhost: boolean): ChildProcess {
  return startExpo(["--go", "--port", String(METRO_PORT)], localhost, "inherit");
}

export function startPreview(localhost: boolean): ChildProcess {
  const options = ["dev/preview", "--port", String(PREVIEW_PORT)];
  return startExpo(options, localhost, ["ignore", "ignore", "inherit"]);
}
