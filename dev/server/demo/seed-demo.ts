import { buildApp } from "../../../server/src/build-app";
import type { Transaction, Store } from "../../../server/src/db/store";
import { createConsoleMailer } from "../console-mailer";
import { addLooseEnds } from "./attention";
import { createCompany } from "./company";
import { addMissingAndLost, addStruckAndSignedHandoffs } from "./corrections";
import { addCount } from "./counts";
import { addDamage } from "./damage";
import { addFlaggedHandoffs, addHandoffTasks } from "./handoffs";
import { addLoans } from "./loans";
import { addNotices } from "./notices";
import { addParcels } from "./parcels";
import { addExpectedShipments, addStock, addTroubledShipment } from "./shipments";

const steps = [
  addStock,
  addCount,
  addLoans,
  addFlaggedHandoffs,
  addStruckAndSignedHandoffs,
  addMissingAndLost,
  addParcels,
  addDamage,
  addExpectedShipments,
  addTroubledShipment,
  addHandoffTasks,
  addLooseEnds,
  addNotices,
];

/** Every call joins the one transaction, so a start that is cut short leaves no half of a demo. */
function storeWithin(tx: Transaction): Store {
  return {
    read: tx,
    transaction: work => work(tx),
    snapshot: work => work(tx),
    close: () => Promise.resolve(),
  };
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
export function seedDemo(store: Store): Promise<void> {
  return store.transaction(async tx => {
    await tx.advisoryLock("demo data");

    if (!(await tx.staffUsers.first({}))) await createDemoData(tx);
  });
}
