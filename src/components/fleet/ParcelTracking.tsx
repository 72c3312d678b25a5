import type { FleetParcel } from "@baton/domain";
import type { ReactNode } from "react";
import { useLocalDay } from "../../hooks/useLocalDay";
import { formatDayAndTime } from "../../views/dates";
import { Card } from "../ui/Card";
import { Detail } from "../ui/Detail";

export function ParcelTracking({ parcel }: { parcel: FleetParcel }): ReactNode {
  const today = useLocalDay();
  const { cargoCompany, trackingNumber, sentAt } = parcel;
  if (!sentAt) return null;

  return (
    <Card>
      {cargoCompany && <Detail label="Cargo company" value={cargoCompany} />}
      {trackingNumber && <Detail mono label="Tracking number" value={trackingNumber} />}
      <Detail label="Sent" value={formatDayAndTime(sentAt, today)} />
    </Card>
  );
}
