import type { ReactNode } from "react";
import { useFindHeadset } from "../../hooks/useFindHeadset";
import { SerialField } from "../scanning/SerialField";
import { Viewfinder } from "../scanning/Viewfinder";
import { EmptyState } from "../ui/EmptyState";
import { Header } from "../ui/Header";
import { Pinned, Screen } from "../ui/Screen";

export function FindScreen(): ReactNode {
  const { outcome, find } = useFindHeadset();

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
