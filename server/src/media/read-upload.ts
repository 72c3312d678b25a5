import { idSchema, limits } from "@baton/domain";
import type { FastifyRequest } from "fastify";
import { z } from "zod";
import { malformed, tooLarge } from "../lib/refusal";

const fieldsSchema = z.object({ clientId: z.object({ value: idSchema }) });

const WHAT_TO_SEND = "Send a multipart form with a clientId and then a file.";

export async function readUpload(
  request: FastifyRequest,
): Promise<{ clientId: string; file: Buffer }> {
  function refuse(error: unknown): never {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) {
      throw tooLarge(`A photo can be at most ${limits.photoBytes / 1024 / 1024} MB.`);
    }

    throw malformed(WHAT_TO_SEND);
  }

  const part = await request.file().catch(refuse);
  const file = await part?.toBuffer().catch(refuse);
  const fields = fieldsSchema.safeParse(part?.fields);
  if (!file || !fields.success) throw malformed(WHAT_TO_SEND);

  return { clientId: fields.data.clientId.value, file };
}
