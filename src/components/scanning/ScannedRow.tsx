import { countOf } from "@baton/domain";
import { router } from "expo-router";
import { memo, type ReactNode } from "react";
import type { DraftEditing } from "../../hooks/useDraftEditing";
import type { ScanRow } from "../../storage/draft";
import { conditionLink } from "../../views/links";
import { warningFor } from "../../views/scanning/row-words";
import type { ScanRules } from "../../views/scanning/scan-rules";
import { conditionWords, joinDetails } from "../../views/wording";
import { IconButton } from "../ui/IconButton";
import { Row } from "../ui/Row";

type Props = { row: ScanRow; draftId: string; rules: ScanRules; editing: DraftEditing };

// Memoised, so that a scan draws its own row and leaves the others alone.
export const ScannedRow = memo(function ScannedRow(props: Props): ReactNode {
  const { row, draftId, rules, editing } = props;
  const photos =
    row.condition === "damaged" && row.report && countOf(row.report.photoCount, "photo");

  function open(): void | Promise<void> {
    if (row.doubt) return editing.settleDoubt(row);
    router.navigate(conditionLink(row.serial, draftId));
  }

  return (
    <Row
      mono
      title={row.serial}
      subtitle={joinDetails(
        rules.assess(row.serial).note,
        row.fromCarton && "Carton label",
        photos,
      )}
      remark={{ label: warningFor(row, rules), tone: "warning" }}
      pill={row.doubt ? { label: "Check", tone: "warning" } : conditionWords[row.condition]}
      onPress={open}
      end={
        <IconButton
          look="quiet"
          icon="x"
          label={`Remove ${row.serial}`}
          onPress={() => editing.askToRemove(row.serial)}
        />
      }
    />
  );
});
