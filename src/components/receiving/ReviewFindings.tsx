import { formatCount, type Serial } from "@baton/domain";
import type { ReactNode } from "react";
import { useDraftEditing } from "../../hooks/useDraftEditing";
import type { ReceiptDraft } from "../../storage/draft";
import type { ReceiptSummary } from "../../views/receiving/receipt-summary";
import { warningFor } from "../../views/scanning/row-words";
import type { ScanRules } from "../../views/scanning/scan-rules";
import type { SerialGroup } from "../headsets/SerialsStep";
import { Button, Buttons } from "../ui/Button";
import { Card } from "../ui/Card";
import { Heading } from "../ui/Heading";
import { Row } from "../ui/Row";
import { Tile } from "../ui/Tile";

const ROWS_SHOWN = 3;

type Props = {
  draft: ReceiptDraft;
  summary: ReceiptSummary;
  rules: ScanRules;
  onOpen: (group: SerialGroup) => void;
};

/** The first few doubtful, missing and unexpected serials of a receipt. */
export function ReviewFindings({ draft, summary, rules, onOpen }: Props): ReactNode {
  const editing = useDraftEditing(draft);
  const doubtfulSerials = summary.doubtful.map(row => row.serial);

  function group(
    title: string,
    serials: Serial[],
    renderRow: (serial: Serial) => ReactNode,
  ): ReactNode {
    if (serials.length === 0) return null;

    return (
      <>
        <Heading title={title} aside={formatCount(serials.length)} />
        <Card>
          {serials.slice(0, ROWS_SHOWN).map(renderRow)}
          {serials.length > ROWS_SHOWN && (
            <Button
              look="link"
              label={`Show all ${formatCount(serials.length)}`}
              onPress={() => onOpen({ title, serials })}
            />
          )}
        </Card>
      </>
    );
  }

  function missingRow(serial: Serial): ReactNode {
    return (
      <Row key={serial} mono title={serial} lead={<Tile icon="help-circle" tone="danger" />} />
    );
  }

  function unexpectedRow(serial: Serial): ReactNode {
    const { warning, isCounted } = rules.assess(serial);

    return (
      <Row
        key={serial}
        mono
        title={serial}
        subtitle={warning}
        lead={<Tile icon="alert-triangle" tone="warning" />}
        end={
          !isCounted && (
            <Button
              look="link"
              label="Remove"
              spokenLabel={`Remove ${serial}`}
              onPress={() => editing.askToRemove(serial)}
            />
          )
        }
      />
    );
  }

  return (
    <>
      {doubtfulSerials.length > 0 && (
        <>
          <Heading title="To check" aside={formatCount(doubtfulSerials.length)} />
          <Card>
            {summary.doubtful.slice(0, ROWS_SHOWN).map(row => (
              <Row
                key={row.serial}
                mono
                chevron
                title={row.serial}
                remark={{ label: warningFor(row, rules), tone: "warning" }}
                onPress={() => editing.settleDoubt(row)}
              />
            ))}
          </Card>
          <Buttons>
            <Button small label="Keep all" onPress={() => editing.keepRows(doubtfulSerials)} />
            <Button
              small
              look="danger"
              label="Remove all"
              onPress={() => editing.removeRows(doubtfulSerials)}
            />
          </Buttons>
        </>
      )}

      {group("Missing", summary.missing, missingRow)}
      {group("Unexpected", summary.unexpected, unexpectedRow)}
    </>
  );
}
