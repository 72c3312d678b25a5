import { SERVER_TIME_HEADER } from "@baton/domain";
import { fromByteArray } from "base64-js";
import { z, type ZodType } from "zod";
import type { Device } from "../device/device";
import { failureFromReply, unexpectedReply, noReply, timedOut } from "./failure";

const CALL_TIMEOUT_MS = 15_000;
const UPLOAD_TIMEOUT_MS = 60_000;

type Call = {
  method: "GET" | "POST" | "PUT" | "DELETE";
  path: string;
  headers?: Record<string, string>;
  body?: string | FormData;
  timeoutMs?: number;
  /** How to read a successful reply, if it isn't JSON. */
  decode?: (response: Response) => Promise<unknown>;
};

type Reply = { status: number; etag: string | null; body: unknown };

export type WithEtag<Value> = { etag: string | null; value: Value };

export type Api = {
  get: <T>(path: string, schema: ZodType<T>) => Promise<T>;
  /** Gives `held` back when the server's copy is the same. */
  getIfChanged: <T>(path: string, schema: ZodType<T>, held?: WithEtag<T>) => Promise<WithEtag<T>>;
  send: <T>(method: Call["method"], path: string, body: object, schema: ZodType<T>) => Promise<T>;
  upload: <T>(path: string, form: FormData, schema: ZodType<T>) => Promise<T>;
  /** Gives a data URI. */
  getJpeg: (path: string) => Promise<string>;
  imageSource: (path: string) => { uri: string; headers: Record<string, string> };
};

async function asJpegUri(response: Response): Promise<string> {
  return `data:image/jpeg;base64,${fromByteArray(new Uint8Array(await response.arrayBuffer()))}`;
}

// "/9j/" is how every JPEG begins in base64, and a Wi-Fi login page doesn't.
const jpegUriSchema = z.string().startsWith("data:image/jpeg;base64,/9j/");

type Session = { token: string; ended: AbortSignal; onRejected: () => void };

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
    const { method, path, headers, body, timeoutMs = CALL_TIMEOUT_MS, decode } = call;
    const dueAt = Date.now() + timeoutMs;
    const deadline = new AbortController();
    const timer = setTimeout(() => deadline.abort(), timeoutMs);

    try {
      const response = await device.network.fetch(device.apiUrl + path, {
        method,
        body,
        headers: { ...authorization, ...headers },
        signal: session ? AbortSignal.any([deadline.signal, session.ended]) : deadline.signal,
      });

      // Timers stand still in a pocket. A reply that waited there would teach the clock a stale time.
      if (Date.now() <= dueAt) onContact(response.headers.get(SERVER_TIME_HEADER));

      const reading = decode && response.ok ? decode(response) : response.json();
      const content: unknown = await reading.catch(() => undefined);

      return { status: response.status, etag: response.headers.get("etag"), body: content };
    } catch {
      if (!session?.ended.aborted) onContact(null);
      throw deadline.signal.aborted ? timedOut() : noReply();
    } finally {
      clearTimeout(timer);
      // The call is over. This only takes its listener off the session's signal.
      deadline.abort();
    }
  }

  function read<T>({ status, body }: Reply, schema: ZodType<T>): T {
    if (status >= 300) {
      const failure = failureFromReply(status, body);
      if (failure.kind === "signed_out") session?.onRejected();
      throw failure;
    }

    const parsed = schema.safeParse(body);
    if (!parsed.success) throw unexpectedReply(status);
    return parsed.data;
  }

  return {
    async get(path, schema) {
      return read(await exchange({ method: "GET", path }), schema);
    },

    async getIfChanged(path, schema, held) {
      const headers = held?.etag ? { "if-none-match": held.etag } : undefined;
      const reply = await exchange({ method: "GET", path, headers });

      return held && reply.status === 304 ? held : { etag: reply.etag, value: read(reply, schema) };
    },

    async send(method, path, body, schema) {
      const headers = { "content-type": "application/json" };
      return read(await exchange({ method, path, headers, body: JSON.stringify(body) }), schema);
    },

    async upload(path, body, schema) {
      const reply = await exchange({ method: "POST", path, body, timeoutMs: UPLOAD_TIMEOUT_MS });
      return read(reply, schema);
    },

    async getJpeg(path) {
      return read(await exchange({ method: "GET", path, decode: asJpegUri }), jpegUriSchema);
    },

    imageSource: path => ({ uri: device.apiUrl + path, headers: authorization }),
  };
}
