import { acceptanceTerms } from "@baton/domain";
import { A, B, C } from "../../../testing/inputs";
import { handoff } from "../../../testing/work";
import { acceptanceByCode, codeSentTo, earlierAcceptor, standingName } from "./acceptance";

const good = serial => ({ serial, condition: "good" });
const damaged = serial => ({ serial, condition: "damaged" });
const terms = acceptanceTerms([good(A), good(B)]);

it("keeps an acceptance when a headset is removed", () => {
  expect(acceptanceByCode({ acceptance: terms }, [good(A)])).toBe(terms);
});

it("drops an acceptance when a headset turns out damaged", () => {
  expect(acceptanceByCode({ acceptance: terms }, [good(A), damaged(B)])).toBeNull();
});

it.each([
  ["a headset is removed", [good(A)]],
  ["a condition changes", [good(A), damaged(B)]],
])("stops waiting for a code once %s", (_change, items) => {
  expect(codeSentTo({ sentCode: { ...terms, email: "cas@example.com" } }, items)).toBeNull();
});

it.each([
  ["a headset is added", [good(A), good(B), good(C)]],
  ["a condition changes", [good(A), damaged(B)]],
])("asks for a typed name again once %s", (_change, items) => {
  expect(standingName({ typedName: { ...terms, name: "Dana Reyes" } }, items)).toBeUndefined();
});

describe("in a correction", () => {
  const corrected = handoff([A], { payload: { items: [good(A)], acceptedBy: "Dana Reyes" } });

  it("keeps the name when a headset is added", () => {
    expect(earlierAcceptor(corrected, [good(A), good(B)])).toBe("Dana Reyes");
  });

  it("asks for the name again when a condition changes", () => {
    expect(earlierAcceptor(corrected, [damaged(A)])).toBe("");
  });
});
