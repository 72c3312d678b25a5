import { limits, tidySerial } from "@baton/domain";
import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import { useDeferredValue, useState, type ReactNode } from "react";
import { useFleet } from "../../hooks/useFleet";
import { useOnReturn } from "../../hooks/useOnReturn";
import { useWorkspace } from "../../hooks/useWorkspace";
import { CardList } from "../ui/CardList";
import { EmptyState } from "../ui/EmptyState";
import { noAutocorrect, Field } from "../ui/Field";
import { TabHeader } from "../ui/Header";
import { IconButton } from "../ui/IconButton";
import { NotLoaded } from "../ui/Loaded";
import { Pinned, Screen } from "../ui/Screen";
import { Text } from "../ui/Text";
import { CopyAge } from "./CopyAge";
import { HeadsetRow, type HeadsetLine } from "./HeadsetRow";

export function HeadsetsScreen(): ReactNode {
  const { copies, refresh } = useWorkspace();
  const fleet = useFleet();
  const query = useQuery(copies.fleet);
  const [typed, setTyped] = useState("");

  const part = useDeferredValue(tidySerial(typed));
  useOnReturn(() => void query.refetch({ cancelRefetch: false }));

  function asKnownHere(serial: string): HeadsetLine[] {
    const known = fleet.find(serial);
    return known ? [{ serial, status: known.status, holderName: known.holder.name }] : [];
  }

  const lines = fleet.search(part, limits.searchResults).flatMap(asKnownHere);

  return (
    <Screen>
      <TabHeader title="Headsets">
        <IconButton
          look="lit"
          icon="maximize"
          label="Scan to find"
          onPress={() => router.navigate("/find")}
        />
      </TabHeader>

      <Pinned>
        <Field
          {...noAutocorrect}
          icon="search"
          label="Any part of a serial"
          maxLength={32}
          onChangeText={setTyped}
        />
        {query.data && <CopyAge of="fleet" />}
      </Pinned>

      {query.data ? (
        <CardList
          sections={[{ items: lines }]}
          keyOf={line => line.serial}
          renderRow={line => <HeadsetRow {...line} />}
          empty={
            <EmptyState
              icon="headphones"
              title="No headset found"
              message={
                part
                  ? `No serial contains ${part}.`
                  : "Headsets appear here once a shipment is received."
              }
            />
          }
          below={
            lines.length >= limits.searchResults && (
              <Text variant="label" ink="neutral">
                These are the first {limits.searchResults}. Type more of the serial to see others.
              </Text>
            )
          }
          onRefresh={refresh}
        />
      ) : (
        <NotLoaded query={query} />
      )}
    </Screen>
  );
}
