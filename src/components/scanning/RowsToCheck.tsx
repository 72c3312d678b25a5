import type { Serial } from "@baton/domain";
import { Fragment, type ReactNode } from "react";
import { usePages } from "../../hooks/useDraft";
import { useDraftEditing } from "../../hooks/useDraftEditing";
import { useRowCheck } from "../../hooks/useRowCheck";
import type { ScanDraft, ScanRow } from "../../storage/draft";
import { showFailure } from "../../store/toast";
import { warningFor } from "../../views/scanning/row-words";
import { groupRowsToCheck, type CheckGroup } from "../../views/scanning/rows-to-check";
import type { ScanRules } from "../../views/scanning/scan-rules";
import { tallyRows } from "../../views/scanning/tally";
import type { SerialGroup } from "../headsets/SerialsStep";
import { Button, Buttons } from "../ui/Button";
import { Row } from "../ui/Row";
import { FirstSerials } from "./FirstSerials";

type Props = { draft: ScanDraft; rules: ScanRules; onOpen: (group: SerialGroup) => void };

/** A review's rows marked Check, to be settled singly or a group at a time. */
export function RowsToCheck({ draft, rules, onOpen }: Props): ReactNode {
  const pages = usePages(draft.id);
  const { keepRows, removeRows } = useDraftEditing(draft);
  const checkRow = useRowCheck(draft, rules);

  const tally = tallyRows(pages, rules);
  const groups = groupRowsToCheck(pages, rules, tally);

  async function check(row: ScanRow): Promise<void> {
    const result = await checkRow(row);
    if (result?.kind === "invalid") showFailure(new Error(result.message));
  }

  function renderRow(serial: Serial): ReactNode {
    const row = groups.flatMap(group => group.rows).find(each => each.serial === serial);
    if (!row) return null;

    const remark = { label: warningFor(row, rules, tally), tone: "warning" } as const;
    return (
      <Row
        key={row.serial}
        mono
        chevron
        title={row.serial}
        remark={remark}
        onPress={() => check(row)}
      />
    );
  }

  function renderGroup({ title, rows }: CheckGroup): ReactNode {
    const serials = rows.map(row => row.serial);
    const spoken = (label: string): string => (groups.length > 1 ? `${label}. ${title}` : label);

    return (
      <Fragment key={title}>
        <FirstSerials title={title} serials={serials} renderRow={renderRow} onOpen={onOpen} />
        <Buttons>
          <Button
            small
            label="Keep all"
            spokenLabel={spoken("Keep all")}
            onPress={() => keepRows(serials)}
          />
          <Button
            small
            look="danger"
            label="Remove all"
            spokenLabel={spoken("Remove all")}
            onPress={() => removeRows(serials)}
          />
        </Buttons>
      </Fragment>
    );
  }

  return groups.map(renderGroup);
}
