import { formatCount, tidySerial } from "@baton/domain";
import { useState, type ComponentType, type ReactNode } from "react";
import { openCorrection } from "../../hooks/open-correction";
import { useToggled } from "../../hooks/useToggled";
import type { SerialList } from "../../views/fleet/holdings";
import { ActionBar } from "../ui/ActionBar";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { Field, noAutocorrect } from "../ui/Field";
import { Header } from "../ui/Header";
import { Pinned, Screen } from "../ui/Screen";
import type { FleetRowProps } from "./FleetRows";
import { SerialLists } from "./SerialLists";

type Props = {
  subtitle: string;
  lists: SerialList[];
  ListRow: ComponentType<FleetRowProps>;
  onClose: () => void;
};

/** A manager picks some or all of a list's headsets, to correct them together. */
export function ChooseStep({ subtitle, lists, ListRow, onClose }: Props): ReactNode {
  const [search, setSearch] = useState("");
  const { toggled: ticked, setToggled: setTicked, toggle } = useToggled();

  const part = tidySerial(search);
  const matching = lists.map(list => ({
    ...list,
    serials: list.serials.filter(serial => serial.includes(part)),
  }));
  const shown = matching.flatMap(list => list.serials);
  const isAllTicked = shown.length > 0 && shown.every(serial => ticked.has(serial));

  // One that a colleague has moved or found since it was ticked is no longer in the lists.
  const chosen = lists.flatMap(list => list.serials.filter(serial => ticked.has(serial)));

  return (
    <Screen>
      <Header title="Choose headsets" subtitle={subtitle} onBack={onClose} />

      <Pinned>
        <Field {...noAutocorrect} icon="search" label="Search by serial" onChangeText={setSearch} />
      </Pinned>

      <SerialLists
        lists={matching}
        renderRow={serial => (
          <ListRow serial={serial} checked={ticked.has(serial)} onPress={() => toggle(serial)} />
        )}
        empty={
          <EmptyState
            icon="search"
            title="Nothing to choose"
            message={part ? `No serial here contains ${part}.` : "This list is empty now."}
          />
        }
      />

      <ActionBar hint={chosen.length === 0 ? "Choose those whose record is wrong." : undefined}>
        {isAllTicked ? (
          <Button label="Choose none" onPress={() => setTicked(new Set())} />
        ) : (
          <Button
            label={`Choose all ${formatCount(shown.length)}`}
            disabled={shown.length === 0}
            onPress={() => setTicked(new Set([...ticked, ...shown]))}
          />
        )}
        <Button
          look="main"
          label={chosen.length > 0 ? `Correct ${formatCount(chosen.length)}` : "Correct"}
          disabled={chosen.length === 0}
          onPress={() => openCorrection(chosen, onClose)}
        />
      </ActionBar>
    </Screen>
  );
}
