import type { Site } from "@baton/domain";
import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { promisedStockQuery } from "../api/loans";
import { dayOf, daysAfter } from "../views/days";
import type { LoanForm } from "../views/loans/loan-form";
import { countFree } from "../views/loans/loan-stock";
import { useDirectory } from "./useDirectory";
import { useFleet } from "./useFleet";
import { useLocalDay } from "./useLocalDay";
import { useWorkspace } from "./useWorkspace";

export type LoanFormState = {
  form: LoanForm;
  isChanged: boolean;
  change: (changes: Partial<LoanForm>) => void;
  /** With how many of the chosen model each has free. */
  warehouses: (Site & { free: number })[];
};

/** Until the manager chooses, the loan is for tomorrow, from the warehouse with the most free. */
export function useLoanForm(): LoanFormState {
  const fleet = useFleet();
  const today = useLocalDay();
  const sites = useDirectory().data?.sites ?? [];
  const promised = useQuery(promisedStockQuery(useWorkspace().api)).data?.promised ?? [];
  const [changes, setChanges] = useState<Partial<LoanForm>>({});
  const model = changes.model ?? null;

  const warehouses = sites
    .filter(site => site.kind === "warehouse")
    .map(site => ({ ...site, free: countFree(fleet, promised, site.id, model) }));
  const [fullest] = [...warehouses].sort((one, other) => other.free - one.free);

  return {
    form: {
      countText: "",
      model,
      warehouseSiteId: fullest?.id,
      carrierId: undefined,
      deliverOn: daysAfter(dayOf(today), 1),
      dueBackOn: null,
      note: "",
      ...changes,
    },
    isChanged: Object.keys(changes).length > 0,
    change: more => setChanges(earlier => ({ ...earlier, ...more })),
    warehouses,
  };
}
