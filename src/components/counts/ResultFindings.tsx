import type { CountResult } from "@baton/domain";
import type { ReactNode } from "react";
import { useFleet } from "../../hooks/useFleet";
import { sinceCountWords } from "../../views/counts/count-words";
import type { SerialGroup } from "../headsets/SerialsStep";
import { CountList } from "./CountList";
import { CountPanel } from "./CountPanel";

type Props = {
  caption: string;
  result: CountResult;
  startedAt: string;
  onOpen: (group: SerialGroup) => void;
};

export function ResultFindings({ caption, result, startedAt, onOpen }: Props): ReactNode {
  const fleet = useFleet();
  const formerHolders = new Map(result.extra.map(each => [each.serial, each.holderName]));
  const extra = [...formerHolders.keys()];

  return (
    <>
      <CountPanel caption={caption} lists={{ ...result, extra }} onOpen={onOpen} />
      <CountList
        title="Not found"
        serials={result.notFound}
        rowOf={serial => ({ pill: sinceCountWords(fleet.find(serial), startedAt) })}
        onOpen={onOpen}
      />
      <CountList
        title="Extra"
        serials={extra}
        rowOf={serial => ({ detail: `Moved here from ${formerHolders.get(serial)}` })}
        onOpen={onOpen}
      />
      <CountList
        title="Unknown"
        serials={result.unknown}
        rowOf={() => ({ detail: "Scanned, but not on record", onPress: null })}
        onOpen={onOpen}
      />
      <CountList
        title="Retired"
        serials={result.retired}
        rowOf={() => ({ detail: "Scanned, and left retired" })}
        onOpen={onOpen}
      />
      <CountList
        title="Moved during the count"
        serials={result.movedMeanwhile}
        rowOf={() => ({ detail: "Left as it was" })}
        onOpen={onOpen}
      />
    </>
  );
}
