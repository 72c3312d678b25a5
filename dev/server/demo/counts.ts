import { without } from "../../../server/src/lib/lists";
import { at } from "./demo-user";
import { onDay } from "./calendar";
import type { Company } from "./company";
import { inGoodCondition, serialOf, serialRange, STOCK } from "./serials";

/** The south warehouse's count: two not found, and one label that nobody ever received. */
export async function addCount({ sites, staff }: Company): Promise<void> {
  const found = without(serialRange(STOCK, 201, 320), serialRange(STOCK, 288, 289));

  await staff.southKeeper.write("/counts", {
    ...at(sites.south, onDay(-21, 10, 40)),
    startedAt: onDay(-21, 8, 5),
    items: inGoodCondition([...found, serialOf("HX5B", 42)]),
  });
}
