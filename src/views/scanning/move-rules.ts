import {
  isSameHolder,
  limits,
  obstacleReasons,
  obstacleToMove,
  refusalOf,
  type HolderKind,
  type NamedHolder,
  type Serial,
} from "@baton/domain";
import { startingRow } from "../damage/known-condition";
import type { FleetView, KnownHeadset } from "../headsets/fleet-view";
import { joinDetails, statusWords } from "../wording";
import type { Assessment, ScanRules } from "./scan-rules";

type Move = {
  record: "handoff" | "parcel";
  from: NamedHolder;
  /** The receiver of a handoff. */
  to?: NamedHolder;
  destination: HolderKind;
  fleet: FleetView;
  /** The parcel that is being packed. */
  parcelId?: string;
};

/** The rules for scanning into a handoff or a parcel: the server's own, on the phone's copy. */
export function moveRules({ record, from, to, destination, fleet, parcelId }: Move): ScanRules {
  function isInAnotherParcel({ packedIn, holder }: KnownHeadset): boolean {
    if (packedIn !== null) return packedIn !== parcelId;

    // A delivered parcel still holds what went missing from it, and that may turn up again.
    return fleet.parcel(holder.id)?.status === "sent";
  }

  function assess(serial: Serial): Assessment {
    const known = fleet.find(serial);
    // The copy may be old, so a serial that it lacks is left for the server to judge.
    if (!known) return { note: "", warning: "Not known to this phone", needsOverride: false };

    const isPacked = record === "parcel" && isInAnotherParcel(known);
    const obstacle =
      obstacleToMove(known.status, destination) ?? (isPacked ? "in_another_parcel" : null);

    // The other party may have recorded this handoff first, and then there is nothing to override.
    const isWithReceiver = to !== undefined && isSameHolder(known.holder, to);
    const needsOverride = !isSameHolder(known.holder, from) && !isWithReceiver;

    return {
      refusal: obstacle ? refusalOf([{ serial, obstacle }]).message : undefined,
      note: statusWords[known.status].label,
      warning: obstacle
        ? obstacleReasons[obstacle]
        : joinDetails(
            needsOverride && `Held by ${known.holder.name}`,
            isWithReceiver && `Already with ${known.holder.name}`,
            record === "handoff" &&
              known.packedIn !== null &&
              "Packed in a parcel. This takes it out.",
          ),
      needsOverride,
    };
  }

  return {
    record,
    limit: limits.serialsPerMove,
    labels: { listed: null, isKnown: serial => fleet.find(serial) !== undefined },
    assess,
    startingRow: serial => startingRow(fleet, serial),
    hasOpenReport: fleet.hasOpenReport,
    isMissing: fleet.isMissing,
  };
}
