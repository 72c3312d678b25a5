import { holderTypeSchema } from "@baton/domain";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { HolderScreen } from "../../../src/components/fleet/HolderScreen";

export default function HolderRoute(): ReactNode {
  const { id, type, model } = useLocalSearchParams<{ id: string; type?: string; model?: string }>();
  const holder = { id, type: holderTypeSchema.catch("site").parse(type) };

  return <HolderScreen key={id} holder={holder} model={model} />;
}
