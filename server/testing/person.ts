import * as domain from "@baton/domain";
import type { FastifyInstance } from "fastify";
import { Caller, type Reply } from "./caller";
import { confirmation, itemsOf, party, type PersonOrSite, picture } from "./inputs";

type Scans = (domain.Serial | domain.Item)[];
type Identified = { id: string };

/** A signed-in member of staff. `extra` adds to a request's usual fields, or replaces them. */
export class Person extends Caller {
  readonly id: string;
  readonly email: string;

  constructor(app: FastifyInstance, token: string, account: { id: string; email: string }) {
    super(app, token);
    this.id = account.id;
    this.email = account.email;
  }

  confirm(shipment: Identified, scans: Scans, extra = {}): Promise<Reply> {
    return this.post(`/shipments/${shipment.id}/confirm`, {
      ...confirmation(),
      items: itemsOf(scans),
      ...extra,
    });
  }

  /** Settles the open difference that has this serial, or else is of this kind. */
  async settle(
    shipment: Identified,
    which: string,
    outcome: domain.Settlement,
    extra = {},
  ): Promise<Reply> {
    const { differences } = await this.shipment(shipment);
    const settlements = differences
      .filter(each => each.outcome === null && (each.serial ?? each.kind) === which)
      .map(({ id }) => ({ differenceId: id, outcome }));

    return this.write(`/shipments/${shipment.id}/settle`, { settlements, ...extra });
  }

  give(to: PersonOrSite, scans: Scans, extra = {}): Promise<Reply> {
    const handoff = { direction: "give", counterpart: party(to), acceptedBy: "Alex Dunn" };
    return this.post("/handoffs", {
      ...confirmation(),
      ...handoff,
      items: itemsOf(scans),
      ...extra,
    });
  }

  take(from: PersonOrSite, scans: Scans, extra = {}): Promise<Reply> {
    return this.give(from, scans, { direction: "receive", ...extra });
  }

  async report(serial: domain.Serial, extra = {}): Promise<Reply["body"]> {
    const { body: photo } = await this.upload(await picture().toBuffer());
    const report = { serial, note: "Cracked lens", photoUrls: [photo.url], ...extra };

    return (await this.write("/damage-reports", report)).body;
  }

  decide(report: Identified, decision: domain.DecisionKind, extra = {}): Promise<Reply> {
    const seenStatus = decision === "return_to_service" ? "under_repair" : "open";
    return this.write(`/damage-reports/${report.id}/decision`, { decision, seenStatus, ...extra });
  }

  pack(destination: Identified, serials: domain.Serial[], extra = {}): Promise<Reply> {
    return this.write("/parcels", { destinationSiteId: destination.id, serials, ...extra });
  }

  markSent(parcel: Identified, extra = {}): Promise<Reply> {
    const consignment = { cargoCompany: "Swift Cargo", trackingNumber: "SC-4471" };
    return this.post(`/parcels/${parcel.id}/sent`, { ...confirmation(), ...consignment, ...extra });
  }

  async packAndSend(destination: Identified, serials: domain.Serial[]): Promise<Identified> {
    const { body: parcel } = await this.pack(destination, serials);
    return (await this.markSent(parcel)).body;
  }

  markDelivered(parcel: Identified, extra = {}): Promise<Reply> {
    const { confirmedAt } = confirmation();
    return this.write(`/parcels/${parcel.id}/delivered`, {
      confirmedAt,
      acceptedBy: "Bo Lind",
      ...extra,
    });
  }

  correct(
    kind: domain.CorrectionRequest["kind"],
    serials: domain.Serial[],
    extra = {},
  ): Promise<Reply> {
    return this.write("/corrections", { kind, serials, reason: "Checked by phone", ...extra });
  }

  strike(move: Identified): Promise<Reply> {
    return this.write(`/moves/${move.id}/strike`, { reason: "It never happened" });
  }

  count(scans: Scans, extra = {}): Promise<Reply> {
    const stamp = confirmation();
    return this.post("/counts", {
      ...stamp,
      startedAt: stamp.confirmedAt,
      items: itemsOf(scans),
      ...extra,
    });
  }

  publish(audienceRoles: domain.Role[], extra = {}): Promise<Reply> {
    return this.write("/notices", {
      title: "Gate code",
      body: "It changes on Monday.",
      audienceRoles,
      ...extra,
    });
  }

  async tasks(): Promise<domain.Task[]> {
    return (await this.read("/tasks", domain.tasksReplySchema)).tasks;
  }

  shipment({ id }: Identified): Promise<domain.ShipmentDetail> {
    return this.read(`/shipments/${id}`, domain.shipmentDetailSchema);
  }

  headset(serial: domain.Serial): Promise<domain.HeadsetDetail> {
    return this.read(`/headsets/${serial}`, domain.headsetDetailSchema);
  }

  counts(): Promise<domain.Counts> {
    return this.read("/counts", domain.countsSchema);
  }

  stockCount({ id }: Identified): Promise<domain.CountDetail> {
    return this.read(`/counts/${id}`, domain.countDetailSchema);
  }

  fleet(since?: string): Promise<domain.Fleet> {
    return this.read(since === undefined ? "/fleet" : `/fleet?since=${since}`, domain.fleetSchema);
  }

  review({ id }: Identified): Promise<domain.ReportDetail> {
    return this.read(`/damage-reports/${id}`, domain.reportDetailSchema);
  }

  async flagged(): Promise<domain.FlaggedRecord[]> {
    return (await this.read("/flags", domain.flagsPageSchema)).records;
  }

  async parcels(): Promise<domain.Parcel[]> {
    return (await this.read("/parcels", domain.parcelsSchema)).parcels;
  }

  async notices(): Promise<domain.Notice[]> {
    return (await this.read("/notices", domain.noticesReplySchema)).notices;
  }
}
