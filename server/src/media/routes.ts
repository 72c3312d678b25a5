import { randomUUID } from "node:crypto";
import { rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { limits, mediaReplySchema, type Saved } from "@baton/domain";
import multipart from "@fastify/multipart";
import type { FastifyRequest } from "fastify";
import { type Api, idParams } from "../http/api";
import { findStoredReply, saveOnceAs } from "../http/save-once";
import { photoUrl, readPhoto } from "./photos";
import { readUpload } from "./read-upload";
import { redrawPhoto } from "./redraw-photo";

async function savePhoto(request: FastifyRequest, path: string): Promise<Saved> {
  const id = await readUpload(request, path);

  const stored = await findStoredReply(request.server.store.read, request, id);
  if (stored) return stored;

  // Before the transaction, so that no connection is held while the picture is decoded.
  const pictures = await redrawPhoto(path);

  return saveOnceAs(request, id, async tx => {
    await tx.photos.insert({ id, uploadedBy: request.user.id, ...pictures });
    return { id };
  });
}

/** An upload waits for its turn in a temporary file, so that many at once take no more memory. */
async function receivePhoto(request: FastifyRequest): Promise<Saved> {
  const path = join(tmpdir(), `baton-upload-${randomUUID()}`);

  try {
    return await savePhoto(request, path);
  } finally {
    await rm(path, { force: true });
  }
}

/** A plugin of its own, so that no other route takes multipart bodies. */
export async function mediaRoutes(api: Api): Promise<void> {
  const db = api.store.read;

  await api.register(multipart, {
    limits: { fileSize: limits.photoBytes, fieldSize: 1024, parts: 10 },
  });

  api.post(
    "/media",
    {
      schema: {
        description: "Takes a multipart form: `clientId`, then a JPEG as `file`.",
        response: { 200: mediaReplySchema },
      },
    },
    async request => ({ url: photoUrl((await receivePhoto(request)).id) }),
  );

  api.get("/media/:id", { schema: { params: idParams } }, async ({ params }, reply) =>
    reply.type("image/jpeg").send(await readPhoto(db, params.id, "image")),
  );

  api.get("/media/:id/thumbnail", { schema: { params: idParams } }, async ({ params }, reply) =>
    reply.type("image/jpeg").send(await readPhoto(db, params.id, "thumbnail")),
  );
}
