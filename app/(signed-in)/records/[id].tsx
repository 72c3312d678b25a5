import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { HolderRecordsScreen } from "../../../src/components/records/HolderRecordsScreen";

export default function HolderRecordsRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <HolderRecordsScreen holderId={id} />;
}
