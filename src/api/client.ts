import { SERVER_TIME_HEADER } from "@baton/domain";
import type { ZodType } from "zod";
import type { Device } from "../device/device";
import { failureOf, foreignReply, noReply, timedOut } from "./failure";

const CALL_TIMEOUT_MS = 15_000;
const UPLOAD_TIMEOUT_MS = 60_000;

type Call = {
  method: "GET" | "POST" | "PUT" | "DELETE";
  path: string;
  headers?: Record<string, string>;
  body?: string | FormData;
  timeoutMs?: number;
};

type Reply = { status: number; etag: string | null; body: unknown };

export type Tagged<Value> = { etag: string | null; value: Value };

export type Api = {
  get: <T>(path: string, schema: ZodType<T>) => Promise<T>;
  /** Gives `held` back when the server's copy is the same. */
  getIfChanged: <T>(path: string, schema: ZodType<T>, held?: Tagged<T>) => Promise<Tagged<T>>;
  send: <T>(method: Call["method"], path: string, body: object, schema: ZodType<T>) => Promise<T>;
  upload: <T>(path: string, form: FormData, schema: ZodType<T>) => Promise<T>;
  imageSource: (path: string) => { uri: string; headers: Record<string, string> };
};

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

  async function exchange({ method, path, headers, body, timeoutMs }: Call): Promise<Reply> {
    const deadline = AbortSignal.timeout(timeoutMs ?? CALL_TIMEOUT_MS);

    try {
      const response = await device.network.fetch(device.apiUrl + path, {
        method,
        body,
        headers: { ...authorization, ...headers },
        signal: session ? AbortSignal.any([deadline, session.ended]) : deadline,
      });
      const json: unknown = await response.json().catch(() => undefined);

      onContact(response.headers.get(SERVER_TIME_HEADER));
      return { status: response.status, etag: response.headers.get("etag"), body: json };
    } catch {
      if (!session?.ended.aborted) onContact(null);
      throw deadline.aborted ? timedOut() : noReply();
    }
  }

  function read<T>({ status, body }: Reply, schema: ZodType<T>): T {
    if (status >= 300) {
      const failure = failureOf(status, body);
      if (failure.kind === "signed_out") session?.onRejected();
      throw failure;
    }

    const parsed = schema.safeParse(body);
    if (!parsed.success) throw foreignReply(status);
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

    imageSource: path => ({ uri: device.apiUrl + path, headers: authorization }),
  };
}
