import * as fc from "fast-check";
import { describe, expect, it } from "vitest";
import type { Holder } from "../schemas/custody";
import { replayCustody, type ReplayEvent } from "./custody-replay";

const depot: Holder = { type: "site", id: "depot" };
const arcade: Holder = { type: "site", id: "arcade" };
const cal: Holder = { type: "staff", id: "cal" };
const cleo: Holder = { type: "staff", id: "cleo" };

type Recorded = Omit<ReplayEvent, "arrival">;

function handoff(hour: number, from: Holder | null, to: Holder, performedBy = "cal"): Recorded {
  const confirmedAt = new Date(Date.UTC(2026, 2, 2) + hour * 3_600_000).toISOString();
  return { confirmedAt, from, to, performedBy, creates: false };
}

function receipt(hour: number): Recorded {
  return { ...handoff(hour, null, depot, "kim"), creates: true };
}

function replay(inOrderOfArrival: Recorded[]) {
  return replayCustody(inOrderOfArrival.map((event, arrival) => ({ ...event, arrival })));
}

function holderAfter(...inOrderOfArrival: Recorded[]) {
  return replay(inOrderOfArrival).decisive?.to;
}

function inAnyOrder(events: Recorded[]) {
  return fc.shuffledSubarray(events, { minLength: events.length });
}

it("doesn't let a 09:00 pickup that syncs late undo a 10:00 delivery", () => {
  expect(holderAfter(receipt(8), handoff(10, cal, arcade), handoff(9, depot, cal))).toBe(arcade);
});

it("starts from the receipt even when a slow clock dates a handoff before it", () => {
  expect(holderAfter(receipt(8), handoff(7, depot, cal))).toBe(cal);
});

it("takes events of the same moment in order of arrival", () => {
  expect(holderAfter(receipt(8), handoff(9, depot, cal), handoff(9, cal, cleo))).toBe(cleo);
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
      expect(holderAfter(...events)).toBe(lastStop);
    }),
    { seed: 4471, numRuns: 500 },
  );
});

describe("a pickup that both parties recorded", () => {
  const delivered = [receipt(8), handoff(9, depot, cal), handoff(10, cal, arcade)];

  it("leaves the headset at the borrower, whichever record arrives first", () => {
    fc.assert(
      fc.property(inAnyOrder([...delivered, handoff(11, depot, cal, "kim")]), events => {
        expect(holderAfter(...events)).toBe(arcade);
      }),
      { seed: 4471 },
    );
  });

  it("keeps the second record in the history", () => {
    const { steps } = replay([...delivered, handoff(11, depot, cal, "kim")]);

    expect(steps.map(step => step.passedOver)).toEqual([false, false, false, true]);
  });

  it("is one handoff for 12 hours and no longer", () => {
    expect(holderAfter(...delivered, handoff(21, depot, cal, "kim"))).toBe(arcade);
    expect(holderAfter(...delivered, handoff(21.01, depot, cal, "kim"))).toBe(cal);
  });

  it("is a new handoff when the same person records it again", () => {
    expect(holderAfter(...delivered, handoff(11, depot, cal))).toBe(cal);
  });

  it("is a new handoff when the headset came back in between", () => {
    expect(
      holderAfter(...delivered, handoff(11, arcade, depot), handoff(12, depot, cal, "kim")),
    ).toBe(cal);
  });
});
