import { setTimeout as wait } from "node:timers/promises";
import type { Problem } from "@baton/domain";
import type { FastifyInstance, FastifyRequest } from "fastify";
import { z } from "zod";

export const faultSchema = z.object({
  mode: z.enum(["none", "delay", "fail", "refuse", "drop"]),
  delaySeconds: z.number().min(0).max(120).default(3),
});
export type Fault = z.infer<typeof faultSchema>;

export type FaultSwitch = { current: Fault };

const FAILURE: Problem = { code: "server_error", message: "The stand-in is set to fail." };
const REFUSAL: Problem = { code: "refused", message: "The stand-in is set to refuse this." };

/** Signing in is left alone, so that there is always a way to reach the work that is to be tried. */
function savesWork({ method, url }: FastifyRequest): boolean {
  return ["POST", "PUT", "DELETE"].includes(method) && !url.startsWith("/auth/");
}

export function addFaults(app: FastifyInstance): FaultSwitch {
  const fault: FaultSwitch = { current: faultSchema.parse({ mode: "none" }) };

  const modeFor = ({ url }: FastifyRequest): Fault["mode"] =>
    url.startsWith("/dev") ? "none" : fault.current.mode;

  app.addHook("onRequest", async (request, reply) => {
    const mode = modeFor(request);

    if (mode === "delay") await wait(fault.current.delaySeconds * 1000, undefined, { ref: false });
    if (mode === "fail") return reply.code(500).send(FAILURE);
    if (mode === "refuse" && savesWork(request)) return reply.code(422).send(REFUSAL);
  });

  app.addHook("onSend", (request, _reply, _payload, done) => {
    if (modeFor(request) === "drop" && savesWork(request)) request.socket.destroy();
    done();
  });

  return fault;
}
