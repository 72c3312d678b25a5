import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { HeadsetScreen } from "../../../src/components/headsets/HeadsetScreen";

type Params = { serial: string; shipmentId?: string; scanned?: string };

export default function HeadsetRoute(): ReactNode {
  const { serial, shipmentId, scanned } = useLocalSearchParams<Params>();
  return <HeadsetScreen serial={serial} shipmentId={shipmentId} wasScanned={scanned === "true"} />;
}
