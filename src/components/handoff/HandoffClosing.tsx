import { router } from "expo-router";
import type { ReactNode } from "react";
import { useHome } from "../../hooks/useHome";
import { useLocalDay } from "../../hooks/useLocalDay";
import { useFollowedItem } from "../../hooks/useOutbox";
import { taskRefOf } from "../../outbox/kinds/table";
import { isForToday } from "../../views/stops/carrier-day";
import { ClosingStep } from "../confirming/ClosingStep";
import { NextStopCard } from "../stops/NextStopCard";

/** Ends a handoff, and leads a carrier on to the day's next stop. */
export function HandoffClosing({ clientId }: { clientId: string }): ReactNode {
  const { item } = useFollowedItem(clientId);
  const row = useHome().day?.next;
  const today = useLocalDay();

  const isAnotherStop = item && row && row.stop.refId !== taskRefOf(item.work);
  const next = isAnotherStop && isForToday(row, today) && (
    <NextStopCard row={row} look="main" onOpen={link => router.replace(link)} />
  );

  return <ClosingStep clientId={clientId} next={next} />;
}
