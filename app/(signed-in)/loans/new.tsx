import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { NewLoanScreen } from "../../../src/components/loans/NewLoanScreen";

export default function NewLoanRoute(): ReactNode {
  const { borrowerId } = useLocalSearchParams<{ borrowerId?: string }>();
  return <NewLoanScreen borrowerId={borrowerId} />;
}
