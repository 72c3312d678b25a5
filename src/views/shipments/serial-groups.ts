import { countOf, formatCount, type Serial, type ShipmentDetail } from "@baton/domain";
import type { IconName } from "../../theme/labels";
import { formatDayAndTime } from "../dates";
import { formatPlace, joinDetails } from "../wording";

/** A row on a shipment's page that opens a list of serials. */
export type GroupRow = {
  id: string;
  icon: IconName;
  title: string;
  subtitle: string;
  group: { title: string; serials: Serial[] };
  /** They count as received with this shipment. */
  isCounted: boolean;
};

export function receiptGroups({ receipts }: ShipmentDetail, today: Date): GroupRow[] {
  return receipts.map(receipt => ({
    id: receipt.id,
    icon: "download",
    title: `${countOf(receipt.serials.length, "headset")} by ${receipt.receivedByName}`,
    subtitle: joinDetails(formatDayAndTime(receipt.confirmedAt, today), formatPlace(receipt)),
    group: { title: `Received by ${receipt.receivedByName}`, serials: receipt.serials },
    isCounted: true,
  }));
}

function uncounted(title: string, subtitle: string, icon: IconName, serials: Serial[]): GroupRow {
  return {
    id: title,
    icon,
    title: `${formatCount(serials.length)} ${title.toLowerCase()}`,
    subtitle,
    group: { title, serials },
    isCounted: false,
  };
}

export function uncountedGroups(shipment: ShipmentDetail): GroupRow[] {
  const { cameWithOthers, alreadyInStockSerials, struckOffSerials } = shipment;
  const references = [...new Set(cameWithOthers.map(each => each.reference))].join(", ");
  const separate = cameWithOthers.map(each => each.serial);

  return [
    uncounted("Came separately", `With ${references}`, "shuffle", separate),
    uncounted("Already in stock", "Here before this shipment", "archive", alreadyInStockSerials),
    uncounted("Struck off", "Scanned in error", "slash", struckOffSerials),
  ].filter(row => row.group.serials.length > 0);
}
