import type { PgTable } from "drizzle-orm/pg-core";

/**
 * Every entry must hold: the column has the value, one of the values, or at least the value.
 * Reads skip an undefined entry. `update`, `delete` and `lock` refuse it, and refuse having none.
 */
export type Where<Row> = {
  [Column in keyof Row]?: Row[Column] | Row[Column][] | { atLeast: Row[Column] };
};

export type Order<Row> = {
  by: (keyof Row & string)[];
  descending?: boolean;
  /** Starts past the row that has these values in the `by` columns. */
  after?: string[];
  limit?: number;
};

/** The plain reads that every table has. Each is one statement, as is each write. */
export type ReadOnlyTable<Row> = {
  find: (where: Where<Row>, order?: Order<Row>) => Promise<Row[]>;
  first: (where: Where<Row>, order?: Order<Row>) => Promise<Row | undefined>;
  /** Like `find`, for when the other columns are large. */
  pick: <Column extends keyof Row & string>(
    columns: readonly Column[],
    where: Where<Row>,
    order?: Order<Row>,
  ) => Promise<Pick<Row, Column>[]>;
  countBy: <Column extends keyof Row & string>(
    column: Column,
    where: Where<Row>,
  ) => Promise<Map<Row[Column], number>>;
};

export type Table<Row, NewRow> = ReadOnlyTable<Row> & {
  /** Like `find`, and nobody else can change the rows until the transaction ends. */
  lock(where: Where<Row>, order?: Order<Row>): Promise<Row[]>;
  insert(row: NewRow): Promise<void>;
  /** Like `insert`, and gives the row back with its defaults filled in. */
  create(row: NewRow): Promise<Row>;
  /** Any number of rows. `shared` holds the columns that are the same in all of them. */
  insertMany<Column extends keyof Row>(
    rows: Pick<Row, Column>[],
    shared: Omit<NewRow, NoInfer<Column>>,
  ): Promise<void>;
  update(where: Where<Row>, changes: Partial<NewRow>): Promise<void>;
  delete(where: Where<Row>): Promise<void>;
};

export type TableOf<Definition extends PgTable> = Table<
  Definition["$inferSelect"],
  Definition["$inferInsert"]
>;

export function isLowerBound(condition: unknown): condition is { atLeast: unknown } {
  return typeof condition === "object" && condition !== null && "atLeast" in condition;
}
