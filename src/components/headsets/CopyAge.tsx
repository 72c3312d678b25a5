import type { ReactNode } from "react";
import type { CopyName } from "../../api/copies";
import { useCopyAge } from "../../hooks/useCopyAge";
import { useLocalDay } from "../../hooks/useLocalDay";
import { formatDayAndTime } from "../../views/dates";
import { Callout } from "../ui/Callout";

const USED_BY_FLOWS: CopyName[] = ["fleet", "packingLists", "parcels"];

/** Says how old the screen's figures are when they couldn't be refreshed, and otherwise nothing. */
export function CopyAge({ of }: { of?: CopyName }): ReactNode {
  const today = useLocalDay();
  const updatedAt = useCopyAge(of ? [of] : USED_BY_FLOWS);
  if (updatedAt === null) return null;

  const message =
    updatedAt === 0
      ? "The records haven't reached this phone yet."
      : `Last updated ${formatDayAndTime(updatedAt, today)}.`;

  return <Callout tone="warning" message={message} />;
}
