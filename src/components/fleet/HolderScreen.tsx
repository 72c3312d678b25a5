import type { Holder } from "@baton/domain";
import { useQuery } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { useDirectory } from "../../hooks/useDirectory";
import { useFleet } from "../../hooks/useFleet";
import { useWorkspace } from "../../hooks/useWorkspace";
import { profileOf } from "../../views/fleet/holder-profile";
import { holdingsOf, listToCorrect, partsOf, wholeList } from "../../views/fleet/holdings";
import { LastCountCard, OpenCountCard } from "../counts/CountCards";
import { CopyAge } from "../headsets/CopyAge";
import { BorrowerLoans } from "../loans/BorrowerLoans";
import { LatestRecords } from "../records/LatestRecords";
import { Chip, ChipCloud } from "../ui/Chip";
import { EmptyState } from "../ui/EmptyState";
import { NotLoadedScreen } from "../ui/Loaded";
import { Screen } from "../ui/Screen";
import { ChooseStep } from "./ChooseStep";
import { HeldRow } from "./FleetRows";
import { HolderActions } from "./HolderActions";
import { HolderHeader } from "./HolderHeader";
import { HolderPanel } from "./HolderPanel";
import { ParcelTracking } from "./ParcelTracking";
import { SerialLists } from "./SerialLists";

type Props = { holder: Holder; model?: string };

export function HolderScreen({ holder, model }: Props): ReactNode {
  const query = useQuery(useWorkspace().copies.fleet);
  const fleet = useFleet();
  const profile = profileOf(holder, fleet, useDirectory().data);
  const [partTitle, setPartTitle] = useState(model);
  // Records come from the server, so they wait for a tap and the page opens with no call.
  const [view, setView] = useState<"headsets" | "records" | "choosing">("headsets");

  const holdings = holdingsOf(fleet, holder);
  const part = partsOf(holdings).find(each => each.title === partTitle);
  const lists = part ? [part] : wholeList(holdings);
  const hasAny = lists.some(list => list.serials.length > 0);

  function showPart(title: string | undefined): void {
    setPartTitle(title);
    setView("headsets");
  }

  if (!query.data) return <NotLoadedScreen title={profile.name} query={query} />;

  if (view === "choosing") {
    return (
      <ChooseStep
        subtitle={profile.name}
        lists={part ? lists : listToCorrect(holdings)}
        ListRow={HeldRow}
        onClose={() => setView("headsets")}
      />
    );
  }

  return (
    <Screen>
      <HolderHeader holder={profile} />

      <SerialLists
        above={
          <>
            <CopyAge of="fleet" />
            <HolderPanel
              holder={profile}
              holdings={holdings}
              selected={part?.title}
              onSelect={showPart}
            />
            {profile.parcel && <ParcelTracking parcel={profile.parcel} />}
            <OpenCountCard siteId={holder.id} />
            <LastCountCard siteId={holder.id} />
            {profile.kind === "borrower" && <BorrowerLoans borrowerId={holder.id} />}

            <ChipCloud>
              <Chip
                label="All headsets"
                selected={view === "headsets" && !part}
                onPress={() => showPart(undefined)}
              />
              <Chip
                label="Records"
                selected={view === "records"}
                onPress={() => setView("records")}
              />
            </ChipCloud>
            {view === "records" && <LatestRecords holder={holder} />}
          </>
        }
        lists={view === "headsets" ? lists : []}
        renderRow={serial => <HeldRow serial={serial} />}
        empty={
          view === "headsets" && (
            <EmptyState
              icon="headphones"
              title="No headsets"
              message="None is on record here. The records show what came and went."
            />
          )
        }
      />

      <HolderActions holder={profile} onCorrect={hasAny ? () => setView("choosing") : undefined} />
    </Screen>
  );
}
