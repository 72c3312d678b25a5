import plist from "@expo/plist";
import { AndroidConfig } from "expo/config-plugins";
import { execSync } from "node:child_process";
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync, existsSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll, beforeAll, describe, expect, it } from "vitest";

const ROOT = join(import.meta.dirname, "..");
const project = mkdtempSync(join(tmpdir(), "baton-prebuild-"));
const APP_MANIFEST = join(project, "android/app/src/main/AndroidManifest.xml");

const { readAndroidManifestAsync, getMainActivityOrThrow, getMainApplicationOrThrow } =
  AndroidConfig.Manifest;

const generated = (file: string) => readFileSync(join(project, file), "utf8");
const infoPlist = () => plist.parse(generated("ios/Baton/Info.plist"));

// Each Expo command chooses its own NODE_ENV, unless it inherits the test runner's.
const env = { ...process.env, NODE_ENV: "", CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };

function expo(command: string, settings: Record<string, string>) {
  execSync(`npx expo ${command}`, { cwd: project, env: { ...env, ...settings }, stdio: "pipe" });
}

function libraryManifests() {
  const { packages } = JSON.parse(readFileSync(join(ROOT, "package-lock.json"), "utf8"));

  return Object.keys(packages)
    .map(folder => join(ROOT, folder, "android/src/main/AndroidManifest.xml"))
    .filter(existsSync);
}

/** As Gradle merges them, less those of the libraries that only Gradle downloads. */
async function androidPermissions() {
  const manifests = await Promise.all(
    [APP_MANIFEST, ...libraryManifests()].map(readAndroidManifestAsync),
  );
  const entries = manifests.flatMap(({ manifest }) => manifest["uses-permission"] ?? []);
  const names = new Set(entries.map(entry => entry.$["android:name"]));

  for (const entry of entries) {
    if (entry.$["tools:node"] === "remove") names.delete(entry.$["android:name"]);
  }
  return [...names].map(name => name.replace("android.permission.", "")).sort();
}

async function androidApplication() {
  return getMainApplicationOrThrow(await readAndroidManifestAsync(APP_MANIFEST)).$;
}

beforeAll(() => {
  for (const entry of ["package.json", "app.config.ts", "plugins", "assets"]) {
    cpSync(join(ROOT, entry), join(project, entry), { recursive: true });
  }
  symlinkSync(join(ROOT, "node_modules"), join(project, "node_modules"), "junction");

  expo("prebuild --no-install", { API_URL: "https://baton.test" });
});

afterAll(() => rmSync(project, { recursive: true }));

it.each(["", "http://baton.test"])("makes no release whose API_URL is %j", API_URL => {
  expect(() => expo("export", { API_URL })).toThrow("Set API_URL to the server's https:// address");
});

describe("the Android project", () => {
  it("asks only for the permissions in use, the libraries' own included", async () => {
    expect(await androidPermissions()).toEqual([
      "ACCESS_COARSE_LOCATION",
      "ACCESS_FINE_LOCATION",
      "ACCESS_NETWORK_STATE",
      "CAMERA",
      "INTERNET",
      "MODIFY_AUDIO_SETTINGS",
      "POST_NOTIFICATIONS",
      "RECEIVE_BOOT_COMPLETED",
      "VIBRATE",
    ]);
  });

  it("stays out of backups", async () => {
    expect(await androidApplication()).toHaveProperty("android:allowBackup", "false");
  });

  it("keeps its screen when a Bluetooth scanner wakes", async () => {
    const activity = getMainActivityOrThrow(await readAndroidManifestAsync(APP_MANIFEST)).$;

    expect(activity["android:configChanges"].split("|")).toEqual(
      expect.arrayContaining(["keyboard", "keyboardHidden", "navigation"]),
    );
  });

  it("allows no plain HTTP", async () => {
    expect(await androidApplication()).not.toHaveProperty("android:usesCleartextTraffic");
  });

  it("has room for far more than 6 MB of unsent work", () => {
    expect(generated("android/gradle.properties")).toMatch(/^AsyncStorage_db_size_in_MB=200$/m);
  });
});

describe("the iOS project", () => {
  it("has the scene manifest that iOS 27 needs to launch it", () => {
    expect(infoPlist().UIApplicationSceneManifest.UISceneConfigurations).toMatchObject({
      UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: "EXExpoAppSceneDelegate" }],
    });
  });

  it("takes Documents out of backups as it launches", () => {
    expect(generated("ios/Baton/AppDelegate.swift")).toMatch(
      /didFinishLaunchingWithOptions[^}]+documentsDirectory[^}]+isExcludedFromBackup = true/,
    );
  });

  it("explains each permission in its own words, and has no others", () => {
    const reasons = Object.entries(infoPlist()).filter(([key]) => key.endsWith("UsageDescription"));

    expect(Object.fromEntries(reasons)).toEqual({
      NSCameraUsageDescription: expect.stringContaining("scan headset serials"),
      NSLocationWhenInUseUsageDescription: expect.stringContaining("when you confirm"),
      NSMotionUsageDescription: expect.stringContaining("does not use motion"),
      NSPhotoLibraryUsageDescription: expect.stringContaining("damage report"),
    });
  });

  it("runs in the background only to send", () => {
    expect(infoPlist().UIBackgroundModes).toEqual(["processing"]);
  });

  it("allows no plain HTTP, even on the local network", () => {
    expect(infoPlist().NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
    });
  });

  it("can be signed without the push capability", () => {
    expect(plist.parse(generated("ios/Baton/Baton.entitlements"))).toEqual({});
  });

  it("follows the phone between light and dark", () => {
    expect(infoPlist().UIUserInterfaceStyle).toBe("Automatic");
  });
});
