import type { Site } from "@baton/domain";
import type { ReactNode } from "react";
import { useLocalDay } from "../../hooks/useLocalDay";
import { formatDayAndTime } from "../../views/dates";
import type { ParcelView } from "../../views/parcels/parcel-view";
import { formatPlace } from "../../views/wording";
import { Callout } from "../ui/Callout";
import { Card } from "../ui/Card";
import { Detail } from "../ui/Detail";

export function ParcelDetails({
  parcel,
  destination,
}: {
  parcel: ParcelView;
  destination: Site;
}): ReactNode {
  const today = useLocalDay();
  const { status, cargoCompany, trackingNumber, sentAt, sentLat, sentLng, deliveredAt, unsent } =
    parcel;

  return (
    <>
      {unsent && (
        <Callout tone="warning" message="Saved on this phone. The server doesn't have it yet." />
      )}

      {status === "sent" && destination.kind === "warehouse" && (
        <Callout
          tone="info"
          message={`It counts as delivered when ${destination.name} scans it in.`}
        />
      )}

      {sentAt && (
        <Card>
          <Detail label="Cargo company" value={cargoCompany ?? ""} />
          <Detail mono label="Tracking number" value={trackingNumber ?? ""} />
          <Detail label="Sent" value={formatDayAndTime(sentAt, today)} />
          <Detail
            label="Sent from"
            value={formatPlace({ lat: sentLat, lng: sentLng, accuracyM: null })}
          />
          {deliveredAt && <Detail label="Delivered" value={formatDayAndTime(deliveredAt, today)} />}
        </Card>
      )}
    </>
  );
}
