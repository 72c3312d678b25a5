import { idSchema } from "@baton/domain";
import type { Reader } from "../db/store";
import { notFound, refused } from "../lib/refusal";

const FOLDER = "/media/";

export function photoUrl(id: string): string {
  return FOLDER + id;
}

export async function requireUploaded(db: Reader, urls: string[]): Promise<void> {
  const ids = urls.flatMap(url => idSchema.safeParse(url.slice(FOLDER.length)).data ?? []);
  const uploaded = (await db.photos.pick(["id"], { id: ids })).map(photo => photoUrl(photo.id));

  if (urls.some(url => !uploaded.includes(url))) {
    throw refused(
      "unknown_photo",
      "A report can name only photos that were uploaded to this server.",
    );
  }
}

export async function readPhoto(
  db: Reader,
  id: string,
  size: "image" | "thumbnail",
): Promise<Buffer> {
  const [photo] = await db.photos.pick([size], { id });
  if (!photo) throw notFound("That photo isn't on record.");

  return photo[size];
}
