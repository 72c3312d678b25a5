import type { Counterpart, Role, Serial } from "@baton/domain";
import type { FastifyInstance } from "fastify";
import { startSession } from "../src/auth/sessions";
import type { HandoffRow, ParcelRow, ShipmentRow, SiteRow, StaffRow } from "../src/db/schema";
import { askKeepersToReceive } from "../src/directory/assignments";
import { Person } from "./person";

/** What operations do at the console, done through the store so that it works on both. */
export class Operations {
  private shipments = 0;

  constructor(private readonly app: FastifyInstance) {}

  addSite(name: string, kind: SiteRow["kind"], lat: number, lng: number): Promise<SiteRow> {
    return this.app.store.transaction(tx =>
      tx.sites.create({ name, kind, city: "Delft", lat, lng }),
    );
  }

  hire(displayName: string, role: Role, site?: SiteRow): Promise<Person> {
    return this.app.store.transaction(async tx => {
      const email = `${displayName.toLowerCase()}@example.com`;
      const account = await tx.staffUsers.create({ email, displayName, role, siteId: site?.id });
      const token = await startSession(tx, account.id);

      return new Person(this.app, token, account);
    });
  }

  changeAccount({ id }: Person, changes: Partial<StaffRow>): Promise<void> {
    return this.app.store.transaction(tx => tx.staffUsers.update({ id }, changes));
  }

  /** From a list or a count, with a task for the site's keepers. References run CN-1, CN-2... */
  expectShipment(
    site: SiteRow,
    expected: Serial[] | number,
    expectedModels?: Record<Serial, string>,
  ): Promise<ShipmentRow> {
    const contents = Array.isArray(expected)
      ? { expectedSerials: expected, expectedCount: expected.length, expectedModels }
      : { expectedCount: expected };
    const reference = `CN-${++this.shipments}`;

    return this.app.store.transaction(async tx => {
      const shipment = await tx.inboundShipments.create({
        reference,
        siteId: site.id,
        ...contents,
      });
      await askKeepersToReceive(tx, shipment, null);
      return shipment;
    });
  }

  draftHandoff(from: Counterpart, to: Counterpart, assignees: Person[]): Promise<HandoffRow> {
    return this.app.store.transaction(async tx => {
      const draft = await tx.handoffs.create({
        fromType: from.type,
        fromId: from.id,
        toType: to.type,
        toId: to.id,
      });
      for (const { id } of assignees)
        await tx.tasks.insert({ assigneeId: id, type: "handoff", refId: draft.id });
      return draft;
    });
  }

  draftParcel(from: SiteRow, to: SiteRow, assignee: Person, dueAt?: string): Promise<ParcelRow> {
    return this.app.store.transaction(async tx => {
      const draft = await tx.parcels.create({ originSiteId: from.id, destinationSiteId: to.id });
      await tx.tasks.insert({
        assigneeId: assignee.id,
        type: "pack_parcel",
        refId: draft.id,
        dueAt,
      });
      return draft;
    });
  }
}
