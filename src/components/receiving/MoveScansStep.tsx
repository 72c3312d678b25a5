import { countOf } from "@baton/domain";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { usePackingLists } from "../../hooks/usePackingLists";
import { useWorkspace } from "../../hooks/useWorkspace";
import type { ReceiptDraft, ScanRow } from "../../storage/draft";
import { moveScans } from "../../store/move-scans";
import { draftLink } from "../../views/links";
import { moveTargets } from "../../views/receiving/move-targets";
import { Button } from "../ui/Button";
import { CardList } from "../ui/CardList";
import { EmptyState } from "../ui/EmptyState";
import { Header } from "../ui/Header";
import { Row } from "../ui/Row";
import { Screen } from "../ui/Screen";
import { Tile } from "../ui/Tile";

type Props = { draft: ReceiptDraft; rows: ScanRow[]; onBack: () => void };

export function MoveScansStep({ draft, rows, onBack }: Props): ReactNode {
  const workspace = useWorkspace();
  const others = usePackingLists().filter(list => list.id !== draft.subjectId);
  const serials = rows.map(row => row.serial);

  async function moveTo(shipment: { id: string; reference: string }): Promise<void> {
    // A refused receipt has no stored draft until now.
    await workspace.drafts.restore(draft, rows);
    router.replace(draftLink(await moveScans(workspace, draft, shipment)));
  }

  return (
    <Screen>
      <Header
        title="Which shipment?"
        subtitle={`${countOf(rows.length, "scan")} from ${draft.title}`}
        onBack={onBack}
      />

      <CardList
        sections={[{ items: moveTargets(others, serials) }]}
        keyOf={target => target.id}
        renderRow={target => (
          <Row
            chevron
            lead={<Tile icon="download" tone={target.listedCount > 0 ? "good" : "neutral"} />}
            title={target.reference}
            subtitle={target.subtitle}
            onPress={() => moveTo(target)}
          />
        )}
        empty={
          <EmptyState
            icon="download"
            title="No other shipment yet"
            message="Ask operations to add it. Your scans stay on this phone until then."
          >
            <Button icon="refresh-cw" label="Look again" onPress={workspace.refresh} />
          </EmptyState>
        }
        onRefresh={workspace.refresh}
      />
    </Screen>
  );
}
