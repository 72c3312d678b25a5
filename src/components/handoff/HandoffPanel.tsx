import {
  conditionSchema,
  formatCount,
  nounFor,
  type Item,
  type Plan,
  type Sides,
} from "@baton/domain";
import type { ReactNode } from "react";
import { useLocalDay } from "../../hooks/useLocalDay";
import { formatDay } from "../../views/dates";
import { startOf } from "../../views/days";
import { loanName } from "../../views/loans/loan-words";
import { conditionWords, joinDetails } from "../../views/wording";
import { Panel } from "../ui/Panel";

type Props = { sides: Sides; items: Item[]; planned?: number | null; loan?: Plan["loan"] };

export function HandoffPanel({ sides, items, planned, loan }: Props): ReactNode {
  const today = useLocalDay();
  const unit = nounFor(items.length, "headset");

  const caption = loan
    ? joinDetails(loanName(loan), `due back ${formatDay(startOf(loan.dueBackOn), today)}`)
    : `From ${sides.from.name} to ${sides.to.name}`;

  return (
    <Panel
      caption={caption}
      count={items.length}
      unit={planned ? `of ${formatCount(planned)}` : unit}
      boxes={conditionSchema.options.map(condition => ({
        label: conditionWords[condition].label,
        count: items.filter(item => item.condition === condition).length,
      }))}
    />
  );
}
