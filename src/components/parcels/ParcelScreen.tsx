import type { Site } from "@baton/domain";
import { Redirect, router } from "expo-router";
import { useState, type ReactNode } from "react";
import { closeScreen } from "../../hooks/close-screen";
import { useDirectory } from "../../hooks/useDirectory";
import { useFetchFirst } from "../../hooks/useFetchFirst";
import { useOutbox } from "../../hooks/useOutbox";
import { useParcels } from "../../hooks/useParcels";
import { useParcelSteps } from "../../hooks/useParcelSteps";
import { parcelItems } from "../../outbox/kinds/pack-parcel";
import type { ParcelView } from "../../views/parcels/parcel-view";
import { conditionWords, parcelWords } from "../../views/wording";
import { CopyAge } from "../headsets/CopyAge";
import { HeadsetRow } from "../headsets/HeadsetRow";
import { ActionBar } from "../ui/ActionBar";
import { Button } from "../ui/Button";
import { CardList, countedSection } from "../ui/CardList";
import { EmptyState } from "../ui/EmptyState";
import { Header } from "../ui/Header";
import { GoneScreen, NotLoadedScreen } from "../ui/Loaded";
import { Screen } from "../ui/Screen";
import { ParcelDetails } from "./ParcelDetails";
import { SendStep } from "./SendStep";

export function ParcelScreen({ parcelId }: { parcelId: string }): ReactNode {
  const directory = useDirectory();
  const { query, parcels } = useParcels();
  const refused = useOutbox().find(item => item.refusal && item.work.subjectId === parcelId);

  const parcel = parcels.find(each => each.id === parcelId);
  const destination = directory.data?.sites.find(site => site.id === parcel?.destinationSiteId);

  if (refused) return <Redirect href={`/outbox/${refused.clientId}`} />;
  if (!directory.data) return <NotLoadedScreen title="Parcel" query={directory} />;
  if (!query.data) return <NotLoadedScreen title="Parcel" query={query} />;
  if (!parcel || !destination) return <GoneScreen title="Parcel" />;

  return <KnownParcel parcel={parcel} destination={destination} />;
}

function KnownParcel({
  parcel,
  destination,
}: {
  parcel: ParcelView;
  destination: Site;
}): ReactNode {
  const steps = useParcelSteps(parcel, destination);
  const [isSending, setIsSending] = useState(false);
  const startSending = useFetchFirst(() => setIsSending(true));
  const { id, status } = parcel;
  const title = `To ${destination.name}`;

  if (isSending && status === "packed") {
    return <SendStep subtitle={title} onSend={steps.markSent} onBack={() => setIsSending(false)} />;
  }

  async function deleteDraft(): Promise<void> {
    if (await steps.deleteDraft()) closeScreen();
  }

  return (
    <Screen>
      <Header title={title} subtitle={destination.city} pill={parcelWords[status]} />

      <CardList
        above={
          <>
            <CopyAge of="parcels" />
            <ParcelDetails parcel={parcel} destination={destination} />
          </>
        }
        sections={[countedSection("Headsets", parcelItems(parcel.serials, parcel.items))]}
        keyOf={item => item.serial}
        renderRow={({ serial, condition }) => (
          <HeadsetRow chevron serial={serial} pill={conditionWords[condition]} />
        )}
        empty={
          <EmptyState
            icon="package"
            title="Nothing in it yet"
            message="Scan headsets to fill it."
          />
        }
      />

      {status === "draft" && (
        <ActionBar>
          <Button look="danger" label="Delete draft" onPress={deleteDraft} />
          <Button look="main" label="Scan headsets" onPress={() => router.replace(`/pack/${id}`)} />
        </ActionBar>
      )}

      {status === "packed" && (
        <ActionBar>
          <Button label="Unpack" onPress={steps.unpack} />
          <Button look="main" label="Mark sent" onPress={startSending} />
        </ActionBar>
      )}

      {status === "sent" && destination.kind === "borrower" && (
        <ActionBar>
          <Button look="main" label="Mark delivered" onPress={steps.markDelivered} />
        </ActionBar>
      )}
    </Screen>
  );
}
