import { nounFor } from "@baton/domain";
import type { ReactNode } from "react";
import { dark } from "../../theme/theme";
import { categoryWords, notCountedWords } from "../../views/fleet/fleet-words";
import { OUT_OF_USE } from "../../views/fleet/out-of-use";
import { fleetSize, type Category, type Totals } from "../../views/fleet/totals";
import { joinDetails } from "../../views/wording";
import { Panel } from "../ui/Panel";
import { PanelBar } from "../ui/PanelBar";

const IN_SERVICE: Category[] = ["inStock", "atBorrowers", "onTheWay"];

type Props = {
  model: string | null;
  totals: Totals;
  selected: Category | null;
  onSelect: (category: Category | null) => void;
};

export function FleetPanel({ model, totals, selected, onSelect }: Props): ReactNode {
  const size = fleetSize(totals);

  return (
    <Panel
      caption={joinDetails(model ?? "All models", notCountedWords({ retired: totals.retired }))}
      count={size}
      unit={nounFor(size, "headset")}
      boxes={IN_SERVICE.map(category => ({
        label: categoryWords[category].label,
        count: totals[category],
        selected: category === selected,
        onPress: () => onSelect(category === selected ? null : category),
      }))}
    >
      <PanelBar
        shares={[...IN_SERVICE, ...OUT_OF_USE].map(category => ({
          count: totals[category],
          // The panel is dark in both themes.
          color: dark[categoryWords[category].tone],
        }))}
      />
    </Panel>
  );
}
