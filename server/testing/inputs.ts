import { randomUUID } from "node:crypto";
import type { Confirmation, Counterpart, Item, Serial } from "@baton/domain";
import sharp, { type Sharp } from "sharp";
import { vi } from "vitest";
import { ago, HOUR, now } from "../src/lib/time";

export const A = "VR5K00000A";
export const B = "VR5K00000B";
export const C = "VR5K00000C";
export const D = "VR5K00000D";
export const X = "VR5K00000X";

export const FIX = { lat: 51.92345, lng: 4.46789, accuracyM: 12 };

export function manySerials(count: number, prefix = "VR6M"): Serial[] {
  return Array.from({ length: count }, (_, index) => prefix + String(index).padStart(6, "0"));
}

export function confirmation(): Confirmation {
  return { clientId: randomUUID(), confirmedAt: now(), ...FIX };
}

/** A bare serial is a headset in good condition. */
export function itemsOf(scans: (Serial | Item)[]): Item[] {
  return scans.map(scan => (typeof scan === "string" ? { serial: scan, condition: "good" } : scan));
}

export type PersonOrSite = { id: string; email?: string };

export function party({ id, email }: PersonOrSite): Counterpart {
  return { type: email ? "staff" : "site", id };
}

export function hoursAgo(hours: number): { confirmedAt: string } {
  return { confirmedAt: ago(hours * HOUR) };
}

/** Moves the server's clock on, and stops it there until the test ends. */
export function letTimePass(milliseconds: number): void {
  vi.setSystemTime(Date.now() + milliseconds);
}

/** Does something this many times, all at once. */
export function times<Result>(
  count: number,
  act: (index: number) => Promise<Result>,
): Promise<Result[]> {
  return Promise.all(Array.from({ length: count }, (_, index) => act(index)));
}

export function picture(width = 64, height = 48): Sharp {
  return sharp({ create: { width, height, channels: 3, background: "teal" } }).jpeg();
}
