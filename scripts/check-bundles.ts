import { execSync } from "node:child_process";
import { readdirSync, readFileSync } from "node:fs";
import { join, posix } from "node:path";
import { z } from "zod";
import { findUnshippable } from "./unshippable";

const ROOT = join(import.meta.dirname, "..");
const EXPORT = "dist/phones";

// Hermes's compiler has no build for Linux on Arm.
const BYTECODE = process.platform === "linux" && process.arch === "arm64" ? "--no-bytecode" : "";

const env = {
  ...process.env,
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  // These bundles are only read, but a release can't be made without an address.
  API_URL: "https://baton.invalid",
};

function sourcesIn(mapFile: string): string[] {
  const map: unknown = JSON.parse(readFileSync(join(ROOT, mapFile), "utf8"));

  return z.object({ sources: z.array(z.string()) }).parse(map).sources;
}

function phoneSources(platform: string): string[] {
  const folder = join(EXPORT, "_expo/static/js", platform);
  const maps = readdirSync(join(ROOT, folder)).filter(file => file.endsWith(".map"));

  return maps.flatMap(map => sourcesIn(join(folder, map))).map(source => source.replace(/^\//, ""));
}

function serverSources(): string[] {
  return sourcesIn("server/dist/main.js.map").map(source => posix.join("server/dist", source));
}

function check(name: string, entry: string, sources: string[]): void {
  // With paths in a form that isn't expected, nothing would ever be found.
  if (!sources.includes(entry)) throw new Error(`${name}: its source map doesn't list ${entry}.`);

  const unshippable = findUnshippable(sources);
  if (unshippable.length === 0) {
    console.log(`${name}: ${sources.length} sources, none from dev/ or the tests.`);
    return;
  }

  console.error(`${name} contains what must not ship:\n${unshippable.join("\n")}`);
  process.exitCode = 1;
}

for (const command of [
  `npx expo export -p android -p ios --source-maps ${BYTECODE} --output-dir ${EXPORT}`,
  "npm run server:build",
]) {
  execSync(command, { cwd: ROOT, env, stdio: "inherit" });
}

check("The Android bundle", "index.tsx", phoneSources("android"));
check("The iOS bundle", "index.tsx", phoneSources("ios"));
check("The server", "server/src/main.ts", serverSources());
