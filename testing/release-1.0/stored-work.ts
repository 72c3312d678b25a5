// phone.json is all that release 1.0's screens stored on the phone of the keeper Kim Bakker, whose
// server is in database.sql. Never edit it. This reads it without any of today's code.
import { storage } from "./phone.json";

const releasedPaths = {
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

const valueAt = key => JSON.parse(storage[key]).value;

const valuesUnder = prefix =>
  Object.keys(storage)
    .filter(key => key.startsWith(prefix))
    .map(valueAt);

export const releasedDrafts = valuesUnder("draft/");

export const releasedItems = valuesUnder("outbox/")
  .sort((one, other) => one.position - other.position)
  .map(({ partKeys, ...item }) => ({ ...item, work: JSON.parse(partKeys.map(valueAt).join("")) }));

/** What 1.0 would send for each queued item, in order, after the photos that it has yet to upload. */
export const releasedRequests = releasedItems
  .filter(item => item.state === "queued")
  .map(({ work, photos }) => ({
    photosToUpload: photos.filter(photo => photo.url === null).map(photo => photo.id),
    path: releasedPaths[work.kind](work.subjectId),
    body: {
      ...work.payload,
      ...(photos.length > 0 && { photoUrls: photos.map(photo => `/media/${photo.id}`) }),
    },
  }));
