export function messageOf(error: unknown): string {
  return error instanceof Error ? error.message : "Something went wrong. Try again.";
}

/** For a `catch` where failing loses nothing, such as writing a cache. */
export function ignore(): void {}
