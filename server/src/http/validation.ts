import { limits, NOT_A_SERIAL } from "@baton/domain";
import type { FastifySchemaCompiler } from "fastify";
import { z } from "zod";
import { compileSchema } from "./compile-schema";
import { malformed, type Refusal, tooLarge } from "../lib/refusal";

const LONGEST_LIST = 2 * limits.serialsPerShipment;

type Issue = z.core.$ZodIssue;

function fieldsOf(input: unknown): unknown[] {
  const isRecord = typeof input === "object" && input !== null && !Array.isArray(input);
  return isRecord ? Object.values(input) : [];
}

/** Zod checks every entry before it counts them, and a few megabytes can hold millions. */
function truncateLongLists(input: unknown): void {
  const fields = fieldsOf(input);

  for (const value of [...fields, ...fields.flatMap(fieldsOf)]) {
    if (Array.isArray(value)) value.splice(LONGEST_LIST + 1);
  }
}

/** For the checks that have no sentence of their own in the schema. */
function plainSentence({ path = [], input }: z.core.$ZodRawIssue): string {
  if (path.length === 0) return "The request isn't in the form that this call takes.";

  const field = z.core.toDotPath(path);
  return input === undefined
    ? `The request lacks ${field}.`
    : `The request's ${field} isn't valid.`;
}

function isTooManyHeadsets(issue: Issue): boolean {
  return (
    issue.code === "too_big" && issue.origin === "array" && issue.maximum >= limits.serialsPerMove
  );
}

function refusalFor(issues: Issue[]): Refusal {
  const tooMany = issues.find(isTooManyHeadsets);
  if (tooMany) return tooLarge(tooMany.message);

  const serials = issues
    .filter(issue => issue.message === NOT_A_SERIAL)
    .map(issue => issue.input)
    .filter(input => typeof input === "string");
  if (serials.length > 0) return malformed(NOT_A_SERIAL, serials);

  return malformed(issues[0]?.message ?? "The request isn't valid.");
}

export const validateWithZod: FastifySchemaCompiler<z.ZodType> = ({ schema }) => {
  const compiled = compileSchema(schema);

  return (input: unknown) => {
    truncateLongLists(input);

    const result = compiled.safeParse(input, { error: plainSentence, reportInput: true });
    return result.success ? { value: result.data } : { error: refusalFor(result.error.issues) };
  };
};
