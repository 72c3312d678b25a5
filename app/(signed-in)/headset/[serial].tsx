import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { HeadsetScreen } from "../../../src/components/headsets/HeadsetScreen";

export default function HeadsetRoute(): ReactNode {
  const { serial, shipmentId } = useLocalSearchParams<{ serial: string; shipmentId?: string }>();
  return <HeadsetScreen serial={serial} shipmentId={shipmentId} />;
}
