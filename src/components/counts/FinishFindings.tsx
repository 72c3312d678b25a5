import type { Serial } from "@baton/domain";
import type { ReactNode } from "react";
import { useLocalDay } from "../../hooks/useLocalDay";
import type { CountSummary } from "../../views/counts/count-summary";
import { lastSeenWords, movedWords, onRecordWith } from "../../views/counts/count-words";
import type { FleetView } from "../../views/headsets/fleet-view";
import type { SerialGroup } from "../headsets/SerialsStep";
import { Text } from "../ui/Text";
import { CountList } from "./CountList";

const MOVES_HERE = { label: "Moves here", tone: "warning" } as const;

type Props = { summary: CountSummary; fleet: FleetView; onOpen: (group: SerialGroup) => void };

/** What deserves a look before the count is finished. */
export function FinishFindings({ summary, fleet, onOpen }: Props): ReactNode {
  const today = useLocalDay();

  function whereOnRecord(serial: Serial): string | undefined {
    const headset = fleet.find(serial);
    return headset && onRecordWith(headset.holder);
  }

  return (
    <>
      <CountList
        title="Not found"
        serials={summary.notFound}
        rowOf={serial => ({ detail: lastSeenWords(fleet.find(serial), today) })}
        onOpen={onOpen}
      />
      <CountList
        title="Extra"
        serials={summary.extra}
        rowOf={serial => ({ detail: whereOnRecord(serial), pill: MOVES_HERE })}
        onOpen={onOpen}
      />
      <CountList
        title="Unknown"
        serials={summary.unknown}
        rowOf={() => ({
          detail: "Not on record. It will be listed, and not added.",
          onPress: null,
        })}
        onOpen={onOpen}
      />
      <CountList
        title="Retired"
        serials={summary.retired}
        rowOf={() => ({ detail: "Stays retired" })}
        onOpen={onOpen}
      />

      {summary.moved.length > 0 && (
        <Text variant="label" ink="neutral">
          {movedWords(summary.moved.length)}
        </Text>
      )}
    </>
  );
}
