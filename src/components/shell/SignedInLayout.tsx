import { QueryClientProvider } from "@tanstack/react-query";
import { Stack } from "expo-router";
import { useEffect, type ReactNode } from "react";
import { SafeAreaView } from "react-native-safe-area-context";
import { useStore } from "zustand";
import { LocalDayContext, useDayWatch } from "../../hooks/useLocalDay";
import { useServices } from "../../hooks/useServices";
import { useSync } from "../../hooks/useSync";
import { SignedInContext, useUser } from "../../hooks/useWorkspace";
import { cancelQuestion } from "../../store/question";
import { themedStyles } from "../../theme/theme";
import { SyncBanner } from "../outbox/SyncBanner";

export function SignedInLayout(): ReactNode {
  const state = useStore(useServices().session.state);
  const today = useDayWatch();

  // Sign-out cancels an open question, so that the next user can't answer it.
  useEffect(() => cancelQuestion, []);

  if (state.status !== "signed_in") return null;

  return (
    <SignedInContext value={state}>
      <QueryClientProvider client={state.workspace.queryClient}>
        <LocalDayContext value={today}>
          <Screens />
        </LocalDayContext>
      </QueryClientProvider>
    </SignedInContext>
  );
}

function Screens(): ReactNode {
  const styles = useStyles();
  const { role } = useUser();
  useSync();

  return (
    <SafeAreaView edges={["top", "left", "right"]} style={styles.canvas}>
      <SyncBanner />

      <Stack screenOptions={{ headerShown: false, contentStyle: styles.canvas }}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="condition" options={{ animation: "slide_from_bottom" }} />

        <Stack.Protected guard={role === "keeper"}>
          <Stack.Screen name="receive/[id]" />
          <Stack.Screen name="counting/[id]" />
          <Stack.Screen name="pack/[id]" />
          <Stack.Screen name="parcel/[id]" />
        </Stack.Protected>

        <Stack.Protected guard={role !== "manager"}>
          <Stack.Screen name="handoff/[id]" />
        </Stack.Protected>

        <Stack.Protected guard={role !== "carrier"}>
          <Stack.Screen name="shipment/[id]" />
        </Stack.Protected>

        <Stack.Protected guard={role === "manager"}>
          <Stack.Screen name="shipment-damage/[id]" />
          <Stack.Screen name="flags" />
          <Stack.Screen name="attention/[list]" />
          <Stack.Screen name="open-tasks/index" />
          <Stack.Screen name="open-tasks/[id]" />
          <Stack.Screen name="correct" />
          <Stack.Screen name="compose" />
          <Stack.Screen name="loans/index" />
          <Stack.Screen name="loans/[id]" />
          <Stack.Screen name="loans/new" />
          <Stack.Screen name="loans/set-date" />
        </Stack.Protected>
      </Stack>
    </SafeAreaView>
  );
}

const useStyles = themedStyles(palette => ({
  canvas: { flex: 1, backgroundColor: palette.canvas },
}));
