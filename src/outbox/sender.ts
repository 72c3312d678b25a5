import { CallFailure, isFailure } from "../api/failure";
import { messageOf } from "../lib/errors";
import { oneAtATime } from "../lib/one-at-a-time";
import { isUnsent, type OutboxItem, type Progress } from "./item";
import { nextToSend } from "./order";
import { sendItem, type SendContext } from "./send-item";

const FIRST_PAUSE_MS = 2_000;
const LONGEST_PAUSE_MS = 120_000;

function pauseAfter(attempts: number): number {
  return Math.min(FIRST_PAUSE_MS * 2 ** attempts, LONGEST_PAUSE_MS);
}

function afterFailure(item: OutboxItem, error: unknown): Partial<Progress> {
  const tried = { attempts: item.attempts + 1, lastError: messageOf(error) };
  if (isFailure(error, "refused")) return { ...tried, state: "refused", refusal: error.problem };

  const isServerFault = error instanceof CallFailure && error.status === 500;
  return { ...tried, serverFaults: item.serverFaults + (isServerFault ? 1 : 0) };
}

type Context = SendContext & {
  ended: AbortSignal;
  /** Called after a run in which the server accepted or refused something. */
  onAnswered: () => void;
};

/** Gives the function that sends what can be sent: one item at a time, in order. */
export function createSender(context: Context): () => Promise<void> {
  const { outbox, device, ended, onAnswered } = context;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let hadToWait = false;

  /** False when the item stays queued, which stops the run so that nothing overtakes it. */
  async function attempt(item: OutboxItem): Promise<boolean> {
    const changes = await sendItem(context, item).then(
      (): Partial<Progress> => ({ state: "sent" }),
      (error: unknown) => afterFailure(item, error),
    );
    if (ended.aborted) return false;

    await outbox.note(item.clientId, changes);
    return changes.state !== undefined;
  }

  async function run(): Promise<void> {
    clearTimeout(retry);
    let item = nextToSend(outbox.items());
    let answered = 0;

    while (item && !ended.aborted && (await attempt(item))) {
      hadToWait ||= item.attempts > 0;
      answered += 1;
      item = nextToSend(outbox.items());
    }

    if (ended.aborted) return;
    if (item) retry = setTimeout(() => void flush(), pauseAfter(item.attempts));
    if (answered > 0) onAnswered();

    if (hadToWait && !outbox.items().some(isUnsent)) {
      hadToWait = false;
      await device.notifications.show("All sent", "The work that waited on this phone is in.");
    }
  }

  const flush = oneAtATime(run);
  ended.addEventListener("abort", () => clearTimeout(retry));

  return flush;
}
