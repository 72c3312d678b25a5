import type { PgTable } from "drizzle-orm/pg-core";
import type { Order, Table } from "../../../server/src/db/table";
import { groupBy } from "../../../server/src/lib/lists";
import { arrange, matching, type Row, withDefaults } from "./rows";

/** Rows and their lists are replaced, never changed, so a copy of this map is a copy of it all. */
export type Contents = Map<PgTable, Row[]>;

export function memoryTable(contents: Contents, table: PgTable): Table<Row, Row> {
  const all = (): Row[] => contents.get(table) ?? [];

  function keep(rows: Row[]): Promise<void> {
    contents.set(table, rows);
    return Promise.resolve();
  }

  function find(where: Row, order: Order<Row> = { by: [] }): Promise<Row[]> {
    return Promise.resolve(arrange(all().filter(matching(where)), order));
  }

  function insertMany(rows: Row[], shared: Row = {}): Promise<void> {
    return keep([...all(), ...rows.map(row => withDefaults(table, { ...row, ...shared }))]);
  }

  return {
    find,
    lock: find,
    pick: <Column extends string>(_columns: readonly Column[], where: Row, order?: Order<Row>) =>
      find(where, order) as Promise<Pick<Row, Column>[]>,
    first: async (where, order) => (await find(where, order))[0],

    async countBy(column, where) {
      const groups = groupBy(await find(where), row => row[column]);
      return new Map([...groups].map(([value, rows]) => [value, rows.length]));
    },

    insertMany,
    insert: row => insertMany([row]),

    async create(row) {
      const created = withDefaults(table, row);
      await insertMany([created]);
      return created;
    },

    update(where, changes) {
      const matches = matching(where);
      return keep(all().map(row => (matches(row) ? { ...row, ...changes } : row)));
    },

    delete(where) {
      const matches = matching(where);
      return keep(all().filter(row => !matches(row)));
    },
  };
}
