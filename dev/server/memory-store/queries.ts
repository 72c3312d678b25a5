import type { Queries } from "../../../server/src/db/store";
import type { Tables } from "../../../server/src/db/tables";
import type { NameRow } from "../../../server/src/directory/queries";
import { groupBy, keyBy, serialsOf } from "../../../server/src/lib/lists";
import type { User } from "@baton/domain";

export function memoryQueries(db: Tables): Queries {
  async function activeUsers(): Promise<User[]> {
    const sites = await db.sites.find({});
    const staff = await db.staffUsers.find({ active: true });

    return staff.map(person => ({
      ...person,
      siteName: sites.find(site => site.id === person.siteId)?.name ?? null,
    }));
  }

  async function findNames(id: string[]): Promise<NameRow[]> {
    const siteNames = new Map((await db.sites.find({})).map(site => [site.id, site.name]));
    const names: NameRow[] = [];

    for (const site of await db.sites.find({ id })) names.push({ ...site, type: "site" });
    for (const person of await db.staffUsers.find({ id })) {
      names.push({ type: "staff", kind: "staff", id: person.id, name: person.displayName });
    }
    for (const parcel of await db.parcels.find({ id })) {
      const name = siteNames.get(parcel.destinationSiteId) ?? "";
      names.push({ type: "parcel", kind: "parcel", id: parcel.id, name });
    }
    for (const shipment of await db.inboundShipments.find({ id })) {
      names.push({ type: "shipment", kind: null, id: shipment.id, name: shipment.reference });
    }

    return names;
  }

  return {
    findNames,
    advisoryLock: () => Promise.resolve(),

    async findActiveUser(email) {
      return (await activeUsers()).find(user => user.email.toLowerCase() === email.toLowerCase());
    },

    async findSession(tokenHash) {
      const session = await db.sessions.first({ tokenHash });
      const user = (await activeUsers()).find(({ id }) => id === session?.userId);
      return session && user && { user, lastUsedAt: session.lastUsedAt };
    },

    async createHeadsets(wanted, whereabouts) {
      const known = new Set(serialsOf(await db.headsets.find({})));
      const unknown = wanted.filter(({ serial }) => !known.has(serial));

      await db.headsets.insertMany(unknown, whereabouts);
      return serialsOf(unknown);
    },

    async changeHeadsets(changes) {
      const changeOf = keyBy(changes, change => change.serial);
      const before = await db.headsets.find({ serial: serialsOf(changes) });
      const after = before.map(headset => ({ ...headset, ...changeOf.get(headset.serial) }));

      await db.headsets.delete({ serial: serialsOf(changes) });
      await db.headsets.insertMany(after, {});
    },

    async findDossier(serial) {
      const headset = await db.headsets.first({ serial });
      const moves = await db.moves.find({});
      const history = (await db.custodyEvents.find({ serial })).flatMap(event =>
        moves.filter(move => move.number === event.moveNumber).map(move => ({ ...move, ...event })),
      );
      const paper =
        (await db.damageReports.first({ serial })) ??
        (await db.shipmentDifferences.first({ serial, outcome: "scanned_in_error" }));

      return headset && { headset, history, hasPaperwork: paper !== undefined };
    },

    async searchHeadsets(part, limit) {
      const headsets = await db.headsets.find({});
      return headsets.filter(headset => headset.serial.includes(part)).slice(0, limit);
    },

    async groupFleet() {
      const headsets = await db.headsets.find({});
      const groups = groupBy(headsets, headset => `${headset.holderId} ${headset.status}`);

      return [...groups.values()].map(group => ({ ...group[0], serials: serialsOf(group) }));
    },

    async fleetVersion() {
      const headsets = await db.headsets.find({});
      const holders = await findNames(headsets.map(headset => headset.holderId));

      return JSON.stringify([headsets, holders, await db.damageReports.find({})]);
    },

    async findNoticesFor({ id, role }, limit) {
      const notices = await db.notices.find({}, { by: ["publishedAt"], descending: true });
      return notices
        .filter(notice => notice.authorId === id || notice.audienceRoles.includes(role))
        .slice(0, limit);
    },

    async findListings(serials, exceptShipmentId) {
      const wanted = new Set(serials);
      const shipments = await db.inboundShipments.find({}, { by: ["createdAt"] });
      const missed = await db.shipmentDifferences.find({ kind: "missing", serial: serials });
      const others = shipments
        .filter(({ id }) => id !== exceptShipmentId)
        .filter(
          ({ id, status }) => status !== "received" || missed.some(each => each.shipmentId === id),
        );

      return others.flatMap(({ expectedSerials, reference }) =>
        (expectedSerials ?? [])
          .filter(serial => wanted.has(serial))
          .map(serial => ({ serial, reference })),
      );
    },
  };
}
