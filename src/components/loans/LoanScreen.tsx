import { formatCount, type LoanDetail } from "@baton/domain";
import { useQuery } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useState, type ReactNode } from "react";
import { loanQuery } from "../../api/loans";
import type { QueryResult } from "../../api/query";
import { useLoanActions } from "../../hooks/useLoanActions";
import { useLocalDay } from "../../hooks/useLocalDay";
import { useWorkspace } from "../../hooks/useWorkspace";
import { fixed } from "../../theme/theme";
import { loanProgress, loanName, loanPill } from "../../views/loans/loan-words";
import { hasMoreToDeliver } from "../../views/loans/step-words";
import { countOfModel } from "../../views/wording";
import { HeadsetRow } from "../headsets/HeadsetRow";
import { ActionBar } from "../ui/ActionBar";
import { Button } from "../ui/Button";
import { CardList, countedSection, type Section } from "../ui/CardList";
import { Header } from "../ui/Header";
import { NotLoadedScreen, StaleDataWarning } from "../ui/Loaded";
import { Panel } from "../ui/Panel";
import { PanelBar } from "../ui/PanelBar";
import { Screen } from "../ui/Screen";
import { CarrierStep } from "./CarrierStep";
import { DueDateStep } from "./DueDateStep";
import { LoanFacts } from "./LoanFacts";
import { LoanSteps } from "./LoanSteps";

export function LoanScreen({ loanId }: { loanId: string }): ReactNode {
  const query = useQuery({ ...loanQuery(useWorkspace().api, loanId), subscribed: useIsFocused() });

  if (!query.data) return <NotLoadedScreen title="Loan" query={query} />;
  return <LoanPage loan={query.data} query={query} />;
}

function headsetSections({
  outSerials,
  missingSerials,
  retiredSerials,
}: LoanDetail): Section<string>[] {
  const gone = new Set([...missingSerials, ...retiredSerials]);

  return [
    countedSection("Missing", missingSerials),
    countedSection("Written off", retiredSerials),
    countedSection(
      "Still out",
      outSerials.filter(serial => !gone.has(serial)),
    ),
  ];
}

function LoanPanel({ loan }: { loan: LoanDetail }): ReactNode {
  const { done, total, verb } = loanProgress(loan);
  const origin = loan.warehouseName ? `from ${loan.warehouseName}` : "that were out already";

  return (
    <Panel
      caption={`${countOfModel(loan)} ${origin}`}
      count={done}
      unit={`of ${formatCount(total)} ${verb}`}
    >
      <PanelBar
        shares={[
          { count: done, color: fixed.onDark },
          { count: total - done, color: fixed.panelBox },
        ]}
      />
    </Panel>
  );
}

function LoanPage({
  loan,
  query,
}: {
  loan: LoanDetail;
  query: QueryResult<LoanDetail>;
}): ReactNode {
  const today = useLocalDay();
  const actions = useLoanActions(loan);
  const [changing, setChanging] = useState<"due" | "carrier" | null>(null);

  const isOpen = loan.status === "planned" || loan.status === "out";
  const back = (): void => setChanging(null);
  const chooseCarrier = (): void => setChanging("carrier");

  if (isOpen && changing === "due") {
    return (
      <DueDateStep
        loan={loan}
        onSave={day => actions.changeDueDate(day).then(back)}
        onBack={back}
      />
    );
  }
  if (isOpen && changing === "carrier") {
    return (
      <CarrierStep
        loan={loan}
        onChoose={carrier => actions.changeCarrier(carrier).then(back)}
        onBack={back}
      />
    );
  }

  return (
    <Screen>
      <Header title={loanName(loan)} subtitle={loan.borrowerName} pill={loanPill(loan, today)} />
      <StaleDataWarning query={query} />

      <CardList
        above={
          <>
            <LoanPanel loan={loan} />
            <LoanSteps loan={loan} onChangeCarrier={chooseCarrier} />
            <LoanFacts loan={loan} onChangeCarrier={isOpen ? chooseCarrier : undefined} />
          </>
        }
        sections={headsetSections(loan)}
        keyOf={serial => serial}
        renderRow={serial => <HeadsetRow serial={serial} />}
        onRefresh={query.refetch}
      />

      {isOpen && (
        <ActionBar>
          {loan.status === "planned" && (
            <Button look="danger" label="Cancel loan" onPress={actions.cancel} />
          )}
          {loan.status === "out" && hasMoreToDeliver(loan) && (
            <Button look="danger" label="Call off the rest" onPress={actions.callOffRest} />
          )}
          <Button
            look="main"
            icon="calendar"
            label="Change due date"
            onPress={() => setChanging("due")}
          />
        </ActionBar>
      )}
    </Screen>
  );
}
