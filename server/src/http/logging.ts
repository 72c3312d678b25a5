import { DrizzleQueryError } from "drizzle-orm";
import {
  type FastifyLoggerOptions,
  type FastifyReply,
  type FastifyRequest,
  LogController,
} from "fastify";

export type LogOptions = Pick<FastifyLoggerOptions, "level" | "stream">;

type LoggedError = { type: string; message: string; stack: string; cause?: LoggedError };

const SAFE_ERROR_FIELDS = ["code", "responseCode", "table", "column", "constraint", "routine"];

/**
 * A failed query's message lists its parameters, and the database and the mail server quote what
 * they were sent. Their errors all have a code, which says enough.
 */
function safeMessage(error: Error): string {
  if (error instanceof DrizzleQueryError) return `Failed query: ${error.query}`;
  if (!("code" in error)) return error.message;

  return Object.entries(error)
    .filter(([field, value]) => SAFE_ERROR_FIELDS.includes(field) && value !== undefined)
    .map(([field, value]) => `${field} ${String(value)}`)
    .join(", ");
}

function describeError(error: Error): LoggedError {
  return {
    type: error.constructor.name,
    message: safeMessage(error),
    stack:
      (error.stack ?? "")
        .replace(error.message, "")
        .match(/^ +at .*/gm)
        ?.join("\n") ?? "",
    cause: error.cause instanceof Error ? describeError(error.cause) : undefined,
  };
}

/** Logs say what was called and how it went, and never what was sent. */
export function withoutSecrets(options: LogOptions | true): FastifyLoggerOptions {
  return {
    ...(options === true ? {} : options),
    serializers: {
      err: describeError,
      req: ({ method, url, ip }) => ({ method, url: url.replace(/\?.*/, ""), remoteAddress: ip }),
    },
  };
}

/** By default Fastify logs a request and its status on separate lines, which is hard to search. */
export class OneLinePerRequest extends LogController {
  override incomingRequest(request: FastifyRequest): void {
    request.log.debug({ req: request }, "incoming request");
  }

  override requestCompleted(
    error: Error | null | undefined,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    const outcome = { req: request, res: reply, responseTime: reply.elapsedTime };

    if (error) request.log.error({ ...outcome, err: error }, "request errored");
    else request.log.info(outcome, "request completed");
  }
}
