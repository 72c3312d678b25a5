import { randomUUID } from "expo-crypto";
import { useLocalSearchParams } from "expo-router";
import { useState } from "react";

/** The record that the route names. "new" stands for one that starts here, and gets its id now. */
export function useRouteId(): string {
  const { id } = useLocalSearchParams<{ id: string }>();
  const [newId] = useState(() => randomUUID());

  return id === "new" ? newId : id;
}
