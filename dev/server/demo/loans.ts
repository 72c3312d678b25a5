import type { SiteRow } from "../../../server/src/db/schema";
import { ago, HOUR } from "../../../server/src/lib/time";
import { dayFromToday, onDay } from "./calendar";
import type { Company } from "./company";
import { at } from "./demo-user";
import { handoffOf, withBorrower, withCarrier } from "./handoffs";
import { serialOf, STOCK } from "./serials";

type Terms = { count: number; from: number; until: number; note?: string; carrierId?: string };

/** Days are counted from today. Gives the loan's id. */
export async function planLoan(
  { sites, staff }: Company,
  borrower: SiteRow,
  { from, until, ...terms }: Terms,
): Promise<string> {
  const { id } = await staff.manager.write("/loans", {
    ...terms,
    borrowerSiteId: borrower.id,
    warehouseSiteId: sites.north.id,
    model: "HX-600C",
    deliverOn: dayFromToday(from),
    dueBackOn: dayFromToday(until),
  });

  return id;
}

/** Hands over the stock's headsets from one number to another. */
type Stop = (first: number, last: number, time: string, answer?: object) => Promise<void>;

type CarriedLoan = {
  id: string;
  collectionId?: string;
  pickUp: Stop;
  deliver: Stop;
  collect: Stop;
};

async function lend(company: Company, borrower: SiteRow, terms: Terms): Promise<CarriedLoan> {
  const { north } = company.sites;
  const { carrier } = company.staff;

  const id = await planLoan(company, borrower, { ...terms, carrierId: carrier.id });
  const drafts = await company.db.handoffs.find({ loanId: id });
  const planFrom = (giver: { id: string }): string | undefined =>
    drafts.find(draft => draft.fromId === giver.id)?.id;

  return {
    id,
    collectionId: planFrom(borrower),
    pickUp: (first, last, time) =>
      withCarrier(company, {
        ...handoffOf("give", first, last, at(north, time)),
        draftId: planFrom(north),
      }),
    deliver: (first, last, time) =>
      withBorrower(carrier, borrower, {
        ...handoffOf("give", first, last, at(borrower, time)),
        draftId: planFrom(carrier),
      }),
    collect: (first, last, time, answer) =>
      withBorrower(carrier, borrower, {
        ...handoffOf("receive", first, last, at(borrower, time)),
        ...answer,
        draftId: planFrom(borrower),
      }),
  };
}

async function addFinishedLoan(company: Company): Promise<void> {
  const { academy, north } = company.sites;
  const loan = await lend(company, academy, { count: 6, from: -40, until: -26 });

  await loan.pickUp(115, 120, onDay(-40, 7, 30));
  await loan.deliver(115, 120, onDay(-40, 13, 20));
  await loan.collect(115, 119, onDay(-26, 10, 10), {
    rest: "not_found",
    notFound: [serialOf(STOCK, 120)],
  });
  await withCarrier(company, handoffOf("receive", 115, 119, at(north, onDay(-26, 16, 45))));
}

async function addOverdueLoan(company: Company): Promise<void> {
  const loan = await lend(company, company.sites.clinic, { count: 12, from: -24, until: -3 });

  await loan.pickUp(1, 12, onDay(-24, 8, 40));
  await loan.deliver(1, 12, onDay(-24, 10, 55));
  await company.staff.carrier.write(`/stops/${loan.collectionId}/not-made`, {
    reason: "Still in use on the ward",
    attemptedAt: onDay(-1, 11, 40),
  });
}

async function addPartlyReturnedLoan(company: Company): Promise<void> {
  const { college, north } = company.sites;
  const loan = await lend(company, college, { count: 16, from: -24, until: -9 });

  await loan.pickUp(13, 28, onDay(-24, 8, 50));
  await loan.deliver(13, 28, onDay(-24, 14, 5));
  await loan.collect(25, 28, onDay(-9, 13, 15));
  await withCarrier(company, handoffOf("receive", 25, 28, at(north, onDay(-9, 16, 30))));
  await company.staff.manager.write(`/loans/${loan.id}/due`, { dueBackOn: dayFromToday(0) });
}

async function addPlannedLoans(company: Company): Promise<void> {
  const { museum, academy, studio } = company.sites;

  const note = "Goods door on Green Lane. Ring twice.";
  const todays = await lend(company, museum, { count: 8, from: 0, until: 42, note });
  await todays.pickUp(31, 38, ago(HOUR));

  await lend(company, academy, { count: 10, from: 12, until: 40 });

  const unwanted = await lend(company, studio, { count: 4, from: 3, until: 17 });
  await company.staff.manager.write(`/loans/${unwanted.id}/cancel`);
}

export async function addLoans(company: Company): Promise<void> {
  await addFinishedLoan(company);
  await addOverdueLoan(company);
  await addPartlyReturnedLoan(company);
  await addPlannedLoans(company);
}
