import { loanDetailSchema, loansPageSchema, type Serial, type StopKind } from "@baton/domain";
import type { Company } from "./company";
import type { Person } from "./person";

export const DELIVER_ON = "2031-03-10";
export const DUE_BACK_ON = "2031-04-21";

export function loanTerms({ borrower, warehouse, carrier }: Company, count: number) {
  return {
    borrowerSiteId: borrower.id,
    warehouseSiteId: warehouse.id,
    carrierId: carrier.id,
    count,
    deliverOn: DELIVER_ON,
    dueBackOn: DUE_BACK_ON,
  };
}

/** A person's open handoff tasks, each with its plan's fields. */
export async function stopsOf(person: Person) {
  return (await person.tasks()).flatMap(({ refId, dueAt, subject }) =>
    subject.kind === "handoff" ? [{ refId, dueAt, ...subject.plan }] : [],
  );
}

/** The field by which a request names the person's open stop of this kind. */
export async function planOf(person: Person, kind: StopKind) {
  const stop = (await stopsOf(person)).find(each => each.kind === kind);
  if (!stop) throw new Error(`There is no open ${kind}.`);

  return { draftId: stop.refId };
}

export async function listLoans(manager: Person, query = "") {
  return manager.read(`/loans?${query}`, loansPageSchema);
}

/** A loan from the company's warehouse to its borrower, with its carrier's steps. */
export async function planLoan(company: Company, count: number, terms = {}) {
  const { manager, carrier, warehouse, borrower } = company;
  const { status, body } = await manager.write("/loans", {
    ...loanTerms(company, count),
    ...terms,
  });
  if (status !== 200) throw new Error(body.message);

  async function naming(kind: StopKind, extra: object) {
    const stops = await stopsOf(carrier);
    return {
      draftId: stops.find(stop => stop.kind === kind && stop.loan?.id === body.id)?.refId,
      ...extra,
    };
  }

  return {
    id: body.id,
    read: () => manager.read(`/loans/${body.id}`, loanDetailSchema),
    change: (what: string, fields = {}) => manager.write(`/loans/${body.id}/${what}`, fields),
    pickUp: async (scans, extra = {}) =>
      carrier.take(warehouse, scans, await naming("pickup", extra)),
    deliver: async (scans, extra = {}) =>
      carrier.give(borrower, scans, await naming("delivery", extra)),
    collect: async (scans, extra = {}) =>
      carrier.take(borrower, scans, await naming("collection", extra)),
  };
}

/** Stocks these headsets, and takes them to the borrower on a loan. */
export async function lend(company: Company, serials: Serial[], terms = {}) {
  await company.stock(serials);
  const loan = await planLoan(company, serials.length, terms);

  await loan.pickUp(serials);
  await loan.deliver(serials);
  return loan;
}
