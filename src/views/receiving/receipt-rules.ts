import { indexListedSerials, limits, type PackingList, type Serial } from "@baton/domain";
import { memoize } from "../../lib/memoize";
import type { FleetView } from "../headsets/fleet-view";
import type { Assessment, ScanRules } from "../scanning/scan-rules";
import { joinDetails } from "../wording";
import type { ShipmentView } from "./shipment-view";

const indexOf = memoize(indexListedSerials);

export function receiptRules(
  shipment: ShipmentView,
  allLists: PackingList[],
  fleet: FleetView,
): ScanRules {
  const { id, siteId, parcelId, expectedSerials, expectedCount, receivedBy } = shipment;
  const listed = expectedSerials && indexOf(expectedSerials);

  function otherListWith(serial: Serial): PackingList | undefined {
    return allLists.find(
      list => list.id !== id && list.expectedSerials && indexOf(list.expectedSerials).has(serial),
    );
  }

  function assess(serial: Serial): Assessment {
    const receiver = receivedBy.get(serial);
    if (receiver) {
      const warning = `Already received by ${receiver}`;
      return { note: "", warning, needsOverride: false, isCounted: true };
    }

    const isUnexpected = listed !== null && !listed.has(serial);
    const otherList = listed?.has(serial) ? undefined : otherListWith(serial);

    const known = fleet.wasScannedInError(serial) ? undefined : fleet.find(serial);
    const isRetired = known?.status === "retired";
    const isElsewhere = known !== undefined && ![siteId, parcelId].includes(known.holder.id);
    const needsOverride = isElsewhere && !isRetired;

    return {
      note: listed?.has(serial) ? "Expected" : "",
      warning: joinDetails(
        isUnexpected && "Unexpected",
        otherList && `Listed on ${otherList.reference}`,
        isRetired && "Retired",
        needsOverride && `Held by ${known.holder.name}`,
      ),
      needsOverride,
      isUnexpected,
    };
  }

  function isKnown(serial: Serial): boolean {
    return fleet.find(serial) !== undefined || otherListWith(serial) !== undefined;
  }

  return {
    record: "shipment",
    limit: limits.serialsPerShipment,
    labels: { listed, isKnown },
    assess,
    hasOpenReport: fleet.hasOpenReport,
    goal: {
      expected: expectedCount,
      receivedEarlier: receivedBy.size,
      outstanding: expectedSerials?.filter(serial => !receivedBy.has(serial)) ?? null,
    },
  };
}
