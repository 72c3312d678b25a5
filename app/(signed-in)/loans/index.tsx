import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { LoansScreen } from "../../../src/components/loans/LoansScreen";

export default function LoansRoute(): ReactNode {
  const { list, borrowerId } = useLocalSearchParams<{ list?: string; borrowerId?: string }>();
  return <LoansScreen key={list} list={list} borrowerId={borrowerId} />;
}
