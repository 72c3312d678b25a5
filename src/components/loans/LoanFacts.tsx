import type { LoanDetail } from "@baton/domain";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useLocalDay } from "../../hooks/useLocalDay";
import { formatWithWeekday } from "../../views/days";
import { holderLink } from "../../views/fleet/fleet-links";
import { Card } from "../ui/Card";
import { Detail } from "../ui/Detail";
import { Quote } from "../ui/Quote";

export function LoanFacts({
  loan,
  onChangeCarrier,
}: {
  loan: LoanDetail;
  onChangeCarrier?: () => void;
}): ReactNode {
  const today = useLocalDay();
  const { dueBackOn, firstDueBackOn, note } = loan;

  return (
    <Card>
      <Detail
        label="Borrower"
        value={loan.borrowerName}
        onPress={() => router.navigate(holderLink({ type: "site", id: loan.borrowerSiteId }))}
      />
      <Detail label="Carrier" value={loan.carrierName ?? "None"} onPress={onChangeCarrier} />
      <Detail
        label={loan.status === "cancelled" ? "Was planned until" : "Due back"}
        value={formatWithWeekday(dueBackOn, today)}
      />
      {firstDueBackOn !== dueBackOn && (
        <Detail label="First due" value={formatWithWeekday(firstDueBackOn, today)} />
      )}
      {note ? <Quote text={note} source="Note on its tasks" /> : null}
    </Card>
  );
}
