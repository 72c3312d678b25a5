import { randomUUID } from "expo-crypto";
import { useLocalSearchParams } from "expo-router";
import { useState } from "react";

/** "new" in a route stands for a record that starts here. */
export function useIsNewRecord(): boolean {
  return useLocalSearchParams<{ id: string }>().id === "new";
}

/** The record that the route names. A new one gets its id now. */
export function useRouteId(): string {
  const { id } = useLocalSearchParams<{ id: string }>();
  const [newId] = useState(() => randomUUID());

  return useIsNewRecord() ? newId : id;
}
