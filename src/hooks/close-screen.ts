import { router } from "expo-router";

/** Closes this screen. One that was opened by a link has nothing behind it, and gives way to Home. */
export function closeScreen(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}
