import type { ReadQueries, WriteQueries } from "../../../../server/src/db/queries";
import type { ReadOnlyTables, Tables } from "../../../../server/src/db/tables";
import { eventGroupQueries } from "./event-groups";
import { fingerprintQueries } from "./fingerprints";
import { fleetQueries } from "./fleet";
import { historyQueries } from "./headset-history";
import { headsetWrites } from "./headset-writes";
import { loanQueries } from "./loans";
import { nameQueries } from "./names";
import { noticeQueries } from "./notices";
import { receiptScanQueries } from "./receipt-scans";
import { searchQueries } from "./search";
import { taskQueries } from "./tasks";
import { userQueries } from "./users";

export function readQueries(db: ReadOnlyTables): ReadQueries {
  return {
    ...eventGroupQueries(db),
    ...fingerprintQueries(db),
    ...fleetQueries(db),
    ...historyQueries(db),
    ...loanQueries(db),
    ...nameQueries(db),
    ...noticeQueries(db),
    ...receiptScanQueries(db),
    ...searchQueries(db),
    ...taskQueries(db),
    ...userQueries(db),
  };
}

export function writeQueries(db: Tables): WriteQueries {
  return {
    ...headsetWrites(db),
    // Transactions run one at a time here, so there is never another to wait for.
    advisoryLock: () => Promise.resolve(),
    lockStock: () => Promise.resolve(),
  };
}
