import { NOT_A_SERIAL, readLabel, type LabelContext } from "@baton/domain";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useFleet } from "../../hooks/useFleet";
import { useScanFeedback } from "../../hooks/useScanFeedback";
import { rejection } from "../../views/scanning/outcome";
import { SerialField } from "../scanning/SerialField";
import { Viewfinder } from "../scanning/Viewfinder";
import { EmptyState } from "../ui/EmptyState";
import { Header } from "../ui/Header";
import { Pinned, Screen } from "../ui/Screen";

export function FindScreen(): ReactNode {
  const fleet = useFleet();
  const { outcome, signal } = useScanFeedback();
  const labels: LabelContext = {
    listed: null,
    isKnown: serial => fleet.find(serial) !== undefined,
  };

  function find(text: string): void {
    const reading = readLabel(text, labels);

    if (reading.kind === "invalid") return signal(rejection(NOT_A_SERIAL));
    if (reading.kind === "carton")
      return signal(rejection("That is a carton's label. Scan one headset."));

    signal({ kind: "added", serial: reading.serial, message: "read", added: [] });
    router.replace(`/headset/${reading.serial}`);
  }

  return (
    <Screen>
      <Header title="Find a headset" />

      <Pinned>
        <Viewfinder outcome={outcome} onScan={find} />
        <SerialField onEntry={find} />
      </Pinned>

      <EmptyState
        icon="headphones"
        title="Scan its serial"
        message="You will see who holds it and its history, and can report damage."
      />
    </Screen>
  );
}
