import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { useDirectory } from "../../hooks/useDirectory";
import { useDraftsWhileFocused } from "../../hooks/useDraft";
import { useLocalDay } from "../../hooks/useLocalDay";
import { useOnReturn } from "../../hooks/useOnReturn";
import { useParcels } from "../../hooks/useParcels";
import { matchesParcel, parcelLines, type ParcelLine } from "../../views/parcels/parcel-lines";
import { PARCEL_STATES } from "../../views/parcels/parcel-words";
import { CardList, countedSection } from "../ui/CardList";
import { EmptyState } from "../ui/EmptyState";
import { Field } from "../ui/Field";
import { TabHeader } from "../ui/Header";
import { IconButton } from "../ui/IconButton";
import { Loaded } from "../ui/Loaded";
import { Row } from "../ui/Row";
import { Pinned, Screen } from "../ui/Screen";
import { Text } from "../ui/Text";
import { Tile } from "../ui/Tile";

const NO_PARCELS = {
  icon: "package",
  title: "No parcels yet",
  message: "Tap + to pack the first one.",
} as const;

const NO_MATCH = {
  icon: "search",
  title: "No match",
  message: "This list has your warehouse's open parcels, and the latest that were delivered.",
} as const;

function ParcelRow({ line }: { line: ParcelLine }): ReactNode {
  const { state, title, subtitle, remark, trackingNumber, link } = line;

  return (
    <Row
      chevron
      lead={<Tile {...state} />}
      title={title}
      subtitle={subtitle}
      remark={remark}
      onPress={() => router.navigate(link)}
    >
      {trackingNumber !== null && (
        <Text mono variant="label">
          {trackingNumber}
        </Text>
      )}
    </Row>
  );
}

export function ParcelsScreen(): ReactNode {
  const today = useLocalDay();
  const { query, parcels } = useParcels();
  const sites = useDirectory().data?.sites ?? [];
  const drafts = useDraftsWhileFocused();
  const [search, setSearch] = useState("");

  const lines = parcelLines({ ...drafts, parcels, sites, today });
  const found = lines.filter(line => matchesParcel(line, search));

  useOnReturn(() => void query.refetch());

  return (
    <Screen>
      <TabHeader title="Parcels">
        <IconButton
          look="lit"
          icon="plus"
          label="New parcel"
          onPress={() => router.navigate("/pack/new")}
        />
      </TabHeader>

      <Pinned>
        <Field
          icon="search"
          label="Tracking or destination"
          autoCorrect={false}
          returnKeyType="search"
          onChangeText={setSearch}
        />
      </Pinned>

      <Loaded query={query}>
        {() => (
          <CardList
            sections={PARCEL_STATES.map(state =>
              countedSection(
                state.label,
                found.filter(line => line.state === state),
              ),
            )}
            keyOf={line => line.link}
            renderRow={line => <ParcelRow line={line} />}
            empty={<EmptyState {...(lines.length === 0 ? NO_PARCELS : NO_MATCH)} />}
            onRefresh={query.refetch}
          />
        )}
      </Loaded>
    </Screen>
  );
}
