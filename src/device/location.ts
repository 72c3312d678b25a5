import {
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
} from "expo-location";
import type { Device, FixResult } from "./device";
import { toPermission } from "./permission";
import { watchForFix } from "./watch-for-fix";

async function findFix(signal: AbortSignal): Promise<FixResult> {
  // Asked first, because an iPhone with location switched off also says "denied".
  if (!(await hasServicesEnabledAsync())) return { failure: "switched_off" };

  // `canAskAgain` is not consulted: Android has wrongly said no after a dismissed prompt.
  const held = await getForegroundPermissionsAsync();
  const { granted, android, ios } = held.granted ? held : await requestForegroundPermissionsAsync();

  if (!granted) return { failure: "denied" };
  if (android?.accuracy === "coarse" || ios?.accuracy === "reduced")
    return { failure: "approximate" };

  const fix = await watchForFix(signal);
  return fix ? { fix } : { failure: "no_fix" };
}

export const location: Device["location"] = {
  permission: () => getForegroundPermissionsAsync().then(toPermission),
  findFix: signal => findFix(signal).catch(() => ({ failure: "no_fix" })),
};
