import { SERVER_TIME_HEADER } from "@baton/domain";
import { fromByteArray } from "base64-js";
import { z, type ZodType } from "zod";
import type { Device } from "../device/device";
import { parseJson } from "../lib/json";
import { CALL_TIMEOUT_MS, startDeadline, timeoutForSize } from "./deadline";
import { failureFromReply, noReply, timedOut, unreadableReply, type Reply } from "./failure";

// The largest copy is a fleet of 100,000, compressed. A compressed reply doesn't give its size.
const LARGEST_COPY_BYTES = 1_000_000;

const JSON_HEADERS = { "content-type": "application/json" };

type Call = {
  method: "GET" | "POST" | "PUT" | "DELETE";
  path: string;
  headers?: Record<string, string>;
  body?: string | FormData;
  timeoutMs?: number;
  /** Takes over from `timeoutMs` once the reply has begun. */
  downloadTimeoutMs?: (response: Response) => number;
  /** How to read a successful reply, if it isn't JSON. */
  decode?: (response: Response) => Promise<unknown>;
};

export type WithEtag<Value> = { etag: string | null; value: Value };

type Upload = { clientId: string; file: Blob };

export type Api = {
  /** Sends the ETag of its last answer to the same path, so an unchanged answer has no body. */
  get: <T>(path: string, schema: ZodType<T>) => Promise<T>;
  /** Like `get`, for an answer that is kept for offline use. A large one gets time for its size. */
  getCopy: <T>(path: string, schema: ZodType<T>) => Promise<T>;
  /** Like `getCopy`, for a caller that stores the ETag. Gives `held` back if nothing has changed. */
  getIfChanged: <T>(path: string, schema: ZodType<T>, held?: WithEtag<T>) => Promise<WithEtag<T>>;
  send: <T>(method: Call["method"], path: string, body: object, schema: ZodType<T>) => Promise<T>;
  /** These two are the outbox's, and get time for the size of what they send. */
  sendQueued: <T>(path: string, body: object, schema: ZodType<T>) => Promise<T>;
  upload: <T>(path: string, form: Upload, schema: ZodType<T>) => Promise<T>;
  /** Gives a data URI. */
  getJpeg: (path: string) => Promise<string>;
  imageSource: (path: string) => { uri: string; headers: Record<string, string> };
};

function timeToDownload(response: Response): number {
  return timeoutForSize(Number(response.headers.get("content-length") ?? LARGEST_COPY_BYTES));
}

/** Rejects if the body doesn't arrive, and gives undefined if it arrives but isn't JSON. */
async function asJson(response: Response): Promise<unknown> {
  return parseJson(await response.text());
}

async function asJpegUri(response: Response): Promise<string> {
  return `data:image/jpeg;base64,${fromByteArray(new Uint8Array(await response.arrayBuffer()))}`;
}

// "/9j/" is how every JPEG begins in base64, and a Wi-Fi login page doesn't.
const jpegUriSchema = z.string().startsWith("data:image/jpeg;base64,/9j/");

type Session = {
  token: string;
  ended: AbortSignal;
  onRejected: () => void;
  onGoodReply?: () => void;
};

/** `onContact` hears the server's time after each reply of ours, and null after any other call. */
export function createApi(
  device: Device,
  onContact: (serverTime: string | null) => void,
  session?: Session,
): Api {
  const authorization: Record<string, string> = session
    ? { authorization: `Bearer ${session.token}` }
    : {};

  async function exchange(call: Call): Promise<Reply> {
    const { method, path, headers, body, timeoutMs = CALL_TIMEOUT_MS, decode = asJson } = call;
    const startedAt = Date.now();
    const deadline = startDeadline(timeoutMs);

    try {
      const response = await device.network.fetch(device.apiUrl + path, {
        method,
        body,
        headers: { ...authorization, ...headers },
        signal: session ? AbortSignal.any([deadline.signal, session.ended]) : deadline.signal,
      });
      const serverTime = response.headers.get(SERVER_TIME_HEADER);

      // Timers pause in the background. A reply that waited there would set the clock to a past time.
      if (Date.now() - startedAt <= CALL_TIMEOUT_MS) onContact(serverTime);
      if (call.downloadTimeoutMs) deadline.restart(call.downloadTimeoutMs(response));

      return {
        status: response.status,
        isOurs: serverTime !== null,
        etag: response.headers.get("etag"),
        body: await (response.ok ? decode(response) : asJson(response)),
      };
    } catch {
      if (!session?.ended.aborted) onContact(null);
      throw deadline.signal.aborted ? timedOut() : noReply();
    } finally {
      deadline.end();
    }
  }

  function read<T>(reply: Reply, schema: ZodType<T>): T {
    if (reply.status >= 300) {
      const failure = failureFromReply(reply);
      if (failure.kind === "signed_out") session?.onRejected();
      throw failure;
    }

    const parsed = schema.safeParse(reply.body);
    if (!parsed.success) throw unreadableReply(reply);

    session?.onGoodReply?.();
    return parsed.data;
  }

  async function getUnlessHeld<T>(
    call: Omit<Call, "method">,
    schema: ZodType<T>,
    held?: WithEtag<T>,
  ): Promise<WithEtag<T>> {
    const headers = held?.etag ? { "if-none-match": held.etag } : undefined;
    const reply = await exchange({ ...call, method: "GET", headers });
    if (!held || reply.status !== 304) return { etag: reply.etag, value: read(reply, schema) };

    session?.onGoodReply?.();
    return held;
  }

  const lastAnswers = new Map<string, WithEtag<unknown>>();

  async function getWithLastEtag<T>(call: Omit<Call, "method">, schema: ZodType<T>): Promise<T> {
    const last = lastAnswers.get(call.path) as WithEtag<T> | undefined;
    const answer = await getUnlessHeld(call, schema, last);

    lastAnswers.set(call.path, answer);
    return answer.value;
  }

  return {
    get: (path, schema) => getWithLastEtag({ path }, schema),

    getCopy: (path, schema) => getWithLastEtag({ path, downloadTimeoutMs: timeToDownload }, schema),

    getIfChanged: (path, schema, held) =>
      getUnlessHeld({ path, downloadTimeoutMs: timeToDownload }, schema, held),

    async send(method, path, payload, schema) {
      const body = JSON.stringify(payload);
      return read(await exchange({ method, path, headers: JSON_HEADERS, body }), schema);
    },

    async sendQueued(path, payload, schema) {
      const body = JSON.stringify(payload);
      const timeoutMs = timeoutForSize(body.length);
      const reply = await exchange({
        method: "POST",
        path,
        headers: JSON_HEADERS,
        body,
        timeoutMs,
      });

      return read(reply, schema);
    },

    async upload(path, { clientId, file }, schema) {
      const body = new FormData();
      body.append("clientId", clientId);
      body.append("file", file);

      const timeoutMs = timeoutForSize(file.size);
      return read(await exchange({ method: "POST", path, body, timeoutMs }), schema);
    },

    async getJpeg(path) {
      return read(await exchange({ method: "GET", path, decode: asJpegUri }), jpegUriSchema);
    },

    imageSource: path => ({ uri: device.apiUrl + path, headers: authorization }),
  };
}
