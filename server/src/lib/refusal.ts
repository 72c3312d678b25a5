import type { Problem, Serial } from "@baton/domain";

/** An answer other than success. Thrown in a transaction, it undoes that transaction. */
export class Refusal extends Error {
  readonly statusCode: number;
  readonly problem: Problem;

  constructor(statusCode: number, problem: Problem, cause?: unknown) {
    super(problem.message, { cause });
    this.statusCode = statusCode;
    this.problem = problem;
  }
}

export function malformed(message: string, serials?: Serial[]): Refusal {
  return new Refusal(400, { code: "malformed", message, serials });
}

export function forbidden(message: string): Refusal {
  return new Refusal(403, { code: "forbidden", message });
}

export function notFound(message: string): Refusal {
  return new Refusal(404, { code: "not_found", message });
}

export function tooLarge(message: string): Refusal {
  return new Refusal(413, { code: "too_large", message });
}

export function refused(code: string, message: string, serials?: Serial[]): Refusal {
  return new Refusal(422, { code, message, serials });
}

export function tooOften(code: string, message: string): Refusal {
  return new Refusal(429, { code, message });
}
