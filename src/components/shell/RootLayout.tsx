import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { useStore } from "zustand";
import { useLaunch } from "../../hooks/useLaunch";
import { useServices } from "../../hooks/useServices";
import { Button } from "../ui/Button";
import { Frame } from "./Frame";
import { TroubleScreen } from "./TroubleScreen";

export function RootLayout(): ReactNode {
  const { session } = useServices();
  const state = useStore(session.state);
  const isReady = useLaunch();

  if (!isReady) return null;

  if (state.status === "unreadable") {
    return (
      <TroubleScreen
        title="Couldn't read this phone's storage"
        detail={state.reason}
        onRetry={session.restore}
      >
        <Button label="Sign out" onPress={session.signOut} />
      </TroubleScreen>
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
