import { formatCount } from "@baton/domain";
import type { ReactNode } from "react";
import type { Filter } from "../../views/scanning/listing";
import type { ScanRules } from "../../views/scanning/scan-rules";
import type { Tally } from "../../views/scanning/tally";
import { Chip, ChipLine } from "../ui/Chip";

type Props = { tally: Tally; rules: ScanRules; chosen: Filter; onChoose: (filter: Filter) => void };

export function ScanFilters({ tally, rules, chosen, onChoose }: Props): ReactNode {
  const outstanding = rules.goal?.outstanding;

  function chip(filter: Filter, label: string, count: number): ReactNode {
    return (
      <Chip
        label={`${label} ${formatCount(count)}`}
        selected={chosen === filter}
        onPress={() => onChoose(filter)}
      />
    );
  }

  return (
    <ChipLine>
      {chip("scanned", "Scanned", tally.rows)}
      {(tally.doubtful > 0 || chosen === "doubtful") && chip("doubtful", "Check", tally.doubtful)}
      {outstanding && chip("not_scanned", "Not scanned", tally.notScanned)}
      {outstanding && chip("unexpected", "Unexpected", tally.unexpected)}
      {chip("damaged", "Damaged", tally.damaged)}
    </ChipLine>
  );
}
