import { stopKindOf, type User } from "@baton/domain";
import type { Reader } from "../db/store";
import { obstacleToHandoff, plannedDirection } from "./obstacles";
import { lookUpParties } from "./planned-parties";
import { lookUpStopPlans } from "./stop-plans";
import type { TaskDetails } from "./subjects";

export async function handoffsToRecord(
  db: Reader,
  ids: string[],
  user: User,
): Promise<TaskDetails[]> {
  const drafts = await db.handoffs.find({ id: ids });
  const partiesOf = await lookUpParties(db, drafts);
  const planOf = await lookUpStopPlans(db, drafts);
  const ownWarehouse = user.role === "keeper" ? user.siteName : null;

  return drafts.map(draft => {
    const { giver, receiver } = partiesOf(draft);

    const direction = plannedDirection(user, { giver, receiver });
    const { counterpart, name, holder } = direction === "give" ? receiver : giver;
    const plan = { ...planOf(draft), kind: stopKindOf(giver.holder.kind, receiver.holder.kind) };

    return {
      refId: draft.id,
      siteName: holder.type === "site" ? holder.name : ownWarehouse,
      subject: { kind: "handoff", direction, counterpart, counterpartName: name, plan },
      obstacle: obstacleToHandoff(user, { giver, receiver }),
    };
  });
}
