import { countOf, type Parcel } from "@baton/domain";
import type { ReactNode } from "react";
import { closeScreen } from "../../hooks/close-screen";
import { useOutboxActions } from "../../hooks/useOutboxActions";
import { useParcels } from "../../hooks/useParcels";
import { useWorkspace } from "../../hooks/useWorkspace";
import type { OutboxItem } from "../../outbox/item";
import { sendingAsRepacked } from "../../outbox/parcel-corrections";
import type { Work } from "../../outbox/work";
import { whyUnsent } from "../../views/outbox/item-words";
import { whyNotSendable } from "../../views/parcels/parcel-words";
import { ActionBar } from "../ui/ActionBar";
import { Button } from "../ui/Button";
import { Callout } from "../ui/Callout";
import { Card } from "../ui/Card";
import { Detail } from "../ui/Detail";
import { Header } from "../ui/Header";
import { Screen } from "../ui/Screen";
import { ParcelContents } from "./ParcelContents";

function hintFor(parcel: Parcel | undefined): string {
  if (parcel?.status === "draft") {
    return "You can send it once a colleague has packed it again. To pack it yourself, discard this first.";
  }
  return (
    whyNotSendable(parcel) ?? "The list shows what it holds now. It keeps your tracking number."
  );
}

type Props = { item: OutboxItem; sending: Work<"send_parcel"> };

/** A Mark sent whose parcel a colleague had changed, beside what that parcel holds now. */
export function RefusedSendScreen({ item, sending }: Props): ReactNode {
  const { submit } = useWorkspace();
  const actions = useOutboxActions();
  const parcel = useParcels().parcels.find(each => each.id === sending.subjectId);

  async function discard(): Promise<void> {
    if (await actions.discard(item)) closeScreen();
  }

  return (
    <Screen>
      <Header title={sending.title} subtitle="Mark sent was refused" />

      <ParcelContents parcel={parcel}>
        <Callout tone="danger" message={whyUnsent(item).label} />
        <Card>
          <Detail label="Cargo company" value={sending.payload.cargoCompany} />
          <Detail mono label="Your tracking number" value={sending.payload.trackingNumber} />
        </Card>
      </ParcelContents>

      <ActionBar hint={hintFor(parcel)}>
        <Button look="danger" label="Discard" onPress={discard} />
        {parcel?.status === "packed" && (
          <Button
            look="main"
            label={`Send ${countOf(parcel.serials.length, "headset")}`}
            onPress={() => submit(sendingAsRepacked(sending, parcel)).then(closeScreen)}
          />
        )}
      </ActionBar>
    </Screen>
  );
}
