import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { CountingScreen } from "../../../src/components/counts/CountingScreen";

export default function CountingRoute(): ReactNode {
  const { id, draftId } = useLocalSearchParams<{ id: string; draftId?: string }>();
  return <CountingScreen key={id} siteId={id} draftId={draftId} />;
}
