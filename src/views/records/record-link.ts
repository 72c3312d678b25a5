export function recordLink(moveId: string): string {
  return `/record/${moveId}`;
}
