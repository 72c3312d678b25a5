import { randomUUID } from "node:crypto";
import type { Acceptance, Problem, Saved, VerifyReply } from "@baton/domain";
import type { FastifyInstance, InjectOptions, LightMyRequestResponse } from "fastify";
import type { z } from "zod";

/** Which fields the body has depends on the call, and on how it went. */
export type Reply = { status: number; body: Saved & Problem & VerifyReply & { url: string } };

/** Calls the app as a phone would, with a token or without. */
export class Caller {
  constructor(
    private readonly app: FastifyInstance,
    readonly token?: string,
  ) {}

  inject(options: InjectOptions): Promise<LightMyRequestResponse> {
    const bearer = this.token ? { authorization: `Bearer ${this.token}` } : {};
    return this.app.inject({ ...options, headers: { ...bearer, ...options.headers } });
  }

  async send(method: InjectOptions["method"], url: string, payload?: object): Promise<Reply> {
    const response = await this.inject({ method, url, payload });
    return { status: response.statusCode, body: response.json() };
  }

  get(url: string): Promise<Reply> {
    return this.send("GET", url);
  }

  post(url: string, body?: object): Promise<Reply> {
    return this.send("POST", url, body);
  }

  /** A POST with a new clientId, unless the body has its own. */
  write(url: string, body: object = {}): Promise<Reply> {
    return this.post(url, { clientId: randomUUID(), ...body });
  }

  /** A GET that must succeed and keep to the contract. */
  async read<Body>(url: string, schema: z.ZodType<Body>): Promise<Body> {
    const { status, body } = await this.get(url);
    if (status !== 200) throw new Error(`GET ${url} was answered with ${status}: ${body.message}`);

    return schema.parse(body);
  }

  /** Fetches it, and gives a way to ask the server whether that copy is still current. */
  async keepCopyOf(url: string): Promise<() => Promise<boolean>> {
    const headers = { "if-none-match": (await this.inject({ url })).headers.etag };
    return async () => (await this.inject({ url, headers })).statusCode === 304;
  }

  askForCode(email: string, acceptance?: Acceptance): Promise<Reply> {
    return this.post("/auth/code", { email, acceptance });
  }

  enterCode(email: string, code: string, acceptance?: Acceptance): Promise<Reply> {
    return this.post("/auth/verify", { email, code, acceptance });
  }

  upload(file: Buffer, clientId: string = randomUUID()): Promise<Reply> {
    const form = new FormData();
    form.append("clientId", clientId);
    form.append("file", new Blob([new Uint8Array(file)], { type: "image/jpeg" }), "photo.jpg");

    return this.post("/media", form);
  }
}
