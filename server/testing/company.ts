import type { FastifyInstance, RouteOptions } from "fastify";
import { buildApp } from "../src/build-app";
import type { SiteRow } from "../src/db/schema";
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
    keeper: await operations.hire("Kim", "keeper", warehouse),
    farKeeper: await operations.hire("Fay", "keeper", farWarehouse),
    carrier: await operations.hire("Cal", "carrier"),
    manager: await operations.hire("Mia", "manager"),
    signedOut: new Caller(app),
  };
}
