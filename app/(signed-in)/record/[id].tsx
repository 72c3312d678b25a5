import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { RecordScreen } from "../../../src/components/records/RecordScreen";

export default function RecordRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <RecordScreen moveId={id} />;
}
