import type { RecordDetail } from "@baton/domain";
import type { ReactNode } from "react";
import { useLocalDay } from "../../hooks/useLocalDay";
import { useMarkSeen } from "../../hooks/useMarkSeen";
import { useUser } from "../../hooks/useWorkspace";
import { formatDayAndTime } from "../../views/dates";
import { formatFlags, joinDetails } from "../../views/wording";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { Row } from "../ui/Row";
import { Tile } from "../ui/Tile";

/** A record's flags, and whether a manager has seen them. */
export function RecordFlags({ record }: { record: RecordDetail }): ReactNode {
  const today = useLocalDay();
  const isManager = useUser().role === "manager";
  const { see, undo } = useMarkSeen();
  const { id, flags, awaitsManager, seen, strike } = record;

  function state(): string | undefined {
    if (awaitsManager) return "On the managers' list";
    return seen
      ? joinDetails(`Seen by ${seen.byName}`, formatDayAndTime(seen.at, today))
      : undefined;
  }

  const button = awaitsManager ? (
    <Button small icon="check" label="Mark seen" onPress={() => see(id)} />
  ) : (
    <Button small icon="flag" label="Put back on the list" onPress={() => undo(id)} />
  );

  return (
    <Card>
      <Row
        lead={<Tile icon="flag" tone="warning" />}
        title={formatFlags(flags)}
        subtitle={state()}
        buttons={isManager && !strike && button}
      />
    </Card>
  );
}
