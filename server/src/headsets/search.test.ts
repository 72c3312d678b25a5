import { headsetsReplySchema } from "@baton/domain";
import { expect, it } from "vitest";
import type { Caller } from "../../testing/caller";
import { A, B, manySerials } from "../../testing/inputs";
import { onBothStores } from "../../testing/stores";

async function search(caller: Caller, text: string) {
  const { headsets } = await caller.read(
    `/headsets?serial=${encodeURIComponent(text)}`,
    headsetsReplySchema,
  );
  return headsets;
}

onBothStores(() => {
  it("finds a headset by any part of its serial, in any case", async ({ stock, carrier }) => {
    await stock([A, B]);

    expect(await search(carrier, " 000b")).toMatchObject([
      { serial: B, holderName: "Harbour Depot" },
    ]);
  });

  it("puts the exact match first, however many others sort before it", async ({
    stock,
    carrier,
  }) => {
    await stock([...manySerials(60, "A-ZETA-1-"), "ZETA-1"]);

    const found = await search(carrier, "ZETA-1");

    expect(found).toHaveLength(50);
    expect(found[0]?.serial).toBe("ZETA-1");
  });

  it("takes wildcards and quotes as plain text", async ({ stock, carrier }) => {
    await stock([A]);

    const found = await Promise.all(
      ["%", "VR_K", "\\", "' or true --"].map(text => search(carrier, text)),
    );

    expect(found.flat()).toEqual([]);
  });
});
