import type { Table } from "./table";

/** A read skips an undefined condition. A write that did so would reach rows that nobody named. */
function requireCondition(where: object): void {
  const conditions = Object.entries(where);
  if (conditions.length === 0) throw new Error("An update, a delete or a lock needs a condition.");

  for (const [column, value] of conditions) {
    if (value === undefined) throw new Error(`The condition on ${column} is undefined.`);
  }
}

export function requireConditions<Row, NewRow>(table: Table<Row, NewRow>): Table<Row, NewRow> {
  return {
    ...table,

    async lock(where, order) {
      requireCondition(where);
      return table.lock(where, order);
    },

    async update(where, changes) {
      requireCondition(where);
      return table.update(where, changes);
    },

    async delete(where) {
      requireCondition(where);
      return table.delete(where);
    },
  };
}
