import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { OpenTaskScreen } from "../../../src/components/attention/OpenTaskScreen";

export default function OpenTaskRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <OpenTaskScreen key={id} taskId={id} />;
}
