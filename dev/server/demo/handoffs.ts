import { randomUUID } from "node:crypto";
import { NO_PLACE, type Counterpart, type Direction, type Item } from "@baton/domain";
import type { SiteRow } from "../../../server/src/db/schema";
import { serialsOf } from "../../../server/src/lib/lists";
import { at, type DemoUser, type TimeAndPlace } from "./demo-user";
import { endOfDay, onDay } from "./calendar";
import type { Company } from "./company";
import { inGoodCondition, serialOf, serialRange, STOCK } from "./serials";

type Handoff = TimeAndPlace & { direction: Direction; items: Item[]; draftId?: string };

function party(side: DemoUser | SiteRow): Counterpart {
  return { type: "email" in side ? "staff" : "site", id: side.id };
}

export function handoffOf(
  direction: Direction,
  first: number,
  last: number,
  stamp: TimeAndPlace,
): Handoff {
  return { ...stamp, direction, items: inGoodCondition(serialRange(STOCK, first, last)) };
}

export async function withBorrower(
  actor: DemoUser,
  borrower: SiteRow,
  handoff: Handoff,
): Promise<void> {
  await actor.write("/handoffs", {
    ...handoff,
    counterpart: party(borrower),
    acceptedBy: borrower.contactName,
  });
}

/** The keeper records it, and the carrier accepts with an e-mailed code. */
export async function withCarrier(
  { staff, mailer }: Company,
  handoff: Handoff,
  carrier = staff.carrier,
): Promise<void> {
  const { keeper } = staff;
  const terms = {
    clientId: randomUUID(),
    direction: handoff.direction,
    counterpart: party(carrier),
  };
  const request = {
    email: carrier.email,
    acceptance: { ...terms, serials: serialsOf(handoff.items) },
  };

  await keeper.write("/auth/code", request);
  const code = mailer.lastCodeFor(carrier.email);
  const { token } = await keeper.write("/auth/verify", { ...request, code });

  const accepted = { acceptedBy: carrier.displayName, acceptanceToken: token };
  await keeper.write("/handoffs", { ...handoff, ...terms, ...accepted });
}

export async function addFlaggedHandoffs({ sites, staff }: Company): Promise<void> {
  const noFix = handoffOf("give", 50, 55, { ...NO_PLACE, confirmedAt: onDay(-2, 15, 20) });
  await withBorrower(staff.colleague, sites.museum, noFix);

  // The records have this one at the college.
  await withBorrower(staff.carrier, sites.clinic, {
    ...at(sites.clinic, onDay(-1, 11, 35)),
    direction: "receive",
    items: [{ serial: serialOf(STOCK, 13), condition: "minor", override: true }],
  });
}

export async function addHandoffTasks({ db, sites, staff }: Company): Promise<void> {
  const { keeper, colleague, carrier } = staff;
  const planned = [
    { from: sites.north, to: sites.clinic, assignees: [keeper], dueInDays: -1 },
    { from: sites.north, to: carrier, assignees: [keeper, colleague, carrier], dueInDays: 1 },
  ];

  for (const { from, to, assignees, dueInDays } of planned) {
    const draft = await db.handoffs.create({
      fromType: party(from).type,
      fromId: from.id,
      toType: party(to).type,
      toId: to.id,
    });

    await db.tasks.insertMany(
      assignees.map(({ id }) => ({ assigneeId: id })),
      { type: "handoff", refId: draft.id, dueAt: endOfDay(dueInDays) },
    );
  }
}
