import { CallFailure, isFailure } from "../api/failure";
import { messageOf } from "../lib/errors";
import { oneAtATime } from "../lib/one-at-a-time";
import { isUnsent, needsChecking, type OutboxItem, type Progress } from "./item";
import { worthTelling } from "./left-elsewhere";
import { nextToSend } from "./order";
import { sendItem, type SendContext } from "./send-item";

const FIRST_PAUSE_MS = 2_000;
const LONGEST_PAUSE_MS = 120_000;

function pauseAfter(attempts: number): number {
  return Math.min(FIRST_PAUSE_MS * 2 ** attempts, LONGEST_PAUSE_MS);
}

type Attempt = { outcome: "sent" | "refused" | "retry"; progress: Partial<Progress> };

/** A 500 or a timeout may come from this one item. Any other failure would stop the rest too. */
function isServerFault(error: unknown): boolean {
  return error instanceof CallFailure && (error.status === 500 || error.problem.code === "timeout");
}

function failedAttempt(item: OutboxItem, error: unknown): Attempt {
  const tried = { attempts: item.attempts + 1, lastError: messageOf(error) };

  if (isFailure(error, "refused")) {
    return { outcome: "refused", progress: { ...tried, state: "refused", refusal: error.problem } };
  }

  const serverFaults = item.serverFaults + (isServerFault(error) ? 1 : 0);
  return { outcome: "retry", progress: { ...tried, serverFaults } };
}

async function attempt(context: SendContext, item: OutboxItem): Promise<Attempt> {
  try {
    const { leftElsewhere = [] } = await sendItem(context, item);
    const toCheck = worthTelling(leftElsewhere, item, context.outbox.items());

    return { outcome: "sent", progress: { state: "sent", leftElsewhere, toCheck } };
  } catch (error) {
    return failedAttempt(item, error);
  }
}

type Context = SendContext & {
  /** Aborted at sign-out. */
  ended: AbortSignal;
  /** Called after a run in which the server accepted or refused something. */
  onAnswered: () => void;
};

type Sender = {
  /** Sends what can be sent: one item at a time, in order. */
  flush: () => Promise<void>;
  /** The server has just answered another call, so a long pause before the next try is cut short. */
  wake: () => void;
};

export function createSender(context: Context): Sender {
  const { outbox, device, ended, onAnswered } = context;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let pausedAt: number | null = null;
  let hadToWait = false;

  function nextItem(): OutboxItem | undefined {
    return ended.aborted ? undefined : nextToSend(outbox.items());
  }

  function retryIn(ms: number): void {
    clearTimeout(retryTimer);
    if (!ended.aborted) retryTimer = setTimeout(() => void flush(), ms);
  }

  function wake(): void {
    // The first pause is kept, or each reply of one refresh would send a failing item again.
    if (pausedAt !== null) retryIn(Math.max(0, pausedAt + FIRST_PAUSE_MS - Date.now()));
  }

  async function notifyIfAllSent(): Promise<void> {
    const hasDamaged = outbox.damaged.state.getState().length > 0;
    if (!hadToWait || hasDamaged || outbox.items().some(isUnsent)) return;

    hadToWait = false;
    await device.notifications.show(
      "All sent",
      outbox.items().some(needsChecking)
        ? "Not every headset is on record where you left it. Open Baton to check."
        : "The work that waited on this phone is in.",
    );
  }

  async function sendAll(): Promise<void> {
    clearTimeout(retryTimer);
    pausedAt = null;
    let wasAnswered = false;

    for (let item = nextItem(); item; item = nextItem()) {
      const { outcome, progress } = await attempt(context, item);
      if (ended.aborted) return;
      await outbox.update(item.clientId, progress);

      if (outcome === "retry") {
        // The run stops here, so that nothing overtakes this item.
        pausedAt = Date.now();
        retryIn(pauseAfter(item.attempts));
        break;
      }

      wasAnswered = true;
      if (item.attempts > 0) hadToWait = true;
    }

    if (ended.aborted) return;
    if (wasAnswered) onAnswered();
    await notifyIfAllSent();
  }

  const flush = oneAtATime(sendAll);
  ended.addEventListener("abort", () => clearTimeout(retryTimer));

  return { flush, wake };
}
