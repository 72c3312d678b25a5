import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { CountScreen } from "../../../src/components/counts/CountScreen";

export default function CountRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <CountScreen key={id} countId={id} />;
}
