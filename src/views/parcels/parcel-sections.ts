import type { Parcel, Serial } from "@baton/domain";
import { parcelItems } from "../../outbox/kinds/pack-parcel";
import type { StatusLabel } from "../../theme/labels";
import type { FleetView } from "../headsets/fleet-view";
import { conditionWords } from "../wording";

type ParcelRow = { serial: Serial; pill?: StatusLabel; detail?: string };

/** A parcel's headsets, with those that aren't where it went first. */
export function parcelSections(
  parcel: Parcel,
  fleet: FleetView,
): { title: string; rows: ParcelRow[] }[] {
  function whereItIs(serial: Serial): string | undefined {
    const { holder, packedIn } = fleet.find(serial) ?? {};

    if (fleet.isMissing(serial)) return "Missing";
    if (packedIn) return "Packed in another parcel";
    if (holder?.id === parcel.id) return "Not scanned on arrival";
    return holder && `Held by ${holder.name}`;
  }

  const elsewhereRow = (serial: Serial): ParcelRow => ({ serial, detail: whereItIs(serial) });
  const notArrived = new Set(parcel.notArrived);
  const others = parcelItems(parcel.serials, parcel.items)
    .filter(item => !notArrived.has(item.serial))
    .map(({ serial, condition }) => ({ serial, pill: conditionWords[condition] }));

  return [
    { title: "Taken out after packing", rows: parcel.takenOut.map(elsewhereRow) },
    { title: "Didn't arrive in it", rows: parcel.notArrived.map(elsewhereRow) },
    { title: notArrived.size > 0 ? "Arrived" : "Headsets", rows: others },
  ];
}
