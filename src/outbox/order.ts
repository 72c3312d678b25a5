import { isStuck, type OutboxItem, type Work } from "./item";

function needs(work: Work): string[] {
  return [work.subjectId, ...work.serials];
}

function holdsBack(work: Work): string[] {
  // A receipt or a handoff may name a report that hasn't arrived, so a report holds back no serial.
  const isAboutReport = work.kind === "damage_report" || work.kind === "withdraw_report";
  return isAboutReport ? [work.subjectId] : needs(work);
}

/** For each queued item that shares a serial or a record with a stuck one, the item it waits for. */
export function findBlockers(items: OutboxItem[]): Map<string, OutboxItem> {
  const heldBy = new Map<string, OutboxItem>();
  const blockers = new Map<string, OutboxItem>();

  for (const item of items) {
    const heldKey = needs(item.work).find(key => heldBy.has(key));
    const blocker = item.state === "queued" && heldKey ? heldBy.get(heldKey) : undefined;

    if (blocker) blockers.set(item.clientId, blocker);
    if (blocker || isStuck(item)) holdsBack(item.work).forEach(key => heldBy.set(key, item));
  }

  return blockers;
}

export function nextToSend(items: OutboxItem[]): OutboxItem | undefined {
  const blockers = findBlockers(items);
  return items.find(item => item.state === "queued" && !blockers.has(item.clientId));
}
