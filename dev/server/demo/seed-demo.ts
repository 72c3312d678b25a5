import { buildApp } from "../../../server/src/build-app";
import type { Transaction, Store } from "../../../server/src/db/store";
import { createConsoleMailer } from "../console-mailer";
import { accounts } from "./cast";
import { createCompany } from "./company";
import { addDamage } from "./damage";
import { addFlaggedHandoffs, addHandoffTasks, addLoans } from "./handoffs";
import { addNotices } from "./notices";
import { addParcels } from "./parcels";
import { addExpectedShipments, addStock, addTroubledShipment } from "./shipments";

export type Seeding = "seeded" | "seeded_before" | "in_real_use";

const steps = [
  addStock,
  addLoans,
  addFlaggedHandoffs,
  addParcels,
  addDamage,
  addExpectedShipments,
  addTroubledShipment,
  addHandoffTasks,
  addNotices,
];

/** Every call joins the one transaction, so a start that is cut short leaves no half of a demo. */
function storeWithin(tx: Transaction): Store {
  return { read: tx, transaction: work => work(tx), close: () => Promise.resolve() };
}

async function createDemoData(tx: Transaction): Promise<void> {
  const mailer = createConsoleMailer(() => undefined);
  const app = await buildApp({ store: storeWithin(tx), mailer });

  try {
    const company = await createCompany(app, tx, mailer);
    for (const add of steps) await add(company);
  } finally {
    await app.close();
  }
}

/** Confirmed records can't be deleted, so demo data goes only where there is no account at all. */
export function seedDemo(store: Store): Promise<Seeding> {
  const demoEmails = Object.values(accounts).map(account => account.email);

  return store.transaction(async tx => {
    await tx.advisoryLock("demo data");

    const staff = await tx.staffUsers.pick(["email"], {});
    if (staff.some(({ email }) => !demoEmails.includes(email))) return "in_real_use";
    if (staff.length > 0) return "seeded_before";

    await createDemoData(tx);
    return "seeded";
  });
}
