import { formatCount } from "@baton/domain";
import type { ReactNode } from "react";
import { fixed } from "../../theme/theme";
import type { CarrierDay } from "../../views/stops/carrier-day";
import { joinDetails } from "../../views/wording";
import { Panel } from "../ui/Panel";
import { PanelBar } from "../ui/PanelBar";

export function DayPanel({ day, updated }: { day: CarrierDay; updated: string }): ReactNode {
  const shares = Array.from({ length: day.total }, (_, index) => ({
    count: 1,
    color: index < day.done ? fixed.onDark : fixed.panelBox,
  }));

  return (
    <Panel
      caption={joinDetails("Stops today", updated)}
      count={day.done}
      unit={`of ${formatCount(day.total)} done`}
    >
      <PanelBar shares={shares} />
    </Panel>
  );
}
