import type { Site } from "@baton/domain";
import { Redirect, router } from "expo-router";
import { useState, type ReactNode } from "react";
import { closeScreen } from "../../hooks/close-screen";
import { useDirectory } from "../../hooks/useDirectory";
import { useFetchFirst } from "../../hooks/useFetchFirst";
import { useOutbox } from "../../hooks/useOutbox";
import { useParcels } from "../../hooks/useParcels";
import { useParcelSteps } from "../../hooks/useParcelSteps";
import type { ParcelView } from "../../views/parcels/parcel-view";
import { describeChange, parcelState } from "../../views/parcels/parcel-words";
import { ActionBar } from "../ui/ActionBar";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { Header } from "../ui/Header";
import { GoneScreen, NotLoadedScreen } from "../ui/Loaded";
import { Screen } from "../ui/Screen";
import { ChangeWarning } from "./ChangeWarning";
import { ParcelContents } from "./ParcelContents";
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
  const [firstSeen] = useState(parcel.serials);

  const { id, status, plan, unsent } = parcel;
  const title = `To ${destination.name}`;
  const change = status === "packed" ? describeChange(firstSeen, parcel) : "";
  const isSentFromHere = status === "sent" && unsent !== undefined;

  // The step stays open whatever a colleague does to the parcel, so that what was typed is kept.
  if (isSending && !isSentFromHere) {
    return (
      <SendStep
        parcel={parcel}
        subtitle={title}
        change={change}
        onSend={steps.markSent}
        onClose={() => setIsSending(false)}
      />
    );
  }

  async function deleteDraft(): Promise<void> {
    if (await steps.deleteDraft()) closeScreen();
  }

  return (
    <Screen>
      <Header title={title} subtitle={destination.city} pill={parcelState(parcel)} />

      <ParcelContents
        parcel={parcel}
        empty={
          <EmptyState
            icon="package"
            title="Nothing in it yet"
            message="Scan headsets to fill it."
          />
        }
      >
        <ChangeWarning change={change} />
        <ParcelDetails parcel={parcel} destination={destination} />
      </ParcelContents>

      {status === "draft" && (
        <ActionBar
          hint={plan?.loan ? "It is for a loan, so only a manager can call it off." : undefined}
        >
          {!plan?.loan && <Button look="danger" label="Delete draft" onPress={deleteDraft} />}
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
