import type { Loan } from "@baton/domain";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useLocalDay } from "../../hooks/useLocalDay";
import { useUser } from "../../hooks/useWorkspace";
import { loanLink } from "../../views/loans/loan-links";
import { loanPill } from "../../views/loans/loan-words";
import { Row } from "../ui/Row";
import { Tile } from "../ui/Tile";

type Props = {
  loan: Pick<Loan, "id" | "status" | "dueBackOn">;
  title: string;
  subtitle: string;
  warning?: string;
};

/** Only a manager can open a loan's page. */
export function LoanRow({ loan, title, subtitle, warning }: Props): ReactNode {
  const pill = loanPill(loan, useLocalDay());
  const isManager = useUser().role === "manager";

  return (
    <Row
      lead={
        <Tile
          icon="calendar"
          tone={loan.status === "out" && pill.tone === "neutral" ? "info" : pill.tone}
        />
      }
      title={title}
      subtitle={subtitle}
      remark={warning ? { label: warning, tone: "warning" } : undefined}
      pill={pill}
      onPress={isManager ? () => router.navigate(loanLink(loan.id)) : undefined}
    />
  );
}
