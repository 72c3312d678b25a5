import type { RunningLoan } from "@baton/domain";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useLocalDay } from "../../hooks/useLocalDay";
import { useUser } from "../../hooks/useWorkspace";
import { dayOf, formatWithWeekday } from "../../views/days";
import { loanLink } from "../../views/loans/loan-links";
import { loanName } from "../../views/loans/loan-words";
import { Detail } from "../ui/Detail";

export function DueBackDetail({ loan }: { loan: RunningLoan }): ReactNode {
  const today = useLocalDay();
  const isManager = useUser().role === "manager";

  return (
    <Detail
      label={loan.dueBackOn < dayOf(today) ? "Was due back" : "Due back"}
      value={`${formatWithWeekday(loan.dueBackOn, today)}\n${loanName(loan)}`}
      onPress={isManager ? () => router.navigate(loanLink(loan.id)) : undefined}
    />
  );
}
