import type { Counterpart, Directory } from "@baton/domain";
import { useState, type ReactNode } from "react";
import { useFleet } from "../../hooks/useFleet";
import { useRunningLoans } from "../../hooks/useRunningLoans";
import { useStops } from "../../hooks/useStops";
import { useUser, useWorkspace } from "../../hooks/useWorkspace";
import type { HandoffDraft } from "../../storage/draft";
import {
  deactivatedHolders,
  handoffTitle,
  partiesFor,
  type Party,
} from "../../views/handoff/parties";
import { purposesWith } from "../../views/handoff/purposes";
import { stopTitle } from "../../views/stops/stop-words";
import { Chip, ChipLine } from "../ui/Chip";
import { ChooserList, type Option } from "../ui/ChooserList";
import { Header } from "../ui/Header";
import { Screen } from "../ui/Screen";
import { PurposeStep, type Purpose } from "./PurposeStep";

type Props = { draft: HandoffDraft; directory: Directory; onChosen: () => void };

export function CounterpartStep({ draft, directory, onChosen }: Props): ReactNode {
  const { drafts } = useWorkspace();
  const user = useUser();
  const fleet = useFleet();
  const stops = useStops(draft.id);
  const loans = useRunningLoans();
  const [direction, setDirection] = useState(draft.direction);
  const [chosen, setChosen] = useState<Party | null>(null);

  const parties = [
    ...partiesFor(user, directory),
    ...(direction === "receive" ? deactivatedHolders(directory, fleet) : []),
  ];

  async function save({ counterpart, name }: Party, { stop, loanId }: Purpose): Promise<void> {
    const hasSameSides = direction === draft.direction && counterpart.id === draft.counterpart?.id;

    // An acceptance or an override that was given for other parties doesn't carry over.
    if (!hasSameSides) {
      const serials = (await drafts.rowsOf(draft.id)).map(row => row.serial);
      await drafts.changeRows(draft.id, serials, { override: undefined });
    }

    await drafts.save(draft, {
      direction,
      counterpart,
      title: stop ? stopTitle({ ...stop, counterpartName: name }) : handoffTitle(direction, name),
      serverDraftId: stop?.refId ?? null,
      loanId: stop?.kind === "delivery" ? stop.loan?.id : loanId,
      rest: undefined,
      ...(!hasSameSides && { acceptance: null, sentCode: undefined, typedName: undefined }),
    });
    onChosen();
  }

  async function choose(party: Party): Promise<void> {
    const offered = purposesWith(party, direction, { stops, loans });

    if (offered.stops.length + offered.loans.length > 0) setChosen(party);
    else await save(party, {});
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

  if (chosen) {
    return (
      <PurposeStep
        title={handoffTitle(direction, chosen.name)}
        purposes={purposesWith(chosen, direction, { stops, loans })}
        onChoose={purpose => save(chosen, purpose)}
        onBack={() => setChosen(null)}
      />
    );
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
        searchLabel="Staff or borrower"
        groups={[
          { title: "Staff", options: optionsOf("staff") },
          { title: "Borrowers", options: optionsOf("site") },
        ]}
      />
    </Screen>
  );
}
