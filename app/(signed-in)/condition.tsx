import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { ConditionScreen } from "../../src/components/condition/ConditionScreen";

type Params = { serial: string; scanDraftId?: string; shipmentId?: string };

export default function ConditionRoute(): ReactNode {
  const { serial, scanDraftId, shipmentId } = useLocalSearchParams<Params>();
  return (
    <ConditionScreen
      key={serial}
      serial={serial}
      scanDraftId={scanDraftId ?? null}
      shipmentId={shipmentId}
    />
  );
}
