import { formatCount } from "@baton/domain";
import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useFleet } from "../../hooks/useFleet";
import { useLocalDay } from "../../hooks/useLocalDay";
import { useUser, useWorkspace } from "../../hooks/useWorkspace";
import { countOutOn, undatedAt } from "../../views/loans/loan-stock";
import { loanName, plannedLine } from "../../views/loans/loan-words";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { Heading } from "../ui/Heading";
import { Row } from "../ui/Row";
import { Tile } from "../ui/Tile";
import { LoanRow } from "./LoanRow";

/** A borrower's open loans, from the phone's copies. */
export function BorrowerLoans({ borrowerId }: { borrowerId: string }): ReactNode {
  const fleet = useFleet();
  const today = useLocalDay();
  const isManager = useUser().role === "manager";
  const { data } = useQuery(useWorkspace().copies.runningLoans);

  const loans = [...(data?.loans ?? []), ...(data?.planned ?? [])].filter(
    loan => loan.borrowerSiteId === borrowerId,
  );
  const undatedCount = undatedAt(fleet, borrowerId).length;
  if (loans.length === 0 && !isManager) return null;

  return (
    <>
      <Heading title="Loans" aside={data && formatCount(loans.length)} />
      <Card>
        {loans.map(loan => (
          <LoanRow
            key={loan.id}
            loan={loan}
            title={loanName(loan)}
            subtitle={
              loan.status === "out"
                ? `${formatCount(countOutOn(fleet, loan.id))} still out`
                : plannedLine(loan, today)
            }
          />
        ))}

        {isManager && undatedCount > 0 && (
          <Row
            lead={<Tile icon="alert-circle" tone="warning" />}
            title={`${formatCount(undatedCount)} with no due date`}
            end={
              <Button
                look="link"
                label="Set date"
                onPress={() => router.navigate(`/loans/set-date?borrowerId=${borrowerId}`)}
              />
            }
          />
        )}

        {isManager && (
          <Row
            chevron
            lead={<Tile icon="archive" tone="neutral" />}
            title="Finished loans"
            onPress={() => router.navigate(`/loans?list=finished&borrowerId=${borrowerId}`)}
          />
        )}
      </Card>
    </>
  );
}
