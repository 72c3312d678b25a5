import { and, count, getTableColumns } from "drizzle-orm";
import type { NodePgQueryResultHKT } from "drizzle-orm/node-postgres";
import type { PgColumn, PgDatabase, PgTable } from "drizzle-orm/pg-core";
import { afterClause, bulkInsert, columnOf, orderClause, whereClause } from "./clauses";
import type { Order, TableOf, Where } from "./table";

export type Database = PgDatabase<NodePgQueryResultHKT>;

/** An empty list of values matches no row, so the query can be skipped. */
function matchesNothing(where: object): boolean {
  return Object.values(where).some(value => Array.isArray(value) && value.length === 0);
}

export function postgresTable<Definition extends PgTable>(
  db: Database,
  definition: Definition,
): TableOf<Definition> {
  type Row = Definition["$inferSelect"];
  type Selection = { columns?: Record<string, PgColumn>; order?: Order<Row>; lock?: boolean };

  const table: PgTable = definition;

  async function select(where: Where<Row>, selection: Selection): Promise<Row[]> {
    if (matchesNothing(where)) return [];

    const { columns = getTableColumns(table), order = { by: [] }, lock } = selection;
    const query = db
      .select(columns)
      .from(table)
      .where(and(whereClause(table, where), afterClause(table, order)))
      .orderBy(...orderClause(table, order))
      .$dynamic();
    const limited = order.limit === undefined ? query : query.limit(order.limit);

    // Unlike FOR UPDATE, this lets others insert rows that refer to the locked ones.
    return lock ? limited.for("no key update") : limited;
  }

  return {
    find: (where, order) => select(where, { order }),
    lock: (where, order) => select(where, { order, lock: true }),

    async first(where, order = { by: [] }) {
      const [row] = await select(where, { order: { ...order, limit: 1 } });
      return row;
    },

    pick(keys, where, order) {
      const columns = Object.fromEntries(keys.map(key => [key, columnOf(table, key)]));
      return select(where, { columns, order });
    },

    async countBy(key, where) {
      if (matchesNothing(where)) return new Map();

      const column = columnOf(table, key);
      const groups = await db
        .select({ value: column, rows: count() })
        .from(table)
        .where(whereClause(table, where))
        .groupBy(column);

      return new Map(groups.map(({ value, rows }) => [value as Row[typeof key], rows]));
    },

    async insert(row) {
      await db.insert(table).values(row);
    },

    async create(row) {
      const [created] = await db.insert(table).values(row).returning();
      return created as Row;
    },

    async insertMany(rows, shared) {
      if (rows.length > 0) await db.execute(bulkInsert(table, rows, shared));
    },

    async update(where, changes) {
      if (matchesNothing(where)) return;
      await db.update(table).set(changes).where(whereClause(table, where));
    },

    async delete(where) {
      if (matchesNothing(where)) return;
      await db.delete(table).where(whereClause(table, where));
    },
  };
}
