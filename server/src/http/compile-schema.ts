import { z } from "zod";

const compiledSchemas = new WeakMap<z.ZodType, z.ZodType>();

/** Compiling is slow, and many routes share a schema, so each is compiled once. */
export function compileSchema(schema: z.ZodType): z.ZodType {
  const compiled = compiledSchemas.get(schema) ?? z.compile(schema);
  compiledSchemas.set(schema, compiled);

  return compiled;
}
