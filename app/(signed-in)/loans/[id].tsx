import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { LoanScreen } from "../../../src/components/loans/LoanScreen";

export default function LoanRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <LoanScreen loanId={id} />;
}
