import type { Plan, Site } from "@baton/domain";
import type { ReactNode } from "react";
import { useLocalDay } from "../../hooks/useLocalDay";
import { formatDayAndTime } from "../../views/dates";
import type { ParcelView } from "../../views/parcels/parcel-view";
import { describeContents, wasEmptied } from "../../views/parcels/parcel-words";
import { describeExpected } from "../../views/plans/plan-words";
import { formatPlace } from "../../views/wording";
import { PlanNote } from "../plans/PlanNote";
import { Callout } from "../ui/Callout";
import { Card } from "../ui/Card";
import { Detail } from "../ui/Detail";

function PlanDetails({ plan }: { plan: Plan }): ReactNode {
  const { expectedCount, model, loan, note } = plan;

  return (
    <>
      {(expectedCount !== null || model !== null) && (
        <Card>
          <Detail
            label={loan ? `Planned for loan ${loan.number}` : "Planned"}
            value={describeExpected(plan)}
          />
        </Card>
      )}
      {note ? <PlanNote note={note} /> : null}
    </>
  );
}

function Shortfall({ parcel }: { parcel: ParcelView }): ReactNode {
  if (wasEmptied(parcel)) {
    const message =
      "Every headset has left it or been written off as lost, so nobody is waiting for it.";
    return <Callout tone="info" message={message} />;
  }

  return (
    parcel.notArrived.length > 0 && (
      <Callout tone="warning" message={`${describeContents(parcel)}.`} />
    )
  );
}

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

      <Shortfall parcel={parcel} />
      {parcel.plan && !sentAt && <PlanDetails plan={parcel.plan} />}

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
