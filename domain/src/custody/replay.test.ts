import * as fc from "fast-check";
import { describe, expect, it } from "vitest";
import { replayCustody } from "./replay";

const depot = { type: "site", id: "depot", kind: "warehouse" };
const arcade = { type: "site", id: "arcade", kind: "borrower" };
const cal = { type: "staff", id: "cal", kind: "staff" };
const cleo = { type: "staff", id: "cleo", kind: "staff" };

function event(kind, hour, from, to, extra = {}) {
  const confirmedAt = new Date(Date.UTC(2026, 2, 2) + hour * 3_600_000).toISOString();
  const usual = {
    performedBy: "kim",
    condition: null,
    shipmentId: null,
    loanId: null,
    countId: null,
    countedUntil: null,
    struckAt: null,
  };

  return { kind, confirmedAt, from, to, ...usual, ...extra };
}

function handoff(hour, from, to, performedBy = "cal") {
  return event("handoff", hour, from, to, { performedBy });
}

function receipt(hour) {
  return event("receipt", hour, null, depot, { shipmentId: "shipment" });
}

function replay(inOrderOfArrival) {
  return replayCustody(inOrderOfArrival.map((each, arrival) => ({ ...each, arrival })));
}

function holderAfter(...inOrderOfArrival) {
  return replay(inOrderOfArrival).at(-1)?.after.holder.id;
}

function inAnyOrder(events) {
  return fc.shuffledSubarray(events, { minLength: events.length });
}

it("doesn't let a 09:00 pickup that syncs late undo a 10:00 delivery", () => {
  expect(holderAfter(receipt(8), handoff(10, cal, arcade), handoff(9, depot, cal))).toBe(arcade.id);
});

it("starts from the receipt even when a slow clock dates a handoff before it", () => {
  expect(holderAfter(receipt(8), handoff(7, depot, cal))).toBe(cal.id);
});

it("takes events of the same moment in order of arrival", () => {
  expect(holderAfter(receipt(8), handoff(9, depot, cal), handoff(9, cal, cleo))).toBe(cleo.id);
});

it("finds the same holder in whatever order a chain of handoffs arrives", () => {
  const journeys = fc.array(fc.constantFrom(depot, arcade, cal, cleo), {
    minLength: 1,
    maxLength: 15,
  });
  const arrivals = journeys.chain(stops => {
    const chain = stops.map((to, leg) =>
      handoff(9 + leg, stops[leg - 1] ?? depot, to, `person ${leg % 3}`),
    );
    return fc.record({
      lastStop: fc.constant(stops.at(-1)),
      events: inAnyOrder([receipt(8), ...chain]),
    });
  });

  fc.assert(
    fc.property(arrivals, ({ lastStop, events }) => {
      expect(holderAfter(...events)).toBe(lastStop.id);
    }),
    { seed: 4471, numRuns: 500 },
  );
});

describe("a pickup that both parties recorded", () => {
  const delivered = [receipt(8), handoff(9, depot, cal), handoff(10, cal, arcade)];

  it("leaves the headset at the borrower, whichever record arrives first", () => {
    fc.assert(
      fc.property(inAnyOrder([...delivered, handoff(11, depot, cal, "kim")]), events => {
        expect(holderAfter(...events)).toBe(arcade.id);
      }),
      { seed: 4471 },
    );
  });

  it("keeps the second record in the history", () => {
    const steps = replay([...delivered, handoff(11, depot, cal, "kim")]);

    expect(steps.map(step => step.effect)).toEqual(["moved", "moved", "moved", "repeated"]);
  });

  it("is one handoff for 12 hours and no longer", () => {
    expect(holderAfter(...delivered, handoff(21, depot, cal, "kim"))).toBe(arcade.id);
    expect(holderAfter(...delivered, handoff(21.01, depot, cal, "kim"))).toBe(cal.id);
  });

  it("is a new handoff when the same person records it again", () => {
    expect(holderAfter(...delivered, handoff(11, depot, cal))).toBe(cal.id);
  });

  it("is a new handoff when the headset came back in between", () => {
    expect(
      holderAfter(...delivered, handoff(11, arcade, depot), handoff(12, depot, cal, "kim")),
    ).toBe(cal.id);
  });

  it("is a new handoff when its recorder has moved the headset since the other's record", () => {
    const events = [receipt(8), handoff(9, depot, cal, "kim"), handoff(10, cal, arcade)];

    expect(holderAfter(...events, handoff(11, depot, cal))).toBe(cal.id);
  });

  it("is a new handoff when both had already recorded the first", () => {
    const byBoth = [receipt(8), handoff(9, depot, cal, "kim"), handoff(9.1, depot, cal)];

    expect(holderAfter(...byBoth, handoff(10, cal, arcade), handoff(11, depot, cal, "kim"))).toBe(
      cal.id,
    );
  });
});

describe("a headset that enters the fleet twice", () => {
  it("ends where the later receipt has it, whichever arrives first", () => {
    const later = event("receipt", 10, null, arcade, { shipmentId: "other" });

    expect(holderAfter(later, receipt(8))).toBe(arcade.id);
  });

  it("isn't moved by an import that came after its receipt", () => {
    expect(holderAfter(event("import", 10, null, arcade), receipt(8))).toBe(depot.id);
  });

  it("isn't brought back by a colleague's receipt of the same shipment", () => {
    expect(holderAfter(receipt(8), handoff(9, depot, cal), receipt(10))).toBe(cal.id);
  });
});

describe("a struck handoff", () => {
  const struck = { ...handoff(9, depot, cal, "kim"), struckAt: receipt(10).confirmedAt };

  it("takes the other party's record with it", () => {
    expect(holderAfter(receipt(8), struck, handoff(9.5, depot, cal))).toBe(depot.id);
  });

  it("leaves a record alone that was made after the strike", () => {
    expect(holderAfter(receipt(8), struck, handoff(11, depot, cal))).toBe(cal.id);
  });

  it("leaves later moves standing", () => {
    expect(holderAfter(receipt(8), struck, handoff(9.5, cal, arcade))).toBe(arcade.id);
  });
});
