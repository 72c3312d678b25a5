import type { User } from "@baton/domain";
import { forbidden } from "../lib/refusal";

export function requireManager(user: User): void {
  if (user.role !== "manager") throw forbidden("Only a device manager can do this.");
}

/** Refuses anyone but a keeper, and gives the id of their warehouse. */
export function requireKeeper({ role, siteId }: User): string {
  if (role !== "keeper" || siteId === null) throw forbidden("Only a warehouse keeper can do this.");
  return siteId;
}

export function requireKeeperOf(user: User, siteId: string): void {
  if (requireKeeper(user) !== siteId)
    throw forbidden("This belongs to a warehouse that isn't yours.");
}
