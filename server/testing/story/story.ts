import type { Serial } from "@baton/domain";
import * as fc from "fast-check";
import type { SiteRow } from "../../src/db/schema";
import { now } from "../../src/lib/time";
import type { Reply } from "../caller";
import type { Company } from "../company";
import type { Person } from "../person";

/** A keeper and their warehouse, or a carrier, who holds headsets in person. */
type Worker = { person: Person; standsFor: SiteRow | Person };

type Queued = () => Promise<Pick<Reply, "status"> & { body?: { message?: string } }>;

/** What really happens in a company, and the phones that record it and sync when they please. */
export class Story {
  /** The ground truth: the id of whoever has each headset. */
  readonly holders = new Map<Serial, string>();
  readonly packedIn = new Map<Serial, string>();
  readonly lastScannedAt = new Map<Serial, string>();
  /** The id of the loan that each headset is out on. */
  readonly loanOf = new Map<Serial, string>();
  readonly loans = [];
  /** Each record that a person has made of a move, oldest first. */
  readonly records: { person: Person; serials: Serial[] }[] = [];

  private readonly outboxes = new Map<Person, Queued[]>();
  private readonly rolls: number[];

  constructor(
    seed: number,
    readonly company: Company,
    readonly keepers: Worker[],
    readonly carriers: Worker[],
    readonly borrowers: SiteRow[],
  ) {
    this.rolls = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: 5_000 });
  }

  roll(sides: number): number {
    return Number(this.rolls.pop()) % sides;
  }

  oneOf<Thing>(things: Thing[]): Thing | undefined {
    return things[this.roll(things.length)];
  }

  /** At least one, if there are any. */
  someOf<Thing>(things: Thing[]): Thing[] {
    const certain = this.oneOf(things);
    return things.filter(thing => thing === certain || this.roll(2) === 0);
  }

  heldBy({ id }: { id: string }): Serial[] {
    return [...this.holders.keys()].filter(serial => this.holders.get(serial) === id);
  }

  outOn({ id }: { id: string }): Serial[] {
    return [...this.loanOf.keys()].filter(serial => this.loanOf.get(serial) === id).sort();
  }

  move(serials: Serial[], { id, kind }: { id: string; kind?: string }, loanId?: string): void {
    for (const serial of serials) {
      this.holders.set(serial, id);
      this.packedIn.delete(serial);

      if (loanId) this.loanOf.set(serial, loanId);
      if (kind !== "borrower") this.loanOf.delete(serial);
    }
  }

  scan(serials: Serial[], at = now()): void {
    for (const serial of serials) this.lastScannedAt.set(serial, at);
  }

  queue(person: Person, send: Queued): void {
    this.outboxes.set(person, [...(this.outboxes.get(person) ?? []), send]);
  }

  queueMove(person: Person, serials: Serial[], send: Queued): void {
    this.records.push({ person, serials });
    this.queue(person, send);
  }

  async syncSomePhone(): Promise<void> {
    await sendInOrder(this.oneOf([...this.outboxes.values()]) ?? [], 1 + this.roll(8));
  }

  /** Retries what is refused for as long as anything gets through, and gives the refusals left. */
  async syncEverything(): Promise<string[]> {
    const outboxes = [...this.outboxes.values()];
    for (let turn = 0; turn < outboxes.length; turn++) await this.syncSomePhone();

    for (;;) {
      const waiting = outboxes.flat().length;
      const refusals: string[] = [];

      for (const outbox of outboxes) refusals.push(...(await sendInOrder(outbox, outbox.length)));
      if (outboxes.flat().length === waiting) return refusals;
    }
  }
}

/** Stops at a refusal, which keeps its place, and gives its message. */
async function sendInOrder(outbox: Queued[], most: number): Promise<string[]> {
  for (const send of outbox.slice(0, most)) {
    const { status, body } = await send();
    if (status >= 500) throw new Error(`The server failed with ${status}.`);
    if (status !== 200) return [`${status} ${body?.message}`];

    outbox.shift();
  }

  return [];
}

export async function beginStory(seed: number, company: Company): Promise<Story> {
  const { operations, warehouse, farWarehouse } = company;

  const keepers = [
    { person: company.keeper, standsFor: warehouse },
    { person: await operations.hire("Kai", "keeper", warehouse), standsFor: warehouse },
    { person: company.farKeeper, standsFor: farWarehouse },
  ];
  const carriers = [company.carrier, await operations.hire("Cleo", "carrier")].map(person => ({
    person,
    standsFor: person,
  }));
  const borrowers = [company.borrower, await operations.addSite("Dune School", "borrower", 52, 4)];

  return new Story(seed, company, keepers, carriers, borrowers);
}
