import type { Database } from "../postgres-table";
import { type EventGroupQueries, eventGroupQueries } from "./event-groups";
import { type FingerprintQueries, fingerprintQueries } from "./fingerprints";
import { type FleetQueries, fleetQueries } from "./fleet";
import { type HistoryQueries, historyQueries } from "./headset-history";
import { type HeadsetWrites, headsetWrites } from "./headset-writes";
import { type LoanQueries, loanQueries } from "./loans";
import { type Locks, locks } from "./locks";
import { type NameQueries, nameQueries } from "./names";
import { type NoticeQueries, noticeQueries } from "./notices";
import { type ReceiptScanQueries, receiptScanQueries } from "./receipt-scans";
import { type SearchQueries, searchQueries } from "./search";
import { type TaskQueries, taskQueries } from "./tasks";
import { type UserQueries, userQueries } from "./users";

/** The reads that need a join or a total, which a table's plain reads can't do. */
export type ReadQueries = EventGroupQueries &
  FingerprintQueries &
  FleetQueries &
  HistoryQueries &
  LoanQueries &
  NameQueries &
  NoticeQueries &
  ReceiptScanQueries &
  SearchQueries &
  TaskQueries &
  UserQueries;

/** Only a transaction has these. */
export type WriteQueries = HeadsetWrites & Locks;

export function readQueries(db: Database): ReadQueries {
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

export function writeQueries(db: Database): WriteQueries {
  return {
    ...headsetWrites(db),
    ...locks(db),
  };
}
