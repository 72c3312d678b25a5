import type { FleetParcel } from "@baton/domain";
import type { FleetView } from "../headsets/fleet-view";

/** People copy a tracking number with or without the spaces and hyphens on its label. */
export function compactTracking(trackingNumber: string | null): string {
  return (trackingNumber ?? "").replace(/[\s-]/g, "").toUpperCase();
}

/** A parcel under way, from any warehouse, that has this tracking number. */
export function parcelTrackedAs(trackingNumber: string, fleet: FleetView): FleetParcel | undefined {
  const wanted = compactTracking(trackingNumber);

  return fleet
    .groups()
    .map(group => fleet.parcel(group.holderId))
    .find(parcel => parcel?.status === "sent" && compactTracking(parcel.trackingNumber) === wanted);
}
