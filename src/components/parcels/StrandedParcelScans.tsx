import type { Parcel } from "@baton/domain";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { closeScreen } from "../../hooks/close-screen";
import { useDiscardDraft } from "../../hooks/useDiscardDraft";
import { usePages } from "../../hooks/useDraft";
import { useOtherParcel } from "../../hooks/useOtherParcel";
import { useWorkspace } from "../../hooks/useWorkspace";
import type { ParcelDraft } from "../../storage/draft";
import { draftLink } from "../../views/links";
import { describeContents, parcelState } from "../../views/parcels/parcel-words";
import { joinDetails } from "../../views/wording";
import { ConditionRow } from "../headsets/ConditionRow";
import { ActionBar } from "../ui/ActionBar";
import { Button } from "../ui/Button";
import { Callout } from "../ui/Callout";
import { Card } from "../ui/Card";
import { CardList, countedSection } from "../ui/CardList";
import { Header } from "../ui/Header";
import { Row } from "../ui/Row";
import { Screen } from "../ui/Screen";
import { Tile } from "../ui/Tile";

function ParcelCard({ parcel }: { parcel: Parcel }): ReactNode {
  const state = parcelState(parcel);

  return (
    <Card>
      <Row
        chevron
        lead={<Tile {...state} />}
        title={state.label}
        subtitle={joinDetails(describeContents(parcel), parcel.cargoCompany, parcel.trackingNumber)}
        onPress={() => router.navigate(`/parcel/${parcel.id}`)}
      />
    </Card>
  );
}

type Props = { draft: ParcelDraft; parcel: Parcel | undefined; reason: string };

/** The scans for a parcel that a colleague has packed, sent or deleted, to read and to move. */
export function StrandedParcelScans({ draft, parcel, reason }: Props): ReactNode {
  const { drafts } = useWorkspace();
  const rows = usePages(draft.id).flat();
  const discardDraft = useDiscardDraft();
  const findOtherParcel = useOtherParcel();
  const inParcel = new Set(parcel?.serials);

  async function move(): Promise<void> {
    const other = await findOtherParcel(draft);
    if (!other) return;

    await drafts.save(draft, { ...other, wasUnpacked: false });
    router.replace(draftLink({ ...draft, ...other }));
  }

  async function discard(): Promise<void> {
    if (await discardDraft(draft.id)) closeScreen();
  }

  return (
    <Screen>
      <Header title={draft.title} subtitle="Your draft" />

      <CardList
        above={
          <>
            <Callout tone="warning" message={reason} />
            {parcel && <ParcelCard parcel={parcel} />}
          </>
        }
        sections={[
          countedSection(
            "Your scans",
            rows.filter(row => !inParcel.has(row.serial)),
          ),
          countedSection(
            "Already in that parcel",
            rows.filter(row => inParcel.has(row.serial)),
          ),
        ]}
        keyOf={row => row.serial}
        renderRow={row => <ConditionRow item={row} />}
      />

      {rows.length > 0 ? (
        <ActionBar
          hint="Your scans are safe on this phone."
          secondLine={<Button look="danger" label="Discard" onPress={discard} />}
        >
          <Button look="main" label="Move to a new parcel" onPress={move} />
        </ActionBar>
      ) : (
        <ActionBar>
          <Button
            look="main"
            label="Done"
            onPress={() => drafts.remove(draft.id).then(closeScreen)}
          />
        </ActionBar>
      )}
    </Screen>
  );
}
