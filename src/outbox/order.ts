import { isStuck, isUnsent, type OutboxItem } from "./item";
import { kindOf } from "./kinds/table";
import type { Work } from "./work";

/** The record and the serials that a piece of work is about. */
function keysOf(work: Work): string[] {
  return [work.subjectId, ...work.serials];
}

function keysHeldBack(work: Work): string[] {
  return kindOf(work).holdsBackSerials ? keysOf(work) : [work.subjectId];
}

/** For each queued item that shares a serial or a record with a stuck one, the item it waits for. */
export function findBlockers(items: OutboxItem[]): Map<string, OutboxItem> {
  const blockerOfKey = new Map<string, OutboxItem>();
  const blockers = new Map<string, OutboxItem>();

  for (const item of items) {
    const blockedKey = keysOf(item.work).find(key => blockerOfKey.has(key));
    const blocker =
      item.state === "queued" && blockedKey ? blockerOfKey.get(blockedKey) : undefined;

    if (blocker) blockers.set(item.clientId, blocker);
    if (blocker || isStuck(item))
      keysHeldBack(item.work).forEach(key => blockerOfKey.set(key, item));
  }

  return blockers;
}

export function nextToSend(items: OutboxItem[]): OutboxItem | undefined {
  const blockers = findBlockers(items);
  return items.find(item => item.state === "queued" && !blockers.has(item.clientId));
}

/** The unsent work that makes no sense without this item, such as Mark sent without its packing. */
export function laterStepsOf(item: OutboxItem, items: OutboxItem[]): OutboxItem[] {
  if (!kindOf(item.work).discardsLaterSteps) return [];

  return items
    .filter(isUnsent)
    .filter(
      later => later.position > item.position && later.work.subjectId === item.work.subjectId,
    );
}

/** The queued work that this stuck item holds back, directly or through other work. */
export function waitingBehind(stuck: OutboxItem, items: OutboxItem[]): OutboxItem[] {
  const later = items.filter(item => item.state === "queued" && item.position > stuck.position);
  const blockers = findBlockers([stuck, ...later]);

  return later.filter(item => blockers.has(item.clientId));
}
