import { formatCount, type Serial, type ShipmentDetail } from "@baton/domain";
import { useQuery } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { unmovedSerialsQuery } from "../../api/shipments";
import { useStrikeOff } from "../../hooks/useStrikeOff";
import { useToggled } from "../../hooks/useToggled";
import { useWorkspace } from "../../hooks/useWorkspace";
import { strikeOffSections } from "../../views/shipments/strike-off-sections";
import { HeadsetRow } from "../headsets/HeadsetRow";
import { ActionBar } from "../ui/ActionBar";
import { Button } from "../ui/Button";
import { CardList } from "../ui/CardList";
import { EmptyState } from "../ui/EmptyState";
import { Field, noAutocorrect } from "../ui/Field";
import { Header } from "../ui/Header";
import { Loaded } from "../ui/Loaded";
import { Pinned, Screen } from "../ui/Screen";

const CHOSEN = { label: "Not a headset", tone: "danger" } as const;

type Props = { shipment: ShipmentDetail; onBack: () => void };

/** A manager picks the scans of a shipment that were not headsets. */
export function StrikeOffStep({ shipment, onBack }: Props): ReactNode {
  const query = useQuery(unmovedSerialsQuery(useWorkspace().api, shipment.id));
  const strikeOff = useStrikeOff(shipment.id);
  const [search, setSearch] = useState("");
  const { toggled, toggle } = useToggled();

  // A colleague may have moved one since it was tapped.
  const chosen = query.data?.serials.filter(serial => toggled.has(serial)) ?? [];

  function renderRow(serial: Serial): ReactNode {
    const isChosen = toggled.has(serial);

    return (
      <HeadsetRow
        serial={serial}
        checked={isChosen}
        remark={isChosen ? CHOSEN : undefined}
        onPress={() => toggle(serial)}
      />
    );
  }

  async function strikeOffChosen(): Promise<void> {
    if (await strikeOff(chosen)) onBack();
  }

  return (
    <Screen>
      <Header title="Strike off scans" subtitle={shipment.reference} onBack={onBack} />

      <Loaded query={query}>
        {({ serials }) => (
          <>
            <Pinned>
              <Field
                {...noAutocorrect}
                icon="search"
                label="Search by serial"
                onChangeText={setSearch}
              />
            </Pinned>

            <CardList
              sections={strikeOffSections(serials, search)}
              keyOf={serial => serial}
              renderRow={renderRow}
              empty={
                <EmptyState
                  icon="search"
                  title={serials.length > 0 ? "No match" : "Nothing to strike off"}
                  message="Only a serial that this shipment created, and that hasn't moved since, can be struck off."
                />
              }
            />

            <ActionBar
              hint={chosen.length === 0 ? "Choose each scan that is not a headset." : undefined}
            >
              <Button
                look="danger"
                label={
                  chosen.length > 0 ? `Strike off ${formatCount(chosen.length)}` : "Strike off"
                }
                disabled={chosen.length === 0}
                onPress={strikeOffChosen}
              />
            </ActionBar>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
