import type { FastifySerializerCompiler } from "fastify";
import type { z } from "zod";
import { compileSchema } from "./compile-schema";

/**
 * Checks a reply as the phone will, and drops whatever its schema doesn't name. The type
 * provider's own serializer runs schemas backwards, which Zod can't compile.
 */
export const serializeWithZod: FastifySerializerCompiler<z.ZodType> = ({ schema }) => {
  const compiled = compileSchema(schema);
  return (reply: unknown) => JSON.stringify(compiled.parse(reply));
};
