import type { Serial } from "@baton/domain";
import { eq, sql } from "drizzle-orm";
import type { Database } from "../db/postgres-table";
import {
  custodyEvents,
  type EventRow,
  type HeadsetRow,
  headsets,
  type MoveRow,
  moves,
} from "../db/schema";

export type Dossier = {
  headset: HeadsetRow;
  history: { event: EventRow; move: MoveRow }[];
  /** Whether it has damage reports or corrections. Most have neither, which saves asking. */
  hasPaperwork: boolean;
};

/** One prepared statement: building, planning and sending one costs more than running it. */
export function prepareDossier(db: Database): (serial: Serial) => Promise<Dossier | undefined> {
  const wanted = sql.placeholder("serial");
  const hasPaperwork = sql<boolean>`
    exists (select from damage_reports where serial = ${wanted}) or exists (
      select from shipment_differences where serial = ${wanted} and outcome = 'scanned_in_error')`;

  const statement = db
    .select({ headset: headsets, hasPaperwork, event: custodyEvents, move: moves })
    .from(headsets)
    .leftJoin(custodyEvents, eq(custodyEvents.serial, headsets.serial))
    .leftJoin(moves, eq(moves.number, custodyEvents.moveNumber))
    .where(eq(headsets.serial, wanted))
    .prepare("dossier");

  return async serial => {
    const rows = await statement.execute({ serial });
    const [first] = rows;
    const history = rows.flatMap(({ event, move }) => (event && move ? [{ event, move }] : []));

    return first && { headset: first.headset, hasPaperwork: first.hasPaperwork, history };
  };
}
