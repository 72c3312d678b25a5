import type { Loan } from "@baton/domain";
import { and, eq, inArray, or, sql } from "drizzle-orm";
import type { Database } from "../postgres-table";
import { handoffs, type TaskRow, tasks } from "../schema";

export type LoanCounts = Pick<Loan, "lentCount" | "outCount" | "missingCount" | "retiredCount">;

type CountsOfLoan = LoanCounts & { loanId: string };

export type LoanQueries = {
  /** Has no entry for a loan that nothing has joined. */
  countLent(loanIds: string[]): Promise<CountsOfLoan[]>;
  /** Anyone's open tasks for the handoffs that have one of these as a side, the earliest first. */
  findOpenStopsOf(partyIds: string[]): Promise<Pick<TaskRow, "refId" | "dueAt">[]>;
};

export function loanQueries(db: Database): LoanQueries {
  return {
    async countLent(loanIds) {
      if (loanIds.length === 0) return [];
      const ids = sql.param(loanIds);

      // Starts from the deliveries, since an index on headsets.loan_id would slow every move.
      const { rows } = await db.execute<CountsOfLoan>(sql`
        select lent.loan_id as "loanId", count(*)::int as "lentCount",
          count(still_out.status)::int as "outCount",
          count(still_out.missing_since)::int as "missingCount",
          (count(*) filter (where still_out.status = 'retired'))::int as "retiredCount"
        from (
          select loan_id, unnest(array(select serial from custody_events where move_number = number and not struck)) as serial
          from moves where loan_id = any(${ids}) and kind <> 'parcel_delivered'
          union
          select loan_id, unnest(arrived_serials) from parcels where loan_id = any(${ids})
        ) as lent
        left join lateral (
          select status, missing_since from headsets
          where serial = lent.serial and loan_id = lent.loan_id limit 1
        ) as still_out on true
        group by lent.loan_id`);

      return rows;
    },

    findOpenStopsOf: partyIds =>
      db
        .select({ refId: tasks.refId, dueAt: tasks.dueAt })
        .from(tasks)
        .innerJoin(handoffs, eq(handoffs.id, tasks.refId))
        .where(
          and(
            eq(tasks.status, "open"),
            eq(tasks.type, "handoff"),
            or(inArray(handoffs.fromId, partyIds), inArray(handoffs.toId, partyIds)),
          ),
        )
        .orderBy(tasks.dueAt, tasks.refId),
  };
}
