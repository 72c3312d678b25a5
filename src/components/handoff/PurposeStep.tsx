import type { ReactNode } from "react";
import { useLocalDay } from "../../hooks/useLocalDay";
import { dueWords } from "../../views/dates";
import { formatWithWeekday } from "../../views/days";
import type { Purposes } from "../../views/handoff/purposes";
import { loanOfStop, stopIcon, whatToDo } from "../../views/stops/stop-words";
import type { Stop } from "../../views/stops/stops";
import { joinDetails } from "../../views/wording";
import { Card } from "../ui/Card";
import { Header } from "../ui/Header";
import { Row } from "../ui/Row";
import { Body, Screen } from "../ui/Screen";
import { Tile } from "../ui/Tile";

export type Purpose = { stop?: Stop; loanId?: string };

type Props = {
  title: string;
  purposes: Purposes;
  onChoose: (purpose: Purpose) => Promise<void>;
  onBack: () => void;
};

/** Asked only when these two sides have an open plan or a running loan. */
export function PurposeStep({ title, purposes, onChoose, onBack }: Props): ReactNode {
  const today = useLocalDay();

  return (
    <Screen>
      <Header title={title} subtitle="What is this handoff for?" onBack={onBack} />

      <Body>
        <Card>
          {purposes.stops.map(stop => (
            <Row
              key={stop.refId}
              lead={<Tile icon={stopIcon(stop)} tone="info" />}
              title={whatToDo(stop)}
              subtitle={joinDetails(loanOfStop(stop) ?? "Planned", stop.note)}
              maxSubtitleLines={2}
              pill={stop.dueAt ? dueWords(stop.dueAt, today) : undefined}
              chevron={!stop.dueAt}
              onPress={() => onChoose({ stop })}
            />
          ))}
          {purposes.loans.map(loan => (
            <Row
              key={loan.id}
              chevron
              lead={<Tile icon="calendar" tone="info" />}
              title={`A swap or an extra for loan ${loan.number}`}
              subtitle={joinDetails(
                loan.model,
                `Due back ${formatWithWeekday(loan.dueBackOn, today)}`,
              )}
              onPress={() => onChoose({ loanId: loan.id })}
            />
          ))}
          <Row
            chevron
            lead={<Tile icon="repeat" tone="neutral" />}
            title="Something else"
            subtitle="A handoff that wasn't planned"
            onPress={() => onChoose({})}
          />
        </Card>
      </Body>
    </Screen>
  );
}
