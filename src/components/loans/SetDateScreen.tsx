import { countOf, formatCount, limits, type Day } from "@baton/domain";
import { useState, type ReactNode } from "react";
import { lendWhatIsOut } from "../../api/loans";
import { closeScreen } from "../../hooks/close-screen";
import { useFleet } from "../../hooks/useFleet";
import { useLocalDay } from "../../hooks/useLocalDay";
import { useSite } from "../../hooks/useSite";
import { useToggled } from "../../hooks/useToggled";
import { useWorkspace } from "../../hooks/useWorkspace";
import { showSuccess } from "../../store/toast";
import { dayOf, weeksAfter } from "../../views/days";
import { undatedAt } from "../../views/loans/loan-stock";
import { HeadsetRow } from "../headsets/HeadsetRow";
import { ActionBar } from "../ui/ActionBar";
import { Button } from "../ui/Button";
import { CardList } from "../ui/CardList";
import { DayPicker } from "../ui/DayPicker";
import { EmptyState } from "../ui/EmptyState";
import { Header } from "../ui/Header";
import { Heading } from "../ui/Heading";
import { Screen } from "../ui/Screen";
import { CarrierChips } from "./CarrierChips";

function hintFor(count: number, dueBackOn: Day | null): string {
  if (count === 0) return "Choose at least one headset.";
  return dueBackOn
    ? `Makes a loan of ${countOf(count, "headset")}.`
    : "Choose when they are due back.";
}

/** Gives a due date to headsets that a borrower holds on no loan. */
export function SetDateScreen({ borrowerId }: { borrowerId: string }): ReactNode {
  const { api, refreshAfter } = useWorkspace();
  const today = dayOf(useLocalDay());
  const borrower = useSite(borrowerId);
  const [dueBackOn, setDueBackOn] = useState<Day | null>(null);
  const [carrierId, setCarrierId] = useState<string | null>(null);
  const { toggled: leftOut, toggle } = useToggled();

  const undated = undatedAt(useFleet(), borrowerId).slice(0, limits.headsetsPerLoan);
  const serials = undated.filter(serial => !leftOut.has(serial));

  async function save(): Promise<void> {
    if (!dueBackOn) return;

    await refreshAfter(
      lendWhatIsOut(api, { borrowerSiteId: borrowerId, serials, dueBackOn, carrierId }),
    );

    showSuccess("Due date set.");
    closeScreen();
  }

  return (
    <Screen>
      <Header isModal title="Set a due date" subtitle={borrower?.name} />

      <CardList
        above={
          <>
            <DayPicker
              label="Due back"
              value={dueBackOn}
              onChange={setDueBackOn}
              suggestions={weeksAfter(today)}
            />
            <Heading title="Who collects them?" />
            <CarrierChips value={carrierId} onChange={setCarrierId} noneLabel="Choose later" />
          </>
        }
        sections={[
          {
            title: "Headsets",
            aside: `${formatCount(serials.length)} of ${formatCount(undated.length)}`,
            items: undated,
          },
        ]}
        keyOf={serial => serial}
        renderRow={serial => (
          <HeadsetRow
            serial={serial}
            checked={!leftOut.has(serial)}
            onPress={() => toggle(serial)}
          />
        )}
        empty={
          <EmptyState
            icon="calendar"
            title="All have a due date"
            message="Every headset here is on a loan."
          />
        }
      />

      <ActionBar hint={hintFor(serials.length, dueBackOn)}>
        <Button
          look="main"
          label="Set due date"
          disabled={!dueBackOn || serials.length === 0}
          onPress={save}
        />
      </ActionBar>
    </Screen>
  );
}
