import type { HeadsetDetail } from "@baton/domain";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useLocalDay } from "../../hooks/useLocalDay";
import { useRunningLoans } from "../../hooks/useRunningLoans";
import { formatDayAndTime } from "../../views/dates";
import { holderLink } from "../../views/fleet/fleet-links";
import type { KnownHeadset } from "../../views/headsets/fleet-view";
import { whyRetired, type HeadsetNow } from "../../views/headsets/headset-now";
import { placeWords } from "../../views/records/record-words";
import { statusWords } from "../../views/wording";
import { DueBackDetail } from "../loans/DueBackDetail";
import { Card } from "../ui/Card";
import { Detail } from "../ui/Detail";

type Props = {
  now: HeadsetNow;
  known: KnownHeadset | undefined;
  /** Left out while it lacks the headset's last move. */
  detail: HeadsetDetail | undefined;
};

function lastPlace({ lastSiteName, lastLat, lastLng }: HeadsetDetail): string {
  return placeWords(lastSiteName, { lat: lastLat, lng: lastLng, accuracyM: null });
}

export function HeadsetFacts({ now, known, detail }: Props): ReactNode {
  const today = useLocalDay();
  const { status, holder, missingSince, outOfServiceSince } = now;
  const loan = useRunningLoans().find(each => each.id === known?.loanId);
  const retirement = status === "retired" && whyRetired(known);
  const isOutOfService = status === "retired" || status === "under_repair";

  function dated(label: string, time: string | null | undefined): ReactNode {
    return time ? <Detail label={label} value={formatDayAndTime(time, today)} /> : null;
  }

  return (
    <Card>
      <Detail
        label={missingSince ? "Should be with" : "Holder"}
        value={holder.name}
        onPress={() => router.push(holderLink(holder))}
      />
      {loan && status !== "retired" && <DueBackDetail loan={loan} />}
      {dated("Missing since", missingSince)}
      {retirement ? <Detail label="Retired as" value={retirement} /> : null}
      {isOutOfService && dated(`${statusWords[status].label} since`, outOfServiceSince)}
      {detail && <Detail label="Last place" value={lastPlace(detail)} />}
      {dated("Last moved", now.lastMovedAt)}
      {dated("Last counted", known?.lastCountedAt)}
    </Card>
  );
}
