import { formatCount, type RecordDetail } from "@baton/domain";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useLocalDay } from "../../hooks/useLocalDay";
import { useUser } from "../../hooks/useWorkspace";
import { countLink } from "../../views/counts/count-links";
import { formatDayAndTime } from "../../views/dates";
import { holderLink } from "../../views/fleet/fleet-links";
import { loanLink } from "../../views/loans/loan-links";
import { loanName } from "../../views/loans/loan-words";
import { placeWords, plannedWords } from "../../views/records/record-words";
import { SignatureDrawing } from "../signature/SignatureDrawing";
import { Card } from "../ui/Card";
import { Detail } from "../ui/Detail";
import { Quote } from "../ui/Quote";

/** A record's parties, who recorded and accepted it, where, and why. */
export function RecordFacts({ record }: { record: RecordDetail }): ReactNode {
  const user = useUser();
  const today = useLocalDay();
  const { from, to, fromName, performedByName, acceptedBy, signature, reason, strike } = record;
  const { shipmentId, countId, loan } = record;

  const seesShipment = user.role === "manager" || (user.role === "keeper" && user.siteId === to.id);
  const planned = plannedWords(record);
  const showsPlace = record.lat !== null || record.flags.includes("no_location");

  return (
    <Card>
      {reason ? <Quote text={reason} source="The reason given" /> : null}
      {shipmentId && fromName ? (
        <Detail
          label="Shipment"
          value={fromName}
          onPress={seesShipment ? () => router.push(`/shipment/${shipmentId}`) : undefined}
        />
      ) : null}
      {countId && (
        <Detail
          label="Stock count"
          value="See the result"
          onPress={() => router.push(countLink(countId))}
        />
      )}
      {from && (
        <Detail label="From" value={from.name} onPress={() => router.push(holderLink(from))} />
      )}
      <Detail
        label={fromName ? "To" : "Holder"}
        value={to.name}
        onPress={() => router.push(holderLink(to))}
      />
      <Detail label="Recorded by" value={performedByName ?? "Operations"} />
      {showsPlace && <Detail label="Place" value={placeWords(record.siteName, record)} />}
      {planned ? <Detail label="Plan" value={planned} /> : null}
      {loan && (
        <Detail
          label="Part of"
          value={
            loan.outCount > 0
              ? `${loanName(loan)}\n${formatCount(loan.outCount)} still out`
              : loanName(loan)
          }
          onPress={user.role === "manager" ? () => router.push(loanLink(loan.id)) : undefined}
        />
      )}
      {strike && <Detail label="Struck" value={formatDayAndTime(strike.at, today)} />}
      {acceptedBy ? <Detail label="Accepted by" value={acceptedBy} /> : null}
      {signature && <SignatureDrawing strokes={signature} label={`Signature of ${acceptedBy}`} />}
    </Card>
  );
}
