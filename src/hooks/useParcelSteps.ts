import {
  parcelAsHolder,
  personNameSchema,
  siteAsHolder,
  type Parcel,
  type SendRequest,
  type Site,
} from "@baton/domain";
import { randomUUID } from "expo-crypto";
import { askToConfirm, showQuestion } from "../store/question";
import { useFleet } from "./useFleet";
import { useServices } from "./useServices";
import { useWorkspace } from "./useWorkspace";

type ParcelSteps = {
  unpack: () => Promise<void>;
  markSent: (request: SendRequest) => Promise<void>;
  markDelivered: () => Promise<void>;
  deleteDraft: () => Promise<boolean>;
};

export function useParcelSteps(parcel: Parcel, destination: Site): ParcelSteps {
  const { connection } = useServices();
  const { drafts, submit, discard } = useWorkspace();
  const fleet = useFleet();

  const asHolder = parcelAsHolder(parcel.id, destination.name);
  const step = { subjectId: parcel.id, title: asHolder.name, serials: parcel.serials };

  return {
    async unpack() {
      const question = {
        title: "Unpack this parcel?",
        message: "It becomes a draft again.",
        label: "Unpack",
      };
      if (!(await askToConfirm(question))) return;

      await submit({ ...step, kind: "unpack_parcel", payload: { clientId: randomUUID() } });
    },

    markSent(payload) {
      return submit({ ...step, kind: "send_parcel", movesTo: asHolder, payload });
    },

    async markDelivered() {
      const answer = await showQuestion({
        title: `Delivered to ${destination.name}?`,
        message: "They become the holder of the headsets that are still in the parcel.",
        field: { label: "Contact's name", schema: personNameSchema },
        choices: [{ label: "Mark delivered" }],
      });
      if (!answer) return;

      await submit({
        ...step,
        kind: "deliver_parcel",
        serials: fleet.heldBy(asHolder),
        movesTo: siteAsHolder(destination),
        payload: { clientId: randomUUID(), confirmedAt: connection.now(), acceptedBy: answer.text },
      });
    },

    async deleteDraft() {
      const question = {
        title: "Delete this draft?",
        message: "Its task, if it has one, closes too.",
      };
      if (!(await askToConfirm({ ...question, label: "Delete", isDestructive: true })))
        return false;

      await submit({
        ...step,
        kind: "delete_parcel",
        serials: [],
        payload: { clientId: randomUUID() },
      });

      const scans = drafts.state.getState().drafts.find(draft => draft.subjectId === parcel.id);
      if (scans) await discard(scans.id);
      return true;
    },
  };
}
