import { savedSchema, type Saved } from "@baton/domain";
import type { Api } from "../api/client";
import { uploadPhoto } from "../api/damage";
import { CallFailure } from "../api/failure";
import type { Device } from "../device/device";
import type { OutboxItem } from "./item";
import { kindOf } from "./kinds/table";
import type { Outbox } from "./outbox";

const PHOTO_MISSING = {
  code: "photo_missing",
  message: "A photo is no longer on this phone. Take it again.",
};

export type SendContext = { api: Api; outbox: Outbox; device: Device };

async function uploadPhotos(
  { api, outbox, device }: SendContext,
  item: OutboxItem,
): Promise<string[]> {
  const photos = [...item.photos];

  for (const [index, { id, url }] of item.photos.entries()) {
    if (url !== null) continue;

    const file = await device.photos.read(id);
    if (!file) throw new CallFailure("refused", PHOTO_MISSING);

    photos[index] = { id, url: await uploadPhoto(api, id, file) };
    await outbox.update(item.clientId, { photos: [...photos] });
  }

  return photos.flatMap(photo => photo.url ?? []);
}

/** Sends one item, its photos first. */
export async function sendItem(context: SendContext, item: OutboxItem): Promise<Saved> {
  const { work } = item;

  const photoUrls = await uploadPhotos(context, item);
  const body = photoUrls.length > 0 ? { ...work.payload, photoUrls } : work.payload;

  return context.api.sendQueued(kindOf(work).path(work), body, savedSchema);
}
