import type { Serial } from "@baton/domain";
import type { ReactNode } from "react";
import { useDraftEditing } from "../../hooks/useDraftEditing";
import type { ReceiptDraft } from "../../storage/draft";
import type { ReceiptSummary } from "../../views/receiving/receipt-summary";
import type { ScanRules } from "../../views/scanning/scan-rules";
import { HeadsetRow } from "../headsets/HeadsetRow";
import type { SerialGroup } from "../headsets/SerialsStep";
import { FirstSerials } from "../scanning/FirstSerials";
import { RowsToCheck } from "../scanning/RowsToCheck";
import { Button } from "../ui/Button";
import { Tile } from "../ui/Tile";

type Props = {
  draft: ReceiptDraft;
  summary: ReceiptSummary;
  rules: ScanRules;
  onOpen: (group: SerialGroup) => void;
};

/** The serials of a receipt that deserve a look before Confirm. */
export function ReviewFindings({ draft, summary, rules, onOpen }: Props): ReactNode {
  const { askToRemove } = useDraftEditing(draft);

  function missingRow(serial: Serial): ReactNode {
    return (
      <HeadsetRow
        key={serial}
        serial={serial}
        onPress={null}
        lead={<Tile icon="help-circle" tone="danger" />}
      />
    );
  }

  function warnedRow(serial: Serial): ReactNode {
    const isOnEarlierReceipt = rules.goal?.scannedEarlier.includes(serial);

    return (
      <HeadsetRow
        key={serial}
        serial={serial}
        onPress={null}
        detail={rules.assess(serial).warning}
        lead={<Tile icon="alert-triangle" tone="warning" />}
        end={
          !isOnEarlierReceipt && (
            <Button
              look="link"
              label="Remove"
              spokenLabel={`Remove ${serial}`}
              onPress={() => askToRemove(serial)}
            />
          )
        }
      />
    );
  }

  return (
    <>
      <RowsToCheck draft={draft} rules={rules} onOpen={onOpen} />
      <FirstSerials
        title="Missing"
        serials={summary.missing}
        renderRow={missingRow}
        onOpen={onOpen}
      />
      <FirstSerials
        title="Unexpected"
        serials={summary.unexpected}
        renderRow={warnedRow}
        onOpen={onOpen}
      />
      <FirstSerials
        title="Already in stock"
        serials={summary.alreadyInStock}
        renderRow={warnedRow}
        onOpen={onOpen}
      />
    </>
  );
}
