import type { FastifySerializerCompiler } from "fastify";
import { z } from "zod";

/**
 * Checks a reply as the phone will, and drops whatever its schema doesn't name. The type
 * provider's own serializer runs schemas backwards, which Zod can't compile.
 */
export const serializeWithZod: FastifySerializerCompiler<z.ZodType> = ({ schema }) => {
  const compiled = z.compile(schema);
  return (reply: unknown) => JSON.stringify(compiled.parse(reply));
};
