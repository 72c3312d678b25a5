import type { ReactNode } from "react";
import { useLocalDay } from "../../hooks/useLocalDay";
import { useWorkspace } from "../../hooks/useWorkspace";
import type { OutboxItem } from "../../outbox/item";
import { formatRecentTime } from "../../views/dates";
import { describeHolders, WHY_ELSEWHERE } from "../../views/outbox/elsewhere-words";
import { describeItem } from "../../views/outbox/item-words";
import { joinDetails } from "../../views/wording";
import { Button } from "../ui/Button";
import { Row } from "../ui/Row";
import { Text } from "../ui/Text";
import { Tile } from "../ui/Tile";

/** Work that was recorded, but left some of its headsets with someone other than its receiver. */
export function ElsewhereRow({ item }: { item: OutboxItem }): ReactNode {
  const today = useLocalDay();
  const { markChecked } = useWorkspace();

  return (
    <Row
      lead={<Tile icon="alert-triangle" tone="warning" />}
      title={item.work.title}
      subtitle={joinDetails(describeItem(item), `saved ${formatRecentTime(item.queuedAt, today)}`)}
      remark={{ label: describeHolders(item.toCheck ?? []).join("\n"), tone: "warning" }}
      buttons={<Button small label="Got it" onPress={() => markChecked(item.clientId)} />}
    >
      <Text variant="label" ink="neutral">
        {WHY_ELSEWHERE}
      </Text>
    </Row>
  );
}
