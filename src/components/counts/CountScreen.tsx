import { formatCount, type CountDetail } from "@baton/domain";
import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { countQuery } from "../../api/counts";
import { useAbandonCount } from "../../hooks/useAbandonCount";
import { useLocalDay } from "../../hooks/useLocalDay";
import { useUser, useWorkspace } from "../../hooks/useWorkspace";
import { countingLink } from "../../views/counts/count-links";
import { countStatusWords } from "../../views/counts/count-words";
import { formatDayAndTime } from "../../views/dates";
import { formatPlace, joinDetails } from "../../views/wording";
import { SerialsStep, type SerialGroup } from "../headsets/SerialsStep";
import { ActionBar } from "../ui/ActionBar";
import { Button } from "../ui/Button";
import { Callout } from "../ui/Callout";
import { Card } from "../ui/Card";
import { Header } from "../ui/Header";
import { Heading } from "../ui/Heading";
import { NotLoadedScreen, StaleDataWarning } from "../ui/Loaded";
import { Row } from "../ui/Row";
import { Body, Screen } from "../ui/Screen";
import { Tile } from "../ui/Tile";
import { ResultFindings } from "./ResultFindings";

function describeState({ status, ended }: CountDetail, today: Date): string {
  if (!ended) return "Nothing is marked missing until a keeper finishes this count.";

  const ending = `${countStatusWords[status].label} ${formatDayAndTime(ended.at, today)} by ${ended.byName}`;
  return status === "abandoned" ? `${ending}. It marked nothing missing.` : ending;
}

/** A count's record: its result once it is finished, and who scanned what. */
export function CountScreen({ countId }: { countId: string }): ReactNode {
  const query = useQuery(countQuery(useWorkspace().api, countId));
  const user = useUser();
  const today = useLocalDay();
  const abandon = useAbandonCount(countId);
  const [opened, setOpened] = useState<SerialGroup | null>(null);

  const count = query.data;
  if (!count) return <NotLoadedScreen title="Stock count" query={query} />;

  const { siteId, siteName, status, startedAt, parts, result } = count;
  const state = describeState(count, today);

  if (opened) {
    return (
      <SerialsStep
        group={opened}
        subtitle={siteName}
        onBack={() => setOpened(null)}
        onOpen={serial => router.push(`/headset/${serial}`)}
      />
    );
  }

  return (
    <Screen>
      <Header
        title="Stock count"
        subtitle={joinDetails(siteName, formatDayAndTime(startedAt, today))}
        pill={countStatusWords[status]}
      />
      <StaleDataWarning query={query} />

      <Body>
        {result ? (
          <ResultFindings
            caption={state}
            result={result}
            startedAt={startedAt}
            onOpen={setOpened}
          />
        ) : (
          <Callout tone="info" message={state} />
        )}

        <Heading title="Counted by" />
        <Card>
          {parts.map(part => (
            <Row
              key={part.id}
              lead={<Tile icon="user" tone="info" />}
              title={part.countedByName}
              subtitle={joinDetails(
                `${formatCount(part.scanCount)} scanned`,
                formatDayAndTime(part.confirmedAt, today),
              )}
              remark={{ label: formatPlace(part), tone: "neutral" }}
            />
          ))}
        </Card>
      </Body>

      {status === "open" && user.role === "keeper" && user.siteId === siteId && (
        <ActionBar>
          <Button look="danger" label="Abandon count" onPress={abandon} />
          <Button
            look="main"
            label="Keep counting"
            onPress={() => router.dismissTo(countingLink(siteId))}
          />
        </ActionBar>
      )}
    </Screen>
  );
}
