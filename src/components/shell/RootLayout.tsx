import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { useStore } from "zustand";
import { useLaunch } from "../../hooks/useLaunch";
import { useServices } from "../../hooks/useServices";
import { Button } from "../ui/Button";
import { ErrorScreen } from "./ErrorScreen";
import { Frame } from "./Frame";

export function RootLayout(): ReactNode {
  const { session } = useServices();
  const state = useStore(session.state);
  const isReady = useLaunch();

  if (!isReady) return null;

  if (state.status === "unreadable") {
    return (
      <ErrorScreen
        title="Couldn't read this phone's storage"
        detail={state.reason}
        onRetry={session.restore}
      >
        <Button label="Sign out" onPress={session.signOut} />
      </ErrorScreen>
    );
  }

  return (
    <Frame>
      <Stack screenOptions={{ headerShown: false, animation: "fade" }}>
        <Stack.Protected guard={state.status === "signed_in"}>
          <Stack.Screen name="(signed-in)" />
        </Stack.Protected>

        <Stack.Protected guard={state.status === "signed_out"}>
          <Stack.Screen name="sign-in" />
        </Stack.Protected>
      </Stack>
    </Frame>
  );
}
