import type { LeftElsewhere, Problem } from "@baton/domain";
import type { Work } from "./work";

export type Progress = {
  clientId: string;
  position: number;
  queuedAt: string;
  /** A sent item stays only until the phone's copies of the server's data include it. */
  state: "queued" | "refused" | "set_aside" | "sent";
  attempts: number;
  lastError: string | null;
  /** How many of the attempts ended in a 500 or a timeout. */
  serverFaults: number;
  refusal: Problem | null;
  /** A photo has its url once it is uploaded. */
  photos: { id: string; url: string | null }[];
  /** The names of the phone's copies that already include this sent item. */
  includedIn?: string[];
  /** Of a sent item: the headsets that, by the server's reply, are not with its receiver. */
  leftElsewhere?: LeftElsewhere[];
  /** Those of them that the user has yet to be told about. The item stays until then. */
  toCheck?: LeftElsewhere[];
};

export type OutboxItem = Progress & { work: Work };

const FAULTS_BEFORE_SETTING_ASIDE = 5;

export function isUnsent({ state }: Progress): boolean {
  return state !== "sent";
}

export function isIncludedIn({ includedIn = [] }: Progress, copyName: string): boolean {
  return includedIn.includes(copyName);
}

/** It will not be sent until the user does something about it. */
export function isStuck({ state }: Progress): boolean {
  return state === "refused" || state === "set_aside";
}

export function needsChecking({ toCheck = [] }: Progress): boolean {
  return toCheck.length > 0;
}

export function maySetAside({ state, serverFaults }: Progress): boolean {
  return state === "queued" && serverFaults >= FAULTS_BEFORE_SETTING_ASIDE;
}

/** What screens lay over the server's last answer, in the order in which it was done. */
export function pendingWorkOf(items: OutboxItem[]): Work[] {
  return items.filter(item => item.state !== "refused").map(item => item.work);
}
