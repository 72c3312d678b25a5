import { formatCount, limits } from "@baton/domain";
import { useState, type ReactNode } from "react";
import { useConfirmation } from "../../hooks/useConfirmation";
import { useConfirmReceipt } from "../../hooks/useConfirmReceipt";
import { useCorrectedWork } from "../../hooks/useCorrectedWork";
import { usePages } from "../../hooks/useDraft";
import { useDraftNote } from "../../hooks/useDraftNote";
import { useWorkspace } from "../../hooks/useWorkspace";
import type { ReceiptDraft } from "../../storage/draft";
import { confirmHint, summarizeReceipt } from "../../views/receiving/receipt-summary";
import type { ShipmentView } from "../../views/receiving/shipment-view";
import type { ScanRules } from "../../views/scanning/scan-rules";
import { joinDetails } from "../../views/wording";
import { LocationRow } from "../confirming/LocationRow";
import { CopyAge } from "../headsets/CopyAge";
import { SerialsStep, type SerialGroup } from "../headsets/SerialsStep";
import { ActionBar } from "../ui/ActionBar";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { Field } from "../ui/Field";
import { Header } from "../ui/Header";
import { Panel } from "../ui/Panel";
import { Row } from "../ui/Row";
import { Body, Screen } from "../ui/Screen";
import { SwitchRow } from "../ui/SwitchRow";
import { Tile } from "../ui/Tile";
import { ReviewFindings } from "./ReviewFindings";

type Props = { draft: ReceiptDraft; shipment: ShipmentView; rules: ScanRules; onBack: () => void };

export function ReviewStep({ draft, shipment, rules, onBack }: Props): ReactNode {
  const { drafts } = useWorkspace();
  const pages = usePages(draft.id);
  const [note, writeNote] = useDraftNote(draft);
  const confirming = useConfirmation(draft.id, useCorrectedWork(draft));
  const confirm = useConfirmReceipt(draft, shipment, rules, confirming);
  const [opened, setOpened] = useState<SerialGroup | null>(null);

  const summary = summarizeReceipt(shipment, pages, rules);
  const { received, missing, unexpected, damaged, short, over } = summary;
  const { reference, siteName, expectedSerials, expectedCount, receivedBy } = shipment;
  const isOpen = shipment.status !== "received";

  function opener(title: string, serials: string[]): (() => void) | undefined {
    return serials.length > 0 ? () => setOpened({ title, serials }) : undefined;
  }

  if (opened)
    return <SerialsStep group={opened} subtitle={reference} onBack={() => setOpened(null)} />;

  return (
    <Screen>
      <Header title="Confirm receipt" subtitle={joinDetails(reference, siteName)} onBack={onBack} />

      <Body>
        <CopyAge />
        <Panel
          caption={joinDetails(
            "Scanned",
            receivedBy.size > 0 && `${formatCount(receivedBy.size)} of them earlier`,
          )}
          count={received.length}
          unit={`of ${formatCount(expectedCount)} expected`}
          onPress={opener("Scanned", received)}
          boxes={[
            {
              label: "Missing",
              count: missing.length + short,
              onPress: opener("Missing", missing),
            },
            expectedSerials
              ? {
                  label: "Unexpected",
                  count: unexpected.length,
                  onPress: opener("Unexpected", unexpected),
                }
              : { label: "Extra", count: over },
            { label: "Damaged", count: damaged.length, onPress: opener("Damaged", damaged) },
          ]}
        />

        <ReviewFindings draft={draft} summary={summary} rules={rules} onOpen={setOpened} />

        <Card>
          <LocationRow confirming={confirming} />
          {isOpen && (
            <SwitchRow
              lead={<Tile icon="clock" tone="info" />}
              title="More to come"
              subtitle="Keep the shipment open"
              value={draft.moreToCome}
              onChange={moreToCome => drafts.save(draft, { moreToCome })}
            />
          )}
          {expectedSerials && (
            <Row
              chevron
              lead={<Tile icon="list" tone="neutral" />}
              title="Expected serials"
              subtitle={`${formatCount(expectedSerials.length)} on the list`}
              onPress={opener("Expected", expectedSerials)}
            />
          )}
        </Card>

        <Field
          icon="message-square"
          label="Note for the manager (optional)"
          value={note}
          maxLength={limits.noteLength}
          onChangeText={writeNote}
        />
      </Body>

      <ActionBar hint={confirmHint(summary, isOpen && draft.moreToCome)}>
        <Button label="Keep scanning" onPress={onBack} />
        <Button look="main" label="Confirm" disabled={summary.rowsToCheck > 0} onPress={confirm} />
      </ActionBar>
    </Screen>
  );
}
