import { router } from "expo-router";

/** Closes this screen. One that was opened by a link has nothing behind it, so Home replaces it. */
export function closeScreen(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}
