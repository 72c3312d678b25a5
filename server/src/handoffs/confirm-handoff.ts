import {
  type Flag,
  type HandoffRequest,
  handoffSides,
  type NamedHolder,
  type Saved,
  type User,
} from "@baton/domain";
import { refuseRepeats } from "../custody/admission";
import type { Transaction } from "../db/store";
import { clientIdReused } from "../http/save-once";
import { serialsOf } from "../lib/lists";
import { forbidden } from "../lib/refusal";
import { verifyAcceptance } from "./acceptance";
import { moveAsPlanned } from "./move-as-planned";
import { otherSide, ownSide, partyTypeOf } from "./parties";

type Accepted = { other: NamedHolder; acceptedBy: string; flags?: Flag[] };

async function acceptanceOf(
  tx: Transaction,
  user: User,
  request: HandoffRequest,
): Promise<Accepted> {
  const { acceptanceToken, acceptedBy, counterpart } = request;
  if (acceptanceToken) return verifyAcceptance(tx, user, request, acceptanceToken);

  const other = await otherSide(tx, ownSide(user), counterpart);
  return { other, acceptedBy, flags: other.kind === "borrower" ? [] : ["unverified_acceptance"] };
}

export async function confirmHandoff(
  tx: Transaction,
  user: User,
  request: HandoffRequest,
): Promise<Saved> {
  const { clientId, direction, items, siteId, signature } = request;

  const own = ownSide(user);
  if (siteId !== undefined && siteId !== own.id) {
    throw forbidden("This handoff was recorded for a warehouse that is no longer yours.");
  }
  refuseRepeats(serialsOf(items));

  const { other, acceptedBy, flags } = await acceptanceOf(tx, user, request);
  const { from, to } = handoffSides(direction, own, other);

  if (await tx.handoffs.first({ id: clientId })) throw clientIdReused();

  const { recorded, leftElsewhere, filledDraftId } = await moveAsPlanned(tx, user, request, {
    id: clientId,
    kind: "handoff",
    items,
    from,
    to,
    confirmedAt: request.confirmedAt,
    fix: { lat: request.lat, lng: request.lng, accuracyM: request.accuracyM },
    performedBy: user.id,
    acceptedBy,
    flags,
  });

  const handoff = {
    id: filledDraftId ?? clientId,
    status: "confirmed" as const,
    clientId,
    direction,
    fromType: partyTypeOf(from),
    fromId: from.id,
    toType: partyTypeOf(to),
    toId: to.id,
    performedBy: user.id,
    acceptedBy,
    confirmedAt: recorded.confirmedAt,
    lat: recorded.lat,
    lng: recorded.lng,
    accuracyM: recorded.accuracyM,
  };

  // A handoff that finishes a plan outside any loan takes over that plan's row. Any other gets a new one.
  if (filledDraftId === null) await tx.handoffs.insert(handoff);
  else await tx.handoffs.update({ id: filledDraftId }, handoff);

  await tx.handoffItems.insertMany(
    items.map(({ serial, condition, damageReportId = null }) => ({
      serial,
      condition,
      damageReportId,
    })),
    { handoffId: handoff.id },
  );
  if (signature) await tx.signatures.insert({ moveId: clientId, strokes: signature });

  return { id: handoff.id, status: handoff.status, leftElsewhere };
}
