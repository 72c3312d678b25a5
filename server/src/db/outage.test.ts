import { expect, it } from "vitest";
import { A, confirmation } from "../../testing/inputs";
import { onPostgres } from "../../testing/stores";
import { administer } from "../../testing/throwaway-database";
import { withConnection } from "./connection";

onPostgres(() => {
  it("answers 503 while the database is away, and recovers by itself", async ({
    databaseUrl,
    manager,
    signedOut,
  }) => {
    const name = new URL(databaseUrl).pathname.slice(1);
    const statuses = async () =>
      [
        await signedOut.get("/health"),
        await manager.get("/tasks"),
        await manager.publish(["keeper"]),
      ].map(reply => reply.status);

    await administer(`alter database ${name} allow_connections false`);
    await administer(`
      select pg_terminate_backend(pid, 5000) from pg_stat_activity
      where datname = '${name}' and usename = current_user`);
    const whileAway = await statuses();
    await administer(`alter database ${name} allow_connections true`);

    expect(whileAway).toEqual([503, 503, 503]);
    expect(await statuses()).toEqual([200, 200, 200]);
  });

  it("stores a write once when its connection is cut halfway and it is sent again", async ({
    databaseUrl,
    stock,
    keeper,
    carrier,
    sql,
  }) => {
    await stock([A]);
    const same = confirmation();
    const cutWhoeverWaits = () =>
      sql(`
        select pg_terminate_backend(pid) from pg_stat_activity
        where datname = current_database() and wait_event_type = 'Lock'`);

    const cutOff = await withConnection(databaseUrl, async blocker => {
      await blocker.query("begin; select from headsets for update");
      const waiting = keeper.give(carrier, [A], same);
      await expect.poll(cutWhoeverWaits, { timeout: 20_000 }).toHaveLength(1);
      return waiting;
    });

    expect(cutOff.status).toBe(503);
    expect((await keeper.give(carrier, [A], same)).status).toBe(200);
    expect((await keeper.headset(A)).events).toHaveLength(2);
  });
});
