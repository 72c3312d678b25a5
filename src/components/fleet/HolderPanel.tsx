import { nounFor } from "@baton/domain";
import type { ReactNode } from "react";
import { notCountedWords } from "../../views/fleet/fleet-words";
import type { HolderProfile } from "../../views/fleet/holder-profile";
import { partsOf, type Holdings } from "../../views/fleet/holdings";
import { joinDetails } from "../../views/wording";
import { Panel } from "../ui/Panel";

type Props = {
  holder: HolderProfile;
  holdings: Holdings;
  /** The title of the part that is shown alone. */
  selected: string | undefined;
  onSelect: (title: string | undefined) => void;
};

export function HolderPanel({ holder, holdings, selected, onSelect }: Props): ReactNode {
  const { held, missing, retired } = holdings;
  const notCounted = notCountedWords({ missing: missing.length, retired: retired.length });

  return (
    <Panel
      caption={joinDetails(holder.kindName, notCounted)}
      count={held.length}
      unit={nounFor(held.length, "headset")}
      boxes={partsOf(holdings).map(({ title, serials }) => ({
        label: title,
        count: serials.length,
        selected: title === selected,
        onPress: () => onSelect(title === selected ? undefined : title),
      }))}
    />
  );
}
