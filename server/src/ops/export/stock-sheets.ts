import type { HeadsetStatus, Loan } from "@baton/domain";
import { holderOf } from "../../custody/move";
import type { Reader } from "../../db/store";
import { lookUpNames } from "../../directory/names";
import { groupBy, keyBy } from "../../lib/lists";
import type { ListedHeadset } from "./read-fleet";
import { day, type ExportSheet, sheetOf, text, time, whole } from "./sheet";

const statusNames: Record<HeadsetStatus | "missing", string> = {
  in_warehouse: "In warehouse",
  at_borrower: "At borrower",
  with_carrier: "With carrier",
  in_transit: "In transit",
  under_repair: "Under repair",
  missing: "Missing",
  retired: "Retired",
};

function statusOf({ state }: ListedHeadset): string {
  return statusNames[state.missingSince ? "missing" : state.status];
}

export async function stockSheet(
  db: Reader,
  stock: ListedHeadset[],
  loans: Loan[],
): Promise<ExportSheet> {
  const holderIds = stock.map(({ state }) => state.holderId);
  const names = await lookUpNames(db, holderIds);
  const loansById = keyBy<Loan, string | null>(loans, loan => loan.id);

  return sheetOf("Stock", stock, [
    text("Serial", 22, ({ serial }) => serial),
    text("Model", 18, ({ state }) => state.model),
    text("Status", 15, statusOf),
    text("Holder", 32, ({ state }) => names.holder(holderOf(state)).name),
    time("Held since", ({ state }) => state.lastMovedAt),
    whole("Loan", ({ state }) => loansById.get(state.loanId)?.number),
    day("Due back", ({ state }) => loansById.get(state.loanId)?.dueBackOn),
    time("Last counted", ({ state }) => state.lastCountedAt),
    time("Missing since", ({ state }) => state.missingSince),
  ]);
}

type Total = { model: string; headsets: ListedHeadset[] };

export function totalsSheet(stock: ListedHeadset[], readAt: string): ExportSheet {
  const models = [...groupBy(stock, ({ state }) => state.model ?? "Unknown model")]
    .map(([model, headsets]): Total => ({ model, headsets }))
    .sort((one, other) => one.model.localeCompare(other.model));

  const byStatus = Object.values(statusNames)
    .filter(status => status !== statusNames.retired)
    .map(status =>
      whole<Total>(status, row => row.headsets.filter(each => statusOf(each) === status).length),
    );

  const rows = [...models, { model: "All models", headsets: stock }];
  return sheetOf("Totals", rows, [
    text("Model", 22, row => row.model),
    ...byStatus,
    whole("Total", row => row.headsets.length),
    time("As of", () => readAt),
  ]);
}
