import type { Serial } from "@baton/domain";
import { router } from "expo-router";
import { memo, type ReactNode } from "react";
import type { ScanRow } from "../../storage/draft";
import { conditionLink } from "../../views/links";
import { conditionWords } from "../../views/wording";
import { HeadsetRow } from "../headsets/HeadsetRow";
import { IconButton } from "../ui/IconButton";

type Props = {
  row: ScanRow;
  draftId: string;
  details: string;
  warning: string;
  /** Given only for a row that is marked Check. */
  onCheck?: (row: ScanRow) => Promise<void>;
  onRemove: (serial: Serial) => Promise<void>;
};

// Memoized, so that a scan or a refresh draws only the rows that it changes.
export const ScannedRow = memo(function ScannedRow(props: Props): ReactNode {
  const { row, draftId, details, warning, onCheck, onRemove } = props;

  function open(): void | Promise<void> {
    if (onCheck) return onCheck(row);
    router.navigate(conditionLink(row.serial, draftId));
  }

  return (
    <HeadsetRow
      serial={row.serial}
      detail={details}
      remark={{ label: warning, tone: "warning" }}
      pill={onCheck ? { label: "Check", tone: "warning" } : conditionWords[row.condition]}
      onPress={open}
      end={
        <IconButton
          look="quiet"
          icon="x"
          label={`Remove ${row.serial}`}
          onPress={() => onRemove(row.serial)}
        />
      }
    />
  );
});
