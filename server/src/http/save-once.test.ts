import { randomUUID } from "node:crypto";
import { expect, it } from "vitest";
import { A, B, confirmation, party, times } from "../../testing/inputs";
import { onBothStores, onPostgres } from "../../testing/stores";
import { withConnection } from "../db/connection";

onBothStores(() => {
  it("stores a confirmation sent ten times at once only once", async ({
    operations,
    warehouse,
    keeper,
  }) => {
    const shipment = await operations.expectShipment(warehouse, [A]);
    const same = confirmation();

    const replies = await times(10, () => keeper.confirm(shipment, [A], same));

    expect(replies).toEqual(
      replies.map(() => ({ status: 200, body: { id: shipment.id, status: "received" } })),
    );
    expect((await keeper.shipment(shipment)).receipts).toMatchObject([{ id: same.clientId }]);
  });

  it("answers a repeat from its record, before applying any rule", async ({
    operations,
    stock,
    keeper,
    carrier,
    manager,
  }) => {
    await stock([A]);
    const same = confirmation();
    const first = await keeper.give(carrier, [A], same);
    await manager.decide(await keeper.report(A), "write_off");
    await operations.changeAccount(keeper, { role: "manager" });

    expect(await keeper.give(carrier, [A], same)).toEqual({ status: 200, body: first.body });
  });

  it("doesn't remember a refusal", async ({ stock, keeper, carrier }) => {
    const same = confirmation();
    expect((await keeper.give(carrier, [A], same)).status).toBe(422);

    await stock([A]);

    expect((await keeper.give(carrier, [A], same)).status).toBe(200);
  });

  it("refuses a clientId that another user or another call has used", async ({
    stock,
    borrower,
    keeper,
    carrier,
  }) => {
    await stock([A, B]);
    const clientId = randomUUID();
    await keeper.give(carrier, [A], { clientId });

    const reused = { status: 422, body: { code: "client_id_reused" } };
    expect(await carrier.give(borrower, [A], { clientId })).toMatchObject(reused);
    expect(await keeper.pack(borrower, [B], { clientId })).toMatchObject(reused);
  });

  it("refuses a clientId that is the id of a draft made at the console", async ({
    operations,
    stock,
    borrower,
    keeper,
    carrier,
  }) => {
    await stock([A]);
    const draft = await operations.draftHandoff(party(carrier), party(borrower), []);

    expect((await keeper.give(carrier, [A], { clientId: draft.id })).status).toBe(422);
  });
});

onPostgres(() => {
  it("refuses a clientId that is the id of one of the server's own records", async ({
    stock,
    keeper,
    manager,
  }) => {
    await stock([A]);
    await keeper.count([]);
    const [mark] = (await manager.headset(A)).events;

    const { body } = await manager.correct("lost", [A], { clientId: mark.id });

    expect(body.code).toBe("client_id_reused");
  });

  it("runs a write again that PostgreSQL undid to end a deadlock", async company => {
    const { keeper, borrower, sql } = company;
    await company.stock([A]);
    await keeper.pack(borrower, [A]);
    const findWaiting = () =>
      sql(
        "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
      );

    const reply = await withConnection(company.databaseUrl, async rival => {
      await rival.query("begin; select from parcels for update");
      const handoff = keeper.give(borrower, [A]);
      await expect.poll(findWaiting, { timeout: 10_000 }).toHaveLength(1);

      // Whoever has waited longer is undone, and that is the handoff.
      await rival.query("select from headsets for update; commit");
      return handoff;
    });

    expect(reply.status).toBe(200);
  });
});
