import { savedSchema } from "@baton/domain";
import type { Api } from "../api/client";
import { uploadPhoto } from "../api/damage";
import { CallFailure } from "../api/failure";
import type { Device } from "../device/device";
import type { OutboxItem, Work } from "./item";
import type { Outbox } from "./outbox";

const paths: Record<Work["kind"], (subjectId: string) => string> = {
  receipt: id => `/shipments/${id}/confirm`,
  handoff: () => "/handoffs",
  damage_report: () => "/damage-reports",
  withdraw_report: id => `/damage-reports/${id}/withdraw`,
  pack_parcel: () => "/parcels",
  unpack_parcel: id => `/parcels/${id}/unpack`,
  send_parcel: id => `/parcels/${id}/sent`,
  deliver_parcel: id => `/parcels/${id}/delivered`,
  delete_parcel: id => `/parcels/${id}/delete`,
  read_notice: id => `/notices/${id}/read`,
};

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
    await outbox.note(item.clientId, { photos: [...photos] });
  }

  return photos.flatMap(photo => photo.url ?? []);
}

/** Sends one item, its photos first. */
export async function sendItem(context: SendContext, item: OutboxItem): Promise<void> {
  const { kind, subjectId, payload } = item.work;

  const photoUrls = await uploadPhotos(context, item);
  const body = kind === "damage_report" ? { ...payload, photoUrls } : payload;

  await context.api.send("POST", paths[kind](subjectId), body, savedSchema);
}
