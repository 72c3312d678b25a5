import type { ComponentProps, ReactNode } from "react";
import { useFleet } from "../../hooks/useFleet";
import { useLocalDay } from "../../hooks/useLocalDay";
import { formatDay } from "../../views/dates";
import { exceptionWords, sinceWords } from "../../views/fleet/fleet-words";
import { HeadsetRow } from "../headsets/HeadsetRow";

export type FleetRowProps = ComponentProps<typeof HeadsetRow>;

/** For a list of one holder's headsets. */
export function HeldRow(props: FleetRowProps): ReactNode {
  const fleet = useFleet();
  const today = useLocalDay();
  const headset = fleet.find(props.serial);

  return (
    <HeadsetRow
      detail={headset && sinceWords(headset, today)}
      pill={exceptionWords(fleet, props.serial)}
      {...props}
    />
  );
}

/** For a list of several holders' headsets. */
export function RowWithHolder(props: FleetRowProps): ReactNode {
  const today = useLocalDay();
  const headset = useFleet().find(props.serial);
  const since = headset?.missingSince && formatDay(headset.missingSince, today);

  return (
    <HeadsetRow
      detail={headset?.holder.name}
      remark={since ? { label: `Missing since ${since}`, tone: "danger" } : undefined}
      {...props}
    />
  );
}
