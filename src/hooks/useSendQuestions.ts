import { countOf, type Parcel } from "@baton/domain";
import { askToConfirm } from "../store/question";
import { formatDayAndTime } from "../views/dates";
import { parcelTrackedAs } from "../views/parcels/tracking";
import { joinDetails } from "../views/wording";
import { useFleet } from "./useFleet";
import { useLocalDay } from "./useLocalDay";

/**
 * Gives the function that asks what has to be asked before Mark sent, and says whether to go on.
 * `change` says how the parcel has changed since it was opened, if it has.
 */
export function useSendQuestions(
  parcel: Parcel,
  change: string,
): (trackingNumber: string) => Promise<boolean> {
  const fleet = useFleet();
  const today = useLocalDay();

  async function askAboutChange(): Promise<boolean> {
    if (!change) return true;

    return askToConfirm({
      title: "This parcel has changed",
      message: change,
      label: `Send ${countOf(parcel.serials.length, "headset")}`,
    });
  }

  async function askAboutNumber(trackingNumber: string): Promise<boolean> {
    const other = parcelTrackedAs(trackingNumber, fleet);
    if (!other) return true;

    const { name } = fleet.nameHolder({ type: "parcel", id: other.id });
    const sent = other.sentAt && formatDayAndTime(other.sentAt, today);

    return askToConfirm({
      title: "Another parcel has this tracking number",
      message: `${joinDetails(name, other.cargoCompany, sent)}\n\nIt is still under way. Check the label, unless both are one consignment.`,
      label: "Use it for both",
    });
  }

  return async trackingNumber => (await askAboutChange()) && (await askAboutNumber(trackingNumber));
}
