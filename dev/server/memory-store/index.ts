import type { Records, Store } from "../../../server/src/db/store";
import { openTables } from "../../../server/src/db/tables";
import { memoryQueries } from "./queries";
import { type Contents, memoryTable } from "./table";

function recordsIn(contents: Contents): Records {
  const tables = openTables(definition => memoryTable(contents, definition));
  return { ...tables, ...memoryQueries(tables) };
}

/** Runs one transaction at a time, on a copy that it keeps when the transaction succeeds. */
export function createMemoryStore(): Store {
  const committed: Contents = new Map();
  let lastInLine: Promise<unknown> = Promise.resolve();

  return {
    read: recordsIn(committed),

    transaction(work) {
      const done = lastInLine.then(async () => {
        const copy = new Map(committed);
        const result = await work(recordsIn(copy));

        for (const [table, rows] of copy) committed.set(table, rows);
        return result;
      });

      lastInLine = done.catch(() => undefined);
      return done;
    },

    close: () => Promise.resolve(),
  };
}
