import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { ConditionScreen } from "../../src/components/condition/ConditionScreen";

export default function ConditionRoute(): ReactNode {
  const { serial, scanDraftId } = useLocalSearchParams<{ serial: string; scanDraftId?: string }>();
  return <ConditionScreen key={serial} serial={serial} scanDraftId={scanDraftId ?? null} />;
}
