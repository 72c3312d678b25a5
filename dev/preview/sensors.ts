import type { Device, FixResult, Permission } from "../../src/device/device";
import { PhotoCamera } from "./PhotoCamera";
import { Scanner } from "./Scanner";
import { useSwitches } from "./switches";

const FIX = { lat: 53.7774, lng: -1.5245, accuracyM: 12 };
const SEARCH_MS = 600;

export const camera: Device["camera"] = {
  Scanner,
  PhotoCamera,
  permission: cameraPermission,
  requestPermission: cameraPermission,
};

export const location: Device["location"] = {
  permission: () => Promise.resolve(locationPermission()),
  findFix,
};

export const network: Device["network"] = {
  fetch: (url, init) =>
    hasSignal() ? fetch(url, init) : Promise.reject(new Error("fetch failed: no signal")),

  watch: listener => {
    listener(hasSignal());
    return useSwitches.subscribe((now, before) => {
      if (now.signal !== before.signal) listener(hasSignal());
    });
  },
};

function hasSignal(): boolean {
  return useSwitches.getState().signal === "on";
}

function cameraPermission(): Promise<Permission> {
  const position = useSwitches.getState().camera;
  return Promise.resolve(position === "broken" ? "granted" : position);
}

function locationPermission(): Permission {
  const switches = useSwitches.getState();
  if (!switches.askedForLocation) return "undetermined";

  return switches.location === "denied" ? "blocked" : "granted";
}

async function findFix(signal: AbortSignal): Promise<FixResult> {
  useSwitches.setState({ askedForLocation: true });
  await new Promise(resolve => setTimeout(resolve, SEARCH_MS));
  if (signal.aborted) return { failure: "no_fix" };

  const position = useSwitches.getState().location;
  return position === "found" ? { fix: FIX } : { failure: position };
}
