import { concernSchema } from "@baton/domain";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { OpenTasksScreen } from "../../../src/components/attention/OpenTasksScreen";

export default function OpenTasksRoute(): ReactNode {
  const { concern } = useLocalSearchParams<{ concern?: string }>();
  return <OpenTasksScreen key={concern} concern={concernSchema.safeParse(concern).data} />;
}
