import { useQuery } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { useFleet } from "../../hooks/useFleet";
import { useUser, useWorkspace } from "../../hooks/useWorkspace";
import { categoryWords } from "../../views/fleet/fleet-words";
import { outOfUse, type OutOfUse } from "../../views/fleet/out-of-use";
import { ofModel } from "../../views/fleet/totals";
import { CopyAge } from "../headsets/CopyAge";
import { ActionBar } from "../ui/ActionBar";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { Header } from "../ui/Header";
import { NotLoadedScreen } from "../ui/Loaded";
import { Screen } from "../ui/Screen";
import { Text } from "../ui/Text";
import { ChooseStep } from "./ChooseStep";
import { RowWithHolder } from "./FleetRows";
import { SerialLists } from "./SerialLists";

const words: Record<OutOfUse, { about: string; none: string; whenListed: string }> = {
  missing: {
    about:
      "Each names the holder who should have it. A scan in a handoff, parcel, receipt or count ends the mark.",
    none: "None is missing",
    whenListed: "A headset appears here when a count, a collection or a manager can't find it.",
  },
  underRepair: {
    about: "Each is out of stock until a manager returns it to service, from its damage report.",
    none: "None is under repair",
    whenListed: "A headset appears here when a manager marks its damage repairable.",
  },
};

type Props = { category: OutOfUse; model: string | null };

/** The missing headsets, or those under repair, whoever holds them. */
export function OutOfUseScreen({ category, model }: Props): ReactNode {
  const query = useQuery(useWorkspace().copies.fleet);
  const { role } = useUser();
  const fleet = useFleet();
  const [isChoosing, setIsChoosing] = useState(false);

  const title = categoryWords[category].label;
  const { about, none, whenListed } = words[category];
  const serials = outOfUse(ofModel(fleet.groups(), model), category);
  const lists = [{ title: "Headsets", serials }];

  if (!query.data) return <NotLoadedScreen title={title} query={query} />;

  if (isChoosing) {
    return (
      <ChooseStep
        subtitle={title}
        lists={lists}
        ListRow={RowWithHolder}
        onClose={() => setIsChoosing(false)}
      />
    );
  }

  return (
    <Screen>
      <Header title={title} subtitle={model ?? undefined} />

      <SerialLists
        above={
          <>
            <CopyAge of="fleet" />
            {serials.length > 0 && <Text ink="neutral">{about}</Text>}
          </>
        }
        lists={lists}
        renderRow={serial => <RowWithHolder serial={serial} />}
        empty={<EmptyState icon="check" tone="good" title={none} message={whenListed} />}
      />

      {role === "manager" && category === "missing" && serials.length > 0 && (
        <ActionBar hint="Set the holder of those that turned up, or write them off as lost.">
          <Button look="main" icon="edit-3" label="Correct" onPress={() => setIsChoosing(true)} />
        </ActionBar>
      )}
    </Screen>
  );
}
