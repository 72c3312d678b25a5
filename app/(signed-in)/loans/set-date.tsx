import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { SetDateScreen } from "../../../src/components/loans/SetDateScreen";

export default function SetDateRoute(): ReactNode {
  const { borrowerId } = useLocalSearchParams<{ borrowerId: string }>();
  return <SetDateScreen borrowerId={borrowerId} />;
}
