/** How long a call may take when someone is waiting for it. */
export const CALL_TIMEOUT_MS = 15_000;

// Half of a 50 kbit/s link, since the sender and a download may be sharing it.
const SLOWEST_BYTES_PER_SECOND = 3_000;

/** For a transfer that nobody waits for: the usual time, and enough more for its size. */
export function timeoutForSize(bytes: number): number {
  return CALL_TIMEOUT_MS + Math.floor(bytes / SLOWEST_BYTES_PER_SECOND) * 1_000;
}

type Deadline = { signal: AbortSignal; restart: (ms: number) => void; end: () => void };

export function startDeadline(firstMs: number): Deadline {
  const controller = new AbortController();
  let timer = setTimeout(() => controller.abort(), firstMs);

  return {
    signal: controller.signal,

    restart(ms) {
      clearTimeout(timer);
      timer = setTimeout(() => controller.abort(), ms);
    },

    end() {
      clearTimeout(timer);
      // The call is over. Aborting only removes its listener from the session's signal.
      controller.abort();
    },
  };
}
