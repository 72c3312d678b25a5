import type { Reader, Store, Transaction } from "../../../server/src/db/store";
import { openTables, readOnly, type Tables } from "../../../server/src/db/tables";
import { logFleetChanges } from "./fleet-log";
import { readQueries, writeQueries } from "./queries";
import { type Contents, memoryTable } from "./table";

function tablesIn(contents: Contents): Tables {
  return openTables(definition => memoryTable(contents, definition));
}

function readerOver(contents: Contents): Reader {
  const tables = readOnly(tablesIn(contents));
  return { ...tables, ...readQueries(tables) };
}

function transactionOver(contents: Contents): Transaction {
  const tables = tablesIn(contents);
  return { ...tables, ...readQueries(tables), ...writeQueries(tables) };
}

/** Runs one transaction at a time, on a copy that it keeps when the transaction succeeds. */
export function createMemoryStore(): Store {
  const committed: Contents = new Map();
  let lastInLine: Promise<unknown> = Promise.resolve();

  return {
    read: readerOver(committed),

    transaction(work) {
      const done = lastInLine.then(async () => {
        const copy = new Map(committed);
        const result = await work(transactionOver(copy));
        await logFleetChanges(tablesIn(committed), tablesIn(copy));

        for (const [table, rows] of copy) committed.set(table, rows);
        return result;
      });

      lastInLine = done.catch(() => undefined);
      return done;
    },

    snapshot: work => work(readerOver(new Map(committed))),
    close: () => Promise.resolve(),
  };
}
