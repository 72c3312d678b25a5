export function countLink(countId: string): string {
  return `/count/${countId}`;
}

/** Starts a part of this warehouse's count, or goes on with the one that is begun. */
export function countingLink(siteId: string): string {
  return `/counting/${siteId}`;
}
