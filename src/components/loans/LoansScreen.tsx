import type { Loan, LoanList } from "@baton/domain";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { loansQuery } from "../../api/loans";
import { useLocalDay } from "../../hooks/useLocalDay";
import { useSite } from "../../hooks/useSite";
import { useWorkspace } from "../../hooks/useWorkspace";
import { dayOf } from "../../views/days";
import { newLoanLink } from "../../views/loans/loan-links";
import { loanName, lossesLine, progressLine } from "../../views/loans/loan-words";
import { joinDetails } from "../../views/wording";
import { ActionBar } from "../ui/ActionBar";
import { Button } from "../ui/Button";
import { Chip, ChipLine } from "../ui/Chip";
import { EmptyState } from "../ui/EmptyState";
import { Header } from "../ui/Header";
import { PagedList } from "../ui/PagedList";
import { Screen } from "../ui/Screen";
import { LoanRow } from "./LoanRow";

type Tab = { list?: LoanList; label: string; title: string; message: string };

const OPEN: Tab = {
  label: "Open",
  title: "No open loans",
  message: "A new loan plans its own pickup, delivery and collection.",
};

const tabs: Tab[] = [
  OPEN,
  {
    list: "overdue",
    label: "Overdue",
    title: "None overdue",
    message: "A loan waits here once its due day has passed.",
  },
  {
    list: "running",
    label: "Running",
    title: "None running",
    message: "A loan runs from its first delivery until its due day.",
  },
  {
    list: "planned",
    label: "Planned",
    title: "None planned",
    message: "A new loan waits here until its first delivery.",
  },
  {
    list: "finished",
    label: "Finished",
    title: "None finished yet",
    message: "Returned and cancelled loans are kept here.",
  },
];

function ListedLoan({ loan }: { loan: Loan }): ReactNode {
  const needsCarrier = loan.status === "out" && loan.carrierId === null;

  return (
    <LoanRow
      loan={loan}
      title={loan.borrowerName}
      subtitle={joinDetails(loanName(loan), progressLine(loan, useLocalDay()))}
      warning={joinDetails(lossesLine(loan), needsCarrier && "No carrier to collect")}
    />
  );
}

export function LoansScreen({
  list,
  borrowerId,
}: {
  list?: string;
  borrowerId?: string;
}): ReactNode {
  const { api } = useWorkspace();
  const today = dayOf(useLocalDay());
  const borrower = useSite(borrowerId);
  const [tab, setTab] = useState(tabs.find(each => each.list === list) ?? OPEN);

  return (
    <Screen>
      <Header title="Loans" subtitle={borrower?.name} />

      <ChipLine>
        {tabs.map(each => (
          <Chip
            key={each.label}
            label={each.label}
            selected={each === tab}
            onPress={() => setTab(each)}
          />
        ))}
      </ChipLine>

      <PagedList
        key={tab.label}
        query={loansQuery(api, { list: tab.list, borrowerSiteId: borrowerId, today })}
        itemsOf={page => page.loans}
        renderRow={loan => <ListedLoan loan={loan} />}
        empty={<EmptyState icon="calendar" title={tab.title} message={tab.message} />}
      />

      <ActionBar>
        <Button
          look="main"
          icon="plus"
          label="New loan"
          onPress={() => router.navigate(newLoanLink(borrowerId))}
        />
      </ActionBar>
    </Screen>
  );
}
