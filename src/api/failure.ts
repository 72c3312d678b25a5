import { problemSchema, type Problem } from "@baton/domain";

export type FailureKind =
  /** No reply, or one that isn't from our server, such as a Wi-Fi login page. */
  | "unreachable"
  /** Our server answered, and the same call may work later. */
  | "try_later"
  | "signed_out"
  | "refused";

export class CallFailure extends Error {
  constructor(
    readonly kind: FailureKind,
    readonly problem: Problem,
    readonly status: number | null = null,
  ) {
    super(problem.message);
  }
}

export function isFailure(error: unknown, kind: FailureKind): error is CallFailure {
  return error instanceof CallFailure && error.kind === kind;
}

export function noReply(): CallFailure {
  const message = "Can't reach the server. Check your connection.";
  return new CallFailure("unreachable", { code: "no_reply", message });
}

export function timedOut(): CallFailure {
  const message = "The server took too long to answer.";
  return new CallFailure("unreachable", { code: "timeout", message });
}

export function unexpectedReply(status: number): CallFailure {
  const message =
    status >= 500
      ? "The server is not available just now."
      : "Something other than Baton's server answered. This Wi-Fi may need a login.";

  return new CallFailure("unreachable", { code: "foreign_reply", message }, status);
}

const TOO_LARGE: Problem = { code: "too_large", message: "This is too large for the server." };

export function failureFromReply(status: number, body: unknown): CallFailure {
  const problem = problemSchema.safeParse(body).data;

  // A proxy words its 413 in its own way, and sending the same bytes again can't help.
  if (status === 413) return new CallFailure("refused", problem ?? TOO_LARGE, status);
  if (!problem || status < 400) return unexpectedReply(status);
  if (status === 401) return new CallFailure("signed_out", problem, status);

  const isTemporary = status === 408 || status === 429 || status >= 500;
  return new CallFailure(isTemporary ? "try_later" : "refused", problem, status);
}
