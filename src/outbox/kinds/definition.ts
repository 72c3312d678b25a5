import type {
  Confirmation,
  CountRequest,
  HandoffRequest,
  Item,
  NoticeRead,
  NotMadeRequest,
  Parcel,
  ReportRequest,
  ShipmentStatus,
} from "@baton/domain";
import type { IconLabel } from "../../theme/labels";
import type { CountOutcome, Work, WorkKind } from "../work";

/** What screens take as done until the server's data includes the work. See also `Work.movesTo`. */
export type Effect = {
  /** The headsets that were scanned, each with the condition that it was found in. */
  scanned?: Item[];
  handoff?: HandoffRequest;
  /** A stop that couldn't be made. */
  attempt?: NotMadeRequest;
  shipmentStatus?: ShipmentStatus;
  packedParcel?: Pick<Parcel, "destinationSiteId" | "serials" | "items">;
  parcelChanges?: Partial<Parcel>;
  deletedParcelId?: string;
  filedReport?: Omit<ReportRequest, "photoUrls">;
  withdrawnReportId?: string;
  countPart?: CountRequest & { outcome: CountOutcome | null };
  noticeRead?: NoticeRead & { noticeId: string };
};

/** A detail that doesn't apply is false or undefined. */
export type Summary = { title: string; details: (string | false | undefined)[] };

/** All that depends on the kind of work. Nothing is optional, so a new kind has to answer it all. */
export type KindDefinition<Kind extends WorkKind> = {
  words: IconLabel;
  isTitledBySerial: boolean;
  /** What its closing screen says was recorded. Null for a kind that has no such screen. */
  summary: ((work: Work<Kind>) => Summary) | null;
  path: (work: Work<Kind>) => string;
  /** These are uploaded first, and the request names them in `photoUrls`. */
  photoIds: (work: Work<Kind>) => string[];
  /** When and where it was done, if its request says so. */
  confirmation: (work: Work<Kind>) => Confirmation | null;
  /** The rows that it was confirmed with, and that its draft is reopened with. */
  rows: (work: Work<Kind>) => Item[];
  /** The same work with only these of its rows. Null for a kind that has no rows. */
  withOnlyRows: ((work: Work<Kind>, rows: Item[]) => Work<Kind>) | null;
  closesTask: (work: Work<Kind>) => boolean;
  /** While it is stuck, later work on its record waits. This makes work on its serials wait too. */
  holdsBackSerials: boolean;
  /** Later work on its record depends on it, and is discarded with it. */
  discardsLaterSteps: boolean;
  effect: (work: Work<Kind>) => Effect;
};

export function pickConfirmation({ payload }: { payload: Confirmation }): Confirmation {
  const { clientId, confirmedAt, lat, lng, accuracyM } = payload;
  return { clientId, confirmedAt, lat, lng, accuracyM };
}
