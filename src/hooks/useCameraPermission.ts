import { useEffect, useState } from "react";
import type { Permission } from "../device/device";
import { showFailure } from "../store/toast";
import { useOnForeground } from "./useOnForeground";
import { useServices } from "./useServices";

export type CameraAccess = {
  status: "asking" | "usable" | "forbidden" | "failed";
  reportFailure: () => void;
  /** Tries whatever may bring the camera back. */
  recover: () => Promise<void>;
};

function statusOf(permission: Permission | null, hasFailed: boolean): CameraAccess["status"] {
  if (permission === null) return "asking";
  if (permission !== "granted") return "forbidden";
  return hasFailed ? "failed" : "usable";
}

export function useCameraPermission(): CameraAccess {
  const { camera, openSettings } = useServices().device;
  const [permission, setPermission] = useState<Permission | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    camera
      .permission()
      .then(known => (known === "undetermined" ? camera.requestPermission() : known))
      .then(setPermission, () => setPermission("denied"));
  }, [camera]);

  useOnForeground(() => {
    camera.permission().then(setPermission, showFailure);
  });

  async function recover(): Promise<void> {
    setHasFailed(false);

    // Android can call a permission blocked when it isn't, so asking always comes before Settings.
    const query = await camera.requestPermission();
    setPermission(query);
    if (query === "blocked") await openSettings();
  }

  return {
    status: statusOf(permission, hasFailed),
    reportFailure: () => setHasFailed(true),
    recover,
  };
}
