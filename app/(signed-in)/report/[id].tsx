import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { ReportScreen } from "../../../src/components/damage/ReportScreen";

export default function ReportRoute(): ReactNode {
  const { id, shipmentId } = useLocalSearchParams<{ id: string; shipmentId?: string }>();
  return <ReportScreen key={id} id={id} shipmentId={shipmentId} />;
}
