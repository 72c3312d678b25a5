import { countOf, parcelStatusSchema } from "@baton/domain";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useDirectory } from "../../hooks/useDirectory";
import { useDraftsWhileFocused } from "../../hooks/useDraft";
import { useLocalDay } from "../../hooks/useLocalDay";
import { useOnReturn } from "../../hooks/useOnReturn";
import { useParcels } from "../../hooks/useParcels";
import type { DraftsState } from "../../store/drafts";
import { formatDayAndTime } from "../../views/dates";
import { itemStateWords } from "../../views/outbox/item-words";
import { NOT_SENT, type ParcelView } from "../../views/parcels/parcel-view";
import { joinDetails, parcelWords } from "../../views/wording";
import { CardList, countedSection } from "../ui/CardList";
import { EmptyState } from "../ui/EmptyState";
import { TabHeader } from "../ui/Header";
import { IconButton } from "../ui/IconButton";
import { Loaded } from "../ui/Loaded";
import { Row } from "../ui/Row";
import { Screen } from "../ui/Screen";
import { Tile } from "../ui/Tile";

type Line = ParcelView & { link: string };

/** The parcels that are being scanned into on this phone, then all the others. */
function linesOf(parcels: ParcelView[], { drafts, pages }: DraftsState): Line[] {
  const begun = drafts
    .filter(draft => draft.kind === "parcel")
    .map((draft): Line => ({
      ...NOT_SENT,
      id: draft.subjectId,
      status: "draft",
      destinationSiteId: draft.destinationSiteId ?? "",
      serials: pages[draft.id]?.flat().map(row => row.serial) ?? [],
      items: [],
      link: `/pack/${draft.subjectId}`,
    }));

  const others = parcels.filter(parcel => !begun.some(line => line.id === parcel.id));
  return [...begun, ...others.map(parcel => ({ ...parcel, link: `/parcel/${parcel.id}` }))];
}

export function ParcelsScreen(): ReactNode {
  const today = useLocalDay();
  const { query, parcels } = useParcels();
  const sites = useDirectory().data?.sites;
  const lines = linesOf(parcels, useDraftsWhileFocused());

  useOnReturn(() => void query.refetch());

  function renderLine(line: Line): ReactNode {
    const destination = sites?.find(site => site.id === line.destinationSiteId);
    const time = line.deliveredAt ?? line.sentAt;

    return (
      <Row
        chevron
        lead={<Tile {...parcelWords[line.status]} />}
        title={destination ? `To ${destination.name}` : "Parcel"}
        subtitle={joinDetails(
          countOf(line.serials.length, "headset"),
          line.cargoCompany,
          time && formatDayAndTime(time, today),
        )}
        remark={line.unsent && itemStateWords[line.unsent.state]}
        onPress={() => router.navigate(line.link)}
      />
    );
  }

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

      <Loaded query={query}>
        {() => (
          <CardList
            sections={parcelStatusSchema.options.map(status =>
              countedSection(
                parcelWords[status].label,
                lines.filter(line => line.status === status),
              ),
            )}
            keyOf={line => line.id}
            renderRow={renderLine}
            empty={
              <EmptyState
                icon="package"
                title="No parcels yet"
                message="Tap + to pack the first one."
              />
            }
            onRefresh={query.refetch}
          />
        )}
      </Loaded>
    </Screen>
  );
}
