import type { ReactNode } from "react";
import { useFleetCheckedAt } from "../../hooks/useFleet";
import { useLocalDay } from "../../hooks/useLocalDay";
import { formatDayAndTime } from "../../views/dates";
import { Callout } from "../ui/Callout";

/** Says that what follows is the phone's own knowledge, and how old that is. */
export function CopyAge(): ReactNode {
  const today = useLocalDay();
  const checkedAt = useFleetCheckedAt();
  const age = checkedAt === null ? "" : `, last updated ${formatDayAndTime(checkedAt, today)}`;

  return <Callout tone="warning" message={`This is what this phone knows${age}.`} />;
}
