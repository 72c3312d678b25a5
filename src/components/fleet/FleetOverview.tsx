import { staffAsHolder } from "@baton/domain";
import { useState, type ReactNode } from "react";
import { useCountSources } from "../../hooks/useCounts";
import { useDirectory } from "../../hooks/useDirectory";
import { useFleet } from "../../hooks/useFleet";
import { useLocalDay } from "../../hooks/useLocalDay";
import { useUser, useWorkspace } from "../../hooks/useWorkspace";
import { lastCountedWords } from "../../views/counts/count-words";
import { keyOfLine, outOfUseLines } from "../../views/fleet/fleet-lines";
import { categoryWords } from "../../views/fleet/fleet-words";
import { holderSections } from "../../views/fleet/holder-lines";
import { ofModel, totalsOf, type Category } from "../../views/fleet/totals";
import { Button } from "../ui/Button";
import { CardList } from "../ui/CardList";
import { EmptyState } from "../ui/EmptyState";
import { CountRow } from "./CountRow";
import { FleetPanel } from "./FleetPanel";
import { ModelChips } from "./ModelChips";

type Props = { model: string | null; onChooseModel: (model: string | null) => void };

/** The fleet's totals, and under them who holds how many. */
export function FleetOverview({ model, onChooseModel }: Props): ReactNode {
  const { refresh } = useWorkspace();
  const fleet = useFleet();
  const directory = useDirectory().data;
  const counts = useCountSources();
  const today = useLocalDay();
  const ownHolderId = staffAsHolder(useUser()).id;
  const [only, setOnly] = useState<Category | null>(null);

  const totals = totalsOf(ofModel(fleet.groups(), model));
  const lastCounted = (siteId: string): string | null => lastCountedWords(siteId, counts, today);
  const holders = holderSections({ fleet, directory, lastCounted }, { model, ownHolderId });

  return (
    <CardList
      above={
        <>
          <FleetPanel model={model} totals={totals} selected={only} onSelect={setOnly} />
          <ModelChips model={model} onChoose={onChooseModel} />
        </>
      }
      sections={
        only
          ? holders.filter(section => section.category === only)
          : [{ items: outOfUseLines(totals, model) }, ...holders]
      }
      keyOf={keyOfLine}
      renderRow={line => <CountRow line={line} />}
      empty={
        only && (
          <EmptyState
            icon={categoryWords[only].icon}
            title={`None ${categoryWords[only].label.toLowerCase()}`}
            message="Other holders are hidden by this filter."
          >
            <Button label="Show all" onPress={() => setOnly(null)} />
          </EmptyState>
        )
      }
      onRefresh={refresh}
    />
  );
}
