import { expect, it } from "vitest";
import { expoSettings } from "./expo";

it("leaves Expo online on the network, where an iPhone needs its account", () => {
  expect(expoSettings(false)).toEqual({ hostOption: "--lan", env: { EXPO_NO_TELEMETRY: "1" } });
});

it("keeps Expo off the network and the internet with --localhost", () => {
  expect(expoSettings(true)).toEqual({
    hostOption: "--localhost",
    env: { EXPO_NO_TELEMETRY: "1", EXPO_OFFLINE: "1", EXPO_UNSTABLE_HEADLESS: "1" },
  });
});
