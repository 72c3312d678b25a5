import { headsetsReplySchema } from "@baton/domain";
import { expect, it } from "vitest";
import type { Caller } from "../../testing/caller";
import { A, B, manySerials } from "../../testing/inputs";
import { onBothStores } from "../../testing/stores";
import { serialsOf } from "../lib/lists";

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

  it.for(["Q", "ZQ", "-", "--", "7--Z"])(
    "finds a headset by as little as %s",
    async (part, { stock, carrier }) => {
      await stock([A, "HX7--ZQ1"]);

      expect(await search(carrier, part)).toMatchObject([{ serial: "HX7--ZQ1" }]);
    },
  );

  it("finds every match in a large receipt and in the one after it", async ({ stock, carrier }) => {
    const [first, second] = [manySerials(520), manySerials(130, "VR7M")];
    await stock(first);
    await stock(second);

    const matches = [...first, ...second].filter(serial => serial.includes("19"));
    expect(serialsOf(await search(carrier, "19"))).toEqual(matches);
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
