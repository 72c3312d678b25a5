import type { ZodType } from "zod";

/** What the server would say is wrong with this input, if anything. */
export function inputError(schema: ZodType, value: unknown): string | undefined {
  return schema.safeParse(value).error?.issues[0]?.message;
}
