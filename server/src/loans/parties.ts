import type { LoanRow, SiteRow } from "../db/schema";
import type { Reader, Transaction } from "../db/store";
import { requireSite } from "../directory/sites";
import { refused } from "../lib/refusal";

export async function requireSiteOfKind(
  db: Reader,
  id: string,
  kind: SiteRow["kind"],
): Promise<SiteRow> {
  const site = await requireSite(db, id);
  if (site.kind !== kind)
    throw refused("wrong_site", `${site.name} isn't a ${kind}. Choose another.`);

  return site;
}

export async function requireCarrier(db: Reader, id: string): Promise<void> {
  const carrier = await db.staffUsers.first({ id, role: "carrier", active: true });
  if (!carrier)
    throw refused("unknown_staff", "That person isn't an active carrier. Choose another.");
}

export function draftCollection(tx: Transaction, loan: LoanRow, carrierId: string): Promise<void> {
  return tx.handoffs.insert({
    loanId: loan.id,
    note: loan.note,
    fromType: "site",
    fromId: loan.borrowerSiteId,
    toType: "staff",
    toId: carrierId,
  });
}
