import { router } from "expo-router";
import type { ReactNode } from "react";
import { useSiteCounts } from "../../hooks/useCounts";
import { useLocalDay } from "../../hooks/useLocalDay";
import type { Tone } from "../../theme/theme";
import { countLink } from "../../views/counts/count-links";
import { sharesOf } from "../../views/counts/count-words";
import { earliestStart } from "../../views/counts/site-counts";
import { formatDayAndTime, formatRecentTime } from "../../views/dates";
import { joinDetails } from "../../views/wording";
import { Card } from "../ui/Card";
import { Row } from "../ui/Row";
import { Tile } from "../ui/Tile";

type CardProps = { countId: string | null; tone: Tone; title: string; subtitle: string };

function CountCard({ countId, tone, title, subtitle }: CardProps): ReactNode {
  return (
    <Card>
      <Row
        lead={<Tile icon="check-square" tone={tone} />}
        title={title}
        subtitle={joinDetails(subtitle, !countId && "not sent yet")}
        chevron={countId !== null}
        onPress={countId ? () => router.push(countLink(countId)) : undefined}
      />
    </Card>
  );
}

/** Shows nothing unless a count is under way. Only that warehouse's keepers know of one. */
export function OpenCountCard({ siteId }: { siteId: string }): ReactNode {
  const { open } = useSiteCounts(siteId);
  const today = useLocalDay();
  if (!open) return null;

  const begun = `Begun ${formatRecentTime(earliestStart(open.parts), today)}`;

  return (
    <CountCard
      countId={open.id}
      tone="warning"
      title="Stock count under way"
      subtitle={joinDetails(begun, sharesOf(open.parts))}
    />
  );
}

export function LastCountCard({ siteId }: { siteId: string }): ReactNode {
  const { latest } = useSiteCounts(siteId);
  const today = useLocalDay();
  if (!latest) return null;

  return (
    <CountCard
      countId={latest.id}
      tone="accent"
      title="Last stock count"
      subtitle={`Finished ${formatDayAndTime(latest.endedAt, today)}`}
    />
  );
}
