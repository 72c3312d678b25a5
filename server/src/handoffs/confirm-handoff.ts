import {
  type Flag,
  type HandoffRequest,
  handoffSides,
  type NamedHolder,
  type Saved,
  type User,
} from "@baton/domain";
import { refuseRepeats } from "../custody/admission";
import { moveHeadsets } from "../custody/move-headsets";
import type { Transaction } from "../db/store";
import { clientIdReused } from "../http/save-once";
import { serialsOf } from "../lib/lists";
import { forbidden } from "../lib/refusal";
import { closeTasks } from "../directory/assignments";
import { verifyAcceptance } from "./acceptance";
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

/** Null when there is no draft for this user to fill, as when the other party got there first. */
async function claimDraft(
  tx: Transaction,
  user: User,
  id: string | undefined,
): Promise<string | null> {
  if (id === undefined) return null;

  const [draft] = await tx.handoffs.lock({ id, status: "draft" });
  if (!draft) return null;

  const isParty = [draft.fromId, draft.toId].includes(ownSide(user).id);
  const isTheirs =
    isParty || (await tx.tasks.first({ refId: id, assigneeId: user.id, status: "open" }));
  return isTheirs ? id : null;
}

export async function confirmHandoff(
  tx: Transaction,
  user: User,
  request: HandoffRequest,
): Promise<Saved> {
  const { clientId, direction, items, siteId } = request;

  const own = ownSide(user);
  if (siteId !== undefined && siteId !== own.id) {
    throw forbidden("This handoff was recorded for a warehouse that is no longer yours.");
  }
  refuseRepeats(serialsOf(items));

  const { other, acceptedBy, flags } = await acceptanceOf(tx, user, request);
  const { from, to } = handoffSides(direction, own, other);

  const draftId = await claimDraft(tx, user, request.draftId);
  if (draftId === null && (await tx.handoffs.first({ id: clientId }))) throw clientIdReused();

  const { recorded, leftElsewhere } = await moveHeadsets(tx, {
    id: clientId,
    kind: "handoff",
    items,
    from,
    to,
    confirmedAt: request.confirmedAt,
    fix: request,
    performedBy: user.id,
    acceptedBy,
    flags,
  });

  const handoff = {
    id: draftId ?? clientId,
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

  if (draftId === null) {
    await tx.handoffs.insert(handoff);
  } else {
    await tx.handoffs.update({ id: draftId }, handoff);
    await closeTasks(tx, "handoff", draftId);
  }

  await tx.handoffItems.insertMany(
    items.map(({ serial, condition, damageReportId = null }) => ({
      serial,
      condition,
      damageReportId,
    })),
    { handoffId: handoff.id },
  );

  return { id: handoff.id, status: handoff.status, leftElsewhere };
}
