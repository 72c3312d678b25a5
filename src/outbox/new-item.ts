import type { OutboxItem } from "./item";
import { kindOf } from "./kinds/table";
import type { Work } from "./work";

export function newItem(work: Work, position: number): OutboxItem {
  const photoIds = kindOf(work).photoIds(work);

  return {
    work,
    position,
    clientId: work.payload.clientId,
    queuedAt: new Date().toISOString(),
    state: "queued",
    attempts: 0,
    lastError: null,
    serverFaults: 0,
    refusal: null,
    photos: photoIds.map(id => ({ id, url: null })),
  };
}
