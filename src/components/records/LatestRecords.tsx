import type { Holder } from "@baton/domain";
import { useInfiniteQuery } from "@tanstack/react-query";
import { router, useIsFocused } from "expo-router";
import type { ReactNode } from "react";
import { holderRecordsQuery } from "../../api/records";
import { useWorkspace } from "../../hooks/useWorkspace";
import { Card } from "../ui/Card";
import { Heading } from "../ui/Heading";
import { Row } from "../ui/Row";
import { RecordRow } from "./RecordRow";

const SHOWN = 10;

/** A holder's last few records, for a page that otherwise needs no signal. */
export function LatestRecords({ holder }: { holder: Holder }): ReactNode {
  const { api } = useWorkspace();
  const query = useInfiniteQuery({
    ...holderRecordsQuery(api, holder.id),
    subscribed: useIsFocused(),
  });
  const records = query.data?.pages[0]?.records;

  return (
    <>
      <Heading title="Latest records" />

      <Card>
        {!records && !query.isError && <Row titleVariant="quietRowTitle" title="Loading…" />}
        {records?.length === 0 && <Row titleVariant="quietRowTitle" title="None yet" />}
        {records?.slice(0, SHOWN).map(record => (
          <RecordRow key={record.id} record={record} />
        ))}
        {records && records.length > SHOWN && (
          <Row
            chevron
            title="All records"
            onPress={() => router.push(`/records/${holder.id}?type=${holder.type}`)}
          />
        )}
        {query.isError && (
          <Row
            titleVariant="quietRowTitle"
            title={records ? "There may be newer ones" : "Couldn't load them"}
            subtitle="Records come from the server. Tap to try again."
            onPress={query.refetch}
          />
        )}
      </Card>
    </>
  );
}
