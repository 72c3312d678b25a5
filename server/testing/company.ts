import type { Serial } from "@baton/domain";
import type { FastifyInstance, RouteOptions } from "fastify";
import { buildApp } from "../src/build-app";
import type { ShipmentRow, SiteRow } from "../src/db/schema";
import type { Store } from "../src/db/store";
import { Caller } from "./caller";
import { Mailbox } from "./mailbox";
import { Operations } from "./operations";
import type { Person } from "./person";

/** A small company with everyone signed in. `keeper` works at `warehouse`. */
export type Company = {
  app: FastifyInstance;
  store: Store;
  routes: RouteOptions[];
  log: string[];
  mailbox: Mailbox;
  operations: Operations;
  warehouse: SiteRow;
  farWarehouse: SiteRow;
  borrower: SiteRow;
  keeper: Person;
  farKeeper: Person;
  carrier: Person;
  manager: Person;
  signedOut: Caller;
  /** The warehouse expects a list or a count, and its keeper confirms what was scanned. */
  receive: (expected: Serial[] | number, scanned: Serial[]) => Promise<ShipmentRow>;
  /** Puts these headsets in the warehouse, by a shipment with no discrepancy. */
  stock: (serials: Serial[]) => Promise<void>;
};

export async function openCompany(store: Store): Promise<Company> {
  const mailbox = new Mailbox();
  const routes: RouteOptions[] = [];
  const log: string[] = [];

  const app = await buildApp({
    store,
    mailer: mailbox,
    logger: { stream: { write: line => log.push(line) } },
    beforeApi: root => void root.addHook("onRoute", route => void routes.push(route)),
  });

  const operations = new Operations(app);
  const warehouse = await operations.addSite("Harbour Depot", "warehouse", 51.9, 4.48);
  const farWarehouse = await operations.addSite("Hill Depot", "warehouse", 48.14, 11.58);
  const keeper = await operations.hire("Kim", "keeper", warehouse);

  const receive: Company["receive"] = async (expected, scanned) => {
    const shipment = await operations.expectShipment(warehouse, expected);
    const { status } = await keeper.confirm(shipment, scanned);
    if (status !== 200) throw new Error(`The receipt was answered with ${status}.`);

    return shipment;
  };

  return {
    app,
    store,
    routes,
    log,
    mailbox,
    operations,
    warehouse,
    farWarehouse,
    borrower: await operations.addSite("Orbit Arcade", "borrower", 52.37, 4.9),
    keeper,
    farKeeper: await operations.hire("Fay", "keeper", farWarehouse),
    carrier: await operations.hire("Cal", "carrier"),
    manager: await operations.hire("Mia", "manager"),
    signedOut: new Caller(app),
    receive,
    stock: async serials => void (await receive(serials, serials)),
  };
}
