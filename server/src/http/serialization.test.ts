import { expect, it } from "vitest";
import { z } from "zod";
import { serializeWithZod } from "./serialization";

const serialize = serializeWithZod({
  schema: z.object({ people: z.array(z.object({ name: z.string() })) }),
  method: "GET",
  url: "/people",
});

it("sends nothing that the reply's schema doesn't name", () => {
  const reply = { people: [{ name: "Kim", tokenHash: "secret" }], note: "private" };

  expect(JSON.parse(serialize(reply))).toEqual({ people: [{ name: "Kim" }] });
});

it("won't send a reply that a phone would reject", () => {
  expect(() => serialize({ people: [{ name: null }] })).toThrow(z.ZodError);
});
