import { useFonts } from "expo-font";
import { hide, preventAutoHideAsync } from "expo-splash-screen";
import { useEffect } from "react";
import { useStore } from "zustand";
import { ignore } from "../lib/errors";
import { fonts } from "../theme/type";
import { useServices } from "./useServices";

void preventAutoHideAsync();

/** Reads what the first screen needs, all of it from the phone itself. True once that is done. */
export function useLaunch(): boolean {
  const { session, preferences } = useServices();
  const [hasFonts, fontError] = useFonts(fonts);
  const isOpening = useStore(session.state, state => state.status === "opening");
  const isReady = !isOpening && (hasFonts || fontError !== null);

  useEffect(() => {
    void session.restore();
    preferences.restore().catch(ignore);
  }, [session, preferences]);

  useEffect(() => {
    if (isReady) hide();
  }, [isReady]);

  return isReady;
}
