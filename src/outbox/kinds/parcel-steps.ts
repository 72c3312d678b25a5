import {
  NO_PLACE,
  parcelAsHolder,
  siteAsHolder,
  type Confirmation,
  type DeleteParcelRequest,
  type Serial,
  type Site,
} from "@baton/domain";
import { randomUUID } from "expo-crypto";
import type { Work } from "../work";
import { pickConfirmation, type KindDefinition } from "./definition";
import { parcelItems } from "./pack-parcel";

/** A parcel as it was on screen when the user took a step with it. */
type ShownParcel = { id: string; serials: Serial[]; destination: Site };

export type Tracking = { cargoCompany: string; trackingNumber: string };

function stepOn(parcel: ShownParcel): Pick<Work, "subjectId" | "title" | "serials"> {
  const { id, serials, destination } = parcel;
  return { subjectId: id, title: parcelAsHolder(id, destination.name).name, serials };
}

const anyStep = {
  isTitledBySerial: false,
  summary: null,
  photoIds: (): string[] => [],
  holdsBackSerials: true,
  discardsLaterSteps: true,
};

export function unpackParcelWork(parcel: ShownParcel): Work {
  return { ...stepOn(parcel), kind: "unpack_parcel", payload: { clientId: randomUUID() } };
}

export const unpackParcel: KindDefinition<"unpack_parcel"> = {
  ...anyStep,
  words: { label: "Parcel unpacked", icon: "package", tone: "neutral" },
  path: work => `/parcels/${work.subjectId}/unpack`,
  confirmation: () => null,
  rows: () => [],
  withOnlyRows: null,
  closesTask: () => false,
  effect: () => ({ parcelChanges: { status: "draft" } }),
};

export function sendParcelWork(
  parcel: ShownParcel,
  tracking: Tracking,
  confirmation: Confirmation,
): Work {
  return {
    ...stepOn(parcel),
    kind: "send_parcel",
    movesTo: parcelAsHolder(parcel.id, parcel.destination.name),
    payload: { ...confirmation, ...tracking, serials: parcel.serials },
  };
}

export const sendParcel: KindDefinition<"send_parcel"> = {
  ...anyStep,
  words: { label: "Parcel sent", icon: "truck", tone: "warning" },
  path: work => `/parcels/${work.subjectId}/sent`,
  confirmation: pickConfirmation,
  rows: work => parcelItems(work.serials),
  withOnlyRows(work, rows) {
    const kept = new Set(rows.map(row => row.serial));
    const removed = work.serials.filter(serial => !kept.has(serial));
    const leaveOut = [...(work.payload.leaveOut ?? []), ...removed];

    return { ...work, payload: { ...work.payload, serials: [...kept], leaveOut } };
  },
  closesTask: () => true,
  effect: ({ payload }) => ({
    parcelChanges: {
      status: "sent",
      cargoCompany: payload.cargoCompany,
      trackingNumber: payload.trackingNumber,
      sentAt: payload.confirmedAt,
      sentLat: payload.lat,
      sentLng: payload.lng,
    },
  }),
};

export function deliverParcelWork(
  parcel: ShownParcel,
  acceptedBy: string,
  confirmedAt: string,
): Work {
  return {
    ...stepOn(parcel),
    kind: "deliver_parcel",
    movesTo: siteAsHolder(parcel.destination),
    payload: { clientId: randomUUID(), confirmedAt, acceptedBy },
  };
}

export const deliverParcel: KindDefinition<"deliver_parcel"> = {
  ...anyStep,
  words: { label: "Parcel delivered", icon: "check-circle", tone: "good" },
  path: work => `/parcels/${work.subjectId}/delivered`,
  confirmation: ({ payload: { clientId, confirmedAt } }) => ({
    clientId,
    confirmedAt,
    ...NO_PLACE,
  }),
  rows: () => [],
  withOnlyRows: null,
  closesTask: () => false,
  effect: work => ({
    parcelChanges: { status: "delivered", deliveredAt: work.payload.confirmedAt },
  }),
};

export function deleteParcelWork(
  { subjectId, title }: Pick<Work, "subjectId" | "title">,
  options: Pick<DeleteParcelRequest, "onlyContents"> = {},
): Work {
  // A draft holds no headsets, so no work on a headset has to wait for its deletion.
  return {
    kind: "delete_parcel",
    subjectId,
    title,
    serials: [],
    payload: { clientId: randomUUID(), ...options },
  };
}

export const deleteParcel: KindDefinition<"delete_parcel"> = {
  ...anyStep,
  words: { label: "Draft deleted", icon: "trash-2", tone: "neutral" },
  path: work => `/parcels/${work.subjectId}/delete`,
  confirmation: () => null,
  rows: () => [],
  withOnlyRows: null,
  closesTask: ({ payload }) => !payload.onlyContents,
  effect: ({ payload, subjectId }) =>
    payload.onlyContents
      ? { parcelChanges: { serials: [], items: [] } }
      : { deletedParcelId: subjectId },
};
