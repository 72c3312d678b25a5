import type { ComponentProps, ReactNode } from "react";
import { useFleet } from "../../hooks/useFleet";
import { useLocalDay } from "../../hooks/useLocalDay";
import { exceptionWords, sinceWords } from "../../views/fleet/fleet-words";
import { joinDetails } from "../../views/wording";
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
  const missing = headset?.missingSince && sinceWords(headset, today);

  return <HeadsetRow detail={joinDetails(headset?.holder.name, missing)} {...props} />;
}
