import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { ReceiveScreen } from "../../../src/components/receiving/ReceiveScreen";

export default function ReceiveRoute(): ReactNode {
  const { id, draftId } = useLocalSearchParams<{ id: string; draftId?: string }>();
  return <ReceiveScreen key={id} shipmentId={id} draftId={draftId} />;
}
