import { useFonts } from "expo-font";
import { hide, preventAutoHideAsync } from "expo-splash-screen";
import { useEffect } from "react";
import { useStore } from "zustand";
import { ignore } from "../lib/errors";
import type { Services } from "../store/services";
import { fonts } from "../theme/type";
import { useServices } from "./useServices";

void preventAutoHideAsync();

async function restoreSession({ session, device }: Services): Promise<void> {
  await session.restore();

  // A sign-out in the background leaves viewed photos behind: on Android, expo-image clears its
  // cache only while the app has a screen.
  if (session.state.getState().status === "signed_out") await device.files.clear();
}

/** Reads what the first screen needs, all of it from the phone itself. True once that is done. */
export function useLaunch(): boolean {
  const services = useServices();
  const [hasFonts, fontError] = useFonts(fonts);
  const isOpening = useStore(services.session.state, state => state.status === "opening");
  const isReady = !isOpening && (hasFonts || fontError !== null);

  useEffect(() => {
    restoreSession(services).catch(ignore);
    services.preferences.restore().catch(ignore);
  }, [services]);

  useEffect(() => {
    if (isReady) hide();
  }, [isReady]);

  return isReady;
}
