import type { Day, Loan } from "@baton/domain";
import { useState, type ReactNode } from "react";
import { useLocalDay } from "../../hooks/useLocalDay";
import { dayOf, formatWithWeekday, weeksAfter } from "../../views/days";
import { loanName } from "../../views/loans/loan-words";
import { joinDetails } from "../../views/wording";
import { ActionBar } from "../ui/ActionBar";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { DayPicker } from "../ui/DayPicker";
import { Detail } from "../ui/Detail";
import { Header } from "../ui/Header";
import { Body, Screen } from "../ui/Screen";

type Props = { loan: Loan; onSave: (day: Day) => Promise<void>; onBack: () => void };

export function DueDateStep({ loan, onSave, onBack }: Props): ReactNode {
  const today = useLocalDay();
  const [day, setDay] = useState<Day | null>(null);

  const isPast = loan.dueBackOn < dayOf(today);
  const suggestions = weeksAfter(isPast ? dayOf(today) : loan.dueBackOn).map(each => ({
    ...each,
    label: isPast ? `In ${each.label}` : `${each.label} more`,
  }));

  return (
    <Screen>
      <Header
        title="Change due date"
        subtitle={joinDetails(loanName(loan), loan.borrowerName)}
        onBack={onBack}
      />

      <Body>
        <Card>
          <Detail label="Current due date" value={formatWithWeekday(loan.dueBackOn, today)} />
        </Card>
        <DayPicker
          label="New due date"
          value={day}
          onChange={setDay}
          suggestions={suggestions}
          opensAt={isPast ? dayOf(today) : loan.dueBackOn}
          earliest={loan.deliverOn ?? undefined}
        />
      </Body>

      <ActionBar
        hint={
          day ? `The collection moves to ${formatWithWeekday(day, today)}.` : "Choose the new day."
        }
      >
        <Button
          look="main"
          label="Save"
          disabled={!day}
          onPress={() => (day ? onSave(day) : undefined)}
        />
      </ActionBar>
    </Screen>
  );
}
