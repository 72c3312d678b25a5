import type { FastifyInstance } from "fastify";
import { startSession } from "../../../server/src/auth/sessions";
import type { SiteRow } from "../../../server/src/db/schema";
import type { Transaction } from "../../../server/src/db/store";
import type { ConsoleMailer } from "../console-mailer";
import { signedInAs, type DemoUser } from "./demo-user";
import * as cast from "./cast";

export type Company = {
  /** For what operations do at the console, which has no route. */
  db: Transaction;
  mailer: ConsoleMailer;
  sites: Record<cast.SiteName, SiteRow>;
  staff: Record<keyof typeof cast.accounts, DemoUser>;
};

async function createEach<Name extends string, Plan, Made>(
  plans: Record<Name, Plan>,
  create: (plan: Plan) => Promise<Made>,
): Promise<Record<Name, Made>> {
  const made: Record<string, Made> = {};
  for (const [name, plan] of Object.entries<Plan>(plans)) made[name] = await create(plan);

  return made;
}

export async function createCompany(
  app: FastifyInstance,
  db: Transaction,
  mailer: ConsoleMailer,
): Promise<Company> {
  for (const name of cast.cargoCompanies) await db.cargoCompanies.insert({ name });

  const sites = await createEach(cast.sites, site => db.sites.create(site));

  const staff = await createEach(cast.accounts, async (plan: cast.Account) => {
    const { email, displayName, role, site } = plan;
    const siteId = site ? sites[site].id : null;
    const account = await db.staffUsers.create({ email, displayName, role, siteId });

    return signedInAs(app, account, await startSession(db, account.id));
  });

  return { db, mailer, sites, staff };
}
