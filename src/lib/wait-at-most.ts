/** Resolves when the work is done or the time is up, whichever comes first. */
export async function waitAtMost(ms: number, work: Promise<unknown>): Promise<void> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeUp = new Promise<void>(resolve => (timer = setTimeout(resolve, ms)));

  await Promise.race([work, timeUp]).finally(() => clearTimeout(timer));
}
