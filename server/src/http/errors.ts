import { SERVER_TIME_HEADER } from "@baton/domain";
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import { isDatabaseAway } from "../db/outage";
import { malformed, Refusal, tooLarge } from "../lib/refusal";
import { now } from "../lib/time";

/** Room for a receipt at its limit, with every optional field on every item. */
export const LARGEST_BODY_MB = 5;

export function addStandardHeaders(reply: FastifyReply): FastifyReply {
  return reply.header("cache-control", "no-store").header(SERVER_TIME_HEADER, now());
}

function asRefusal(error: FastifyError | Refusal): Refusal {
  if (error instanceof Refusal) return error;

  if (error.statusCode === 413) return tooLarge(`A request can be at most ${LARGEST_BODY_MB} MB.`);
  if (error.statusCode && error.statusCode < 500) return malformed("The request couldn't be read.");

  if (isDatabaseAway(error)) {
    const message = "The server can't reach its database. Try again shortly.";
    return new Refusal(503, { code: "unavailable", message });
  }

  return new Refusal(500, { code: "server_error", message: "Something went wrong on the server." });
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { statusCode, problem } = asRefusal(error);

  if (statusCode >= 500) request.log.error({ err: error }, problem.message);
  else request.log.info({ refusal: problem.code }, "request refused");

  // A URL that can't be routed comes here without passing any hook.
  addStandardHeaders(reply).code(statusCode).type("application/json").send(problem);
}
