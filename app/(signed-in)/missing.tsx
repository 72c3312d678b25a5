import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { OutOfUseScreen } from "../../src/components/fleet/OutOfUseScreen";

export default function MissingRoute(): ReactNode {
  const { model } = useLocalSearchParams<{ model?: string }>();
  return <OutOfUseScreen category="missing" model={model ?? null} />;
}
