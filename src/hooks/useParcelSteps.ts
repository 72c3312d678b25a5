import {
  parcelAsHolder,
  personNameSchema,
  type Confirmation,
  type Parcel,
  type Site,
} from "@baton/domain";
import {
  deleteParcelWork,
  deliverParcelWork,
  sendParcelWork,
  unpackParcelWork,
  type Tracking,
} from "../outbox/kinds/parcel-steps";
import { askToConfirm, showQuestion } from "../store/question";
import { useFleet } from "./useFleet";
import { useRemovedRowsReports } from "./useRemovedRowsReports";
import { useServices } from "./useServices";
import { useWorkspace } from "./useWorkspace";

type ParcelSteps = {
  unpack: () => Promise<void>;
  markSent: (tracking: Tracking, confirmation: Confirmation) => Promise<void>;
  markDelivered: () => Promise<void>;
  deleteDraft: () => Promise<boolean>;
};

export function useParcelSteps(parcel: Parcel, destination: Site): ParcelSteps {
  const { connection } = useServices();
  const { drafts, submit, discard } = useWorkspace();
  const fleet = useFleet();
  const askAboutReports = useRemovedRowsReports();

  const asHolder = parcelAsHolder(parcel.id, destination.name);
  const shown = { id: parcel.id, serials: parcel.serials, destination };

  return {
    async unpack() {
      const question = {
        title: "Unpack this parcel?",
        message: "It becomes a draft again.",
        label: "Unpack",
      };
      if (!(await askToConfirm(question))) return;

      await submit(unpackParcelWork(shown));
    },

    markSent(tracking, confirmation) {
      return submit(sendParcelWork(shown, tracking, confirmation));
    },

    async markDelivered() {
      const answer = await showQuestion({
        title: `Delivered to ${destination.name}?`,
        message: "They become the holder of the headsets that are still in the parcel.",
        field: { label: "Contact's name", schema: personNameSchema },
        choices: [{ label: "Mark delivered" }],
      });
      if (!answer) return;

      const serials = fleet.heldBy(asHolder);
      await submit(deliverParcelWork({ ...shown, serials }, answer.text, connection.now()));
    },

    async deleteDraft() {
      const question = {
        title: "Delete this draft?",
        message: "Its task, if it has one, closes too.",
      };
      if (!(await askToConfirm({ ...question, label: "Delete", isDestructive: true })))
        return false;

      const scans = drafts.state.getState().drafts.find(draft => draft.subjectId === parcel.id);
      const rows = scans ? await drafts.rowsOf(scans.id) : parcel.items;
      if (!(await askAboutReports(parcel.id, rows))) return false;

      await submit(deleteParcelWork({ subjectId: parcel.id, title: asHolder.name }));
      if (scans) await discard(scans.id);
      return true;
    },
  };
}
