import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { OutOfUseScreen } from "../../src/components/fleet/OutOfUseScreen";

export default function UnderRepairRoute(): ReactNode {
  const { model } = useLocalSearchParams<{ model?: string }>();
  return <OutOfUseScreen category="underRepair" model={model ?? null} />;
}
