import type { Holder } from "@baton/domain";

export const MISSING_LINK = "/missing";
export const UNDER_REPAIR_LINK = "/under-repair";

export function holderLink({ type, id }: Holder): string {
  return `/holder/${id}?type=${type}`;
}

/** Any of these links, opening on one model's headsets. */
export function withModel(link: string, model: string | null): string {
  if (model === null) return link;

  return `${link}${link.includes("?") ? "&" : "?"}model=${encodeURIComponent(model)}`;
}
