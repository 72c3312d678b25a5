import { holderTypeSchema } from "@baton/domain";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { HolderRecordsScreen } from "../../../src/components/records/HolderRecordsScreen";

export default function HolderRecordsRoute(): ReactNode {
  const { id, type } = useLocalSearchParams<{ id: string; type?: string }>();
  return <HolderRecordsScreen holder={{ id, type: holderTypeSchema.catch("site").parse(type) }} />;
}
