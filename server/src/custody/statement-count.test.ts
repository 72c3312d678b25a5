import pg from "pg";
import { expect, it, vi } from "vitest";
import { hoursAgo, letTimePass, manySerials } from "../../testing/inputs";
import { onPostgres } from "../../testing/stores";
import { DAY } from "../lib/time";

const few = manySerials(2, "FEW");
const many = manySerials(300, "MANY");

async function expectAsManyStatements(move) {
  const counts = [];

  for (const serials of [few, many]) {
    const query = vi.spyOn(pg.Client.prototype, "query");
    await move(serials);
    counts.push(query.mock.calls.length);
    query.mockRestore();
  }

  expect(counts[0]).toBeGreaterThan(0);
  expect(counts[1]).toBe(counts[0]);
}

onPostgres(() => {
  it("receives 300 headsets in as many statements as 2", async ({ stock }) => {
    await expectAsManyStatements(stock);
  });

  it("hands 300 over in as many statements as 2", async ({ stock, borrower, keeper }) => {
    await stock([...few, ...many]);

    await expectAsManyStatements(serials => keeper.give(borrower, serials));
  });

  it("replays 300 histories for a late record in as many statements as 2", async ({
    stock,
    borrower,
    keeper,
  }) => {
    await stock([...few, ...many]);
    letTimePass(DAY);
    await keeper.take(borrower, [...few, ...many]);

    await expectAsManyStatements(serials => keeper.give(borrower, serials, hoursAgo(1)));
  });
});
