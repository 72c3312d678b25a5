import { writeFile } from "node:fs/promises";
import { idSchema, limits } from "@baton/domain";
import type { FastifyRequest } from "fastify";
import { z } from "zod";
import { malformed, tooLarge } from "../lib/refusal";

const fieldsSchema = z.object({ clientId: z.object({ value: idSchema }) });

const WHAT_TO_SEND = "Send a multipart form with a clientId and then a file.";

function refuseAsMalformed(): never {
  throw malformed(WHAT_TO_SEND);
}

/** Writes the uploaded file to `path`, and gives the form's clientId. */
export async function readUpload(request: FastifyRequest, path: string): Promise<string> {
  const part = (await request.file().catch(refuseAsMalformed)) ?? refuseAsMalformed();

  await writeFile(path, part.file, { mode: 0o600 }).catch((error: Error) => {
    // An error from the disk is the server's own, so the phone should try again.
    throw "syscall" in error ? error : malformed(WHAT_TO_SEND);
  });
  if (part.file.truncated) {
    throw tooLarge(`A photo can be at most ${limits.photoBytes / 1024 / 1024} MB.`);
  }

  return fieldsSchema.safeParse(part.fields).data?.clientId.value ?? refuseAsMalformed();
}
