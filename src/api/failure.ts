import { problemSchema, type Problem } from "@baton/domain";

export type Reply = {
  status: number;
  /** It has the header that Baton's server puts on every reply. */
  isOurs: boolean;
  etag: string | null;
  body: unknown;
};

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

const SERVER_AWAY: Problem = {
  code: "server_away",
  message: "The server is not available just now.",
};

const NOT_OUR_SERVER: Problem = {
  code: "foreign_reply",
  message: "Something other than Baton's server answered. This Wi-Fi may need a login.",
};

const CUT_OFF: Problem = {
  code: "cut_off",
  message: "The server's reply was cut off. Check your connection.",
};

const APP_TOO_OLD: Problem = {
  code: "app_too_old",
  message:
    "This version can't read the server's reply. Update Baton. Your work stays on the phone.",
};

export function unreadableReply({ status, isOurs, body }: Reply): CallFailure {
  if (status >= 500) return new CallFailure("unreachable", SERVER_AWAY, status);
  if (!isOurs) return new CallFailure("unreachable", NOT_OUR_SERVER, status);
  // Android hands over a body that was cut off as if it were whole.
  if (body === undefined) return new CallFailure("unreachable", CUT_OFF, status);

  return new CallFailure("try_later", APP_TOO_OLD, status);
}

const TOO_LARGE: Problem = { code: "too_large", message: "This is too large for the server." };

export function failureFromReply(reply: Reply): CallFailure {
  const { status, body } = reply;
  const problem = problemSchema.safeParse(body).data;

  // A proxy words its 413 in its own way, and sending the same bytes again can't help.
  if (status === 413) return new CallFailure("refused", problem ?? TOO_LARGE, status);
  if (!problem || status < 400) return unreadableReply(reply);
  if (status === 401) return new CallFailure("signed_out", problem, status);

  const isTemporary = status === 408 || status === 429 || status >= 500;
  return new CallFailure(isTemporary ? "try_later" : "refused", problem, status);
}
