import type { Counterpart, Directory } from "@baton/domain";
import { useState, type ReactNode } from "react";
import { useFleet } from "../../hooks/useFleet";
import { useUser, useWorkspace } from "../../hooks/useWorkspace";
import type { HandoffDraft } from "../../storage/draft";
import {
  deactivatedHolders,
  handoffTitle,
  partiesFor,
  type Party,
} from "../../views/handoff/parties";
import { Chip, ChipLine } from "../ui/Chip";
import { ChooserList, type Option } from "../ui/ChooserList";
import { Header } from "../ui/Header";
import { Screen } from "../ui/Screen";

type Props = { draft: HandoffDraft; directory: Directory; onChosen: () => void };

export function CounterpartStep({ draft, directory, onChosen }: Props): ReactNode {
  const { drafts } = useWorkspace();
  const user = useUser();
  const fleet = useFleet();
  const [direction, setDirection] = useState(draft.direction);

  const parties = [
    ...partiesFor(user, directory),
    ...(direction === "receive" ? deactivatedHolders(directory, fleet) : []),
  ];

  async function choose({ counterpart, name }: Party): Promise<void> {
    if (direction === draft.direction && counterpart.id === draft.counterpart?.id)
      return onChosen();

    const title = handoffTitle(direction, name);
    const serials = (await drafts.rowsOf(draft.id)).map(row => row.serial);

    // An acceptance or an override that was given for other parties doesn't carry over.
    await drafts.changeRows(draft.id, serials, { override: undefined });
    await drafts.save(draft, {
      direction,
      counterpart,
      title,
      acceptance: null,
      sentCode: undefined,
    });
    onChosen();
  }

  function optionsOf(type: Counterpart["type"]): Option[] {
    return parties
      .filter(party => party.counterpart.type === type)
      .map(party => ({
        id: party.counterpart.id,
        name: party.name,
        about: party.about,
        icon: type === "staff" ? "user" : "briefcase",
        choose: () => choose(party),
      }));
  }

  return (
    <Screen>
      <Header
        title="Handoff"
        subtitle={direction === "give" ? "Who are you giving to?" : "Who are you receiving from?"}
      />

      <ChipLine>
        <Chip
          label="Give headsets"
          selected={direction === "give"}
          onPress={() => setDirection("give")}
        />
        <Chip
          label="Receive headsets"
          selected={direction === "receive"}
          onPress={() => setDirection("receive")}
        />
      </ChipLine>

      <ChooserList
        searchLabel="Search staff and borrowers"
        groups={[
          { title: "Staff", options: optionsOf("staff") },
          { title: "Borrowers", options: optionsOf("site") },
        ]}
      />
    </Screen>
  );
}
