import type { Signature, SignaturePoint } from "@baton/domain";
import type { SiteRow } from "../../../server/src/db/schema";
import { onDay } from "./calendar";
import type { Company } from "./company";
import { at } from "./demo-user";
import { inGoodCondition, serialOf, serialRange, STOCK } from "./serials";

/** Loops that shrink from left to right, which pass for a handwritten word. */
function scribble(left: number): SignaturePoint[] {
  return Array.from({ length: 100 }, (_, step) => {
    const size = 130 / (1 + step / 25);
    return [
      Math.round(left + 3 * step + 0.4 * size * Math.sin(step / 3.5)),
      Math.round(210 + size * Math.cos(step / 3.5)),
    ];
  });
}

const signature: Signature = [scribble(140), scribble(540)];

/** A handoff to the wrong borrower is struck, and recorded again with a signature. */
export async function addStruckAndSignedHandoffs({ sites, staff }: Company): Promise<void> {
  const giveTo = (borrower: SiteRow, minute: number): object => ({
    ...at(sites.south, onDay(-6, 11, minute)),
    direction: "give",
    counterpart: { type: "site", id: borrower.id },
    acceptedBy: "Sam Whitlock",
    items: inGoodCondition(serialRange(STOCK, 315, 320)),
  });

  const wrong = await staff.southKeeper.write("/handoffs", giveTo(sites.academy, 5));
  await staff.manager.write(`/moves/${wrong.id}/strike`, {
    reason: "The wrong borrower was chosen.",
  });
  await staff.southKeeper.write("/handoffs", { ...giveTo(sites.studio, 20), signature });
}

export async function addMissingAndLost({ staff: { manager } }: Company): Promise<void> {
  await manager.write("/corrections", {
    kind: "missing",
    serials: [serialOf(STOCK, 319)],
    reason: "Not seen since their open day. They are still looking.",
  });
  await manager.write("/corrections", {
    kind: "lost",
    serials: [serialOf(STOCK, 320)],
    reason: "Stolen from a parked car, and reported to the police.",
  });
}
