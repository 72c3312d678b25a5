import { randomUUID } from "node:crypto";
import { now } from "../../src/lib/time";
import { planLoan } from "../loans";
import type { Story } from "./story";

/** Plans a loan by parcel, and gives its draft. */
export async function lendByParcel(story: Story, origin, destination, count: number) {
  const terms = { warehouseSiteId: origin.id, borrowerSiteId: destination.id, carrierId: null };
  const loan = await planLoan(story.company, count, terms);

  story.loans.push({ ...loan, borrower: destination, carrier: null, openStops: () => [] });
  return story.company.store.read.parcels.first({ loanId: loan.id });
}

/** Loans by carrier, with stops that are done in parts, twice, never, or only on paper. */
export function loanActions(story: Story) {
  const { manager, store } = story.company;
  const loans = [];

  async function plan() {
    const { standsFor: warehouse } = story.oneOf(story.keepers);
    const { person: carrier } = story.oneOf(story.carriers);
    const borrower = story.oneOf(story.borrowers);
    const count = 1 + story.roll(3);

    const terms = {
      warehouseSiteId: warehouse.id,
      borrowerSiteId: borrower.id,
      carrierId: carrier.id,
    };
    const planned = await planLoan(story.company, count, terms);

    async function stop(side) {
      const { id } = await store.read.handoffs.first({ loanId: planned.id, ...side });
      return { draftId: id, done: new Set(), isAll: false };
    }

    const pickup = await stop({ fromId: warehouse.id });
    const delivery = await stop({ toId: borrower.id });
    const collection = await stop({ fromId: borrower.id });
    const isDone = ({ done, isAll }) => isAll || done.size >= count;

    function openStops() {
      if (isDone(delivery)) return [];
      return isDone(pickup) ? ["delivery"] : ["pickup", "delivery"];
    }

    const loan = {
      ...planned,
      warehouse,
      borrower,
      carrier,
      pickup,
      delivery,
      collection,
      openStops,
    };
    loans.push(loan);
    story.loans.push(loan);
  }

  function record(person, direction: "give" | "take", other, serials, fields) {
    const body = { clientId: randomUUID(), confirmedAt: now(), ...fields };

    story.scan(serials);
    story.queueMove(person, serials, () => person[direction](other, serials, body));
  }

  /** Gives the fields by which a record names the stop. */
  function advance(stop, serials) {
    const rest = story.oneOf([undefined, "follows", "follows", "that_is_all"]);

    for (const serial of serials) stop.done.add(serial);
    stop.isAll ||= rest === "that_is_all";
    return { draftId: stop.draftId, rest };
  }

  /** Makes an action that moves some of what one side of some loan holds. */
  function from(side: "warehouse" | "carrier" | "borrower", act) {
    return () => {
      const loan = story.oneOf(loans.filter(each => story.heldBy(each[side]).length > 0));
      if (loan) act(loan, story.someOf(story.heldBy(loan[side])));
    };
  }

  const pickUp = from("warehouse", ({ carrier, warehouse, pickup }, serials) => {
    const named = advance(pickup, serials);
    const keeper = story.keepers.find(each => each.standsFor === warehouse);

    story.move(serials, carrier);
    record(carrier, "take", warehouse, serials, named);
    if (story.roll(2) === 0) record(keeper.person, "give", carrier, serials, named);
  });

  const deliver = from("carrier", ({ id, carrier, borrower, delivery }, serials) => {
    const isSwap = story.roll(4) === 0;

    story.move(serials, borrower, id);
    record(
      carrier,
      "give",
      borrower,
      serials,
      isSwap ? { loanId: id } : advance(delivery, serials),
    );
  });

  const collect = from("borrower", ({ id, carrier, borrower, collection }, serials) => {
    const rest = story.oneOf(["follows", "not_found"]);

    story.move(serials, carrier);
    record(carrier, "take", borrower, serials, {
      draftId: collection.draftId,
      rest,
      notFound: story.outOn({ id }),
    });
  });

  const deliverOnPaper = from("carrier", ({ carrier, borrower, delivery }, serials) => {
    const body = {
      clientId: randomUUID(),
      confirmedAt: now(),
      draftId: delivery.draftId,
      rest: "that_is_all",
    };

    story.queue(carrier, () => carrier.give(borrower, serials, body));
    story.queue(manager, () => manager.strike({ id: body.clientId }));
  });

  async function changeCarrier() {
    const loan = story.oneOf(story.loans);
    const { person } = story.oneOf(story.carriers);
    const reply = await loan?.change("carrier", { carrierId: person.id });

    if (reply?.status === 200) loan.carrier = person;
  }

  return [plan, pickUp, pickUp, deliver, deliver, deliver, collect, deliverOnPaper, changeCarrier];
}
