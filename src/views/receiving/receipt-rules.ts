import {
  indexListedSerials,
  limits,
  listEntryFor,
  type PackingList,
  type Serial,
} from "@baton/domain";
import { memoize } from "../../lib/memoize";
import { startingRow } from "../damage/known-condition";
import type { FleetView } from "../headsets/fleet-view";
import { goalOf, type Assessment, type ScanRules } from "../scanning/scan-rules";
import { joinDetails } from "../wording";
import { isAlreadyInStock } from "./in-stock";
import type { ShipmentView } from "./shipment-view";

const indexOf = memoize(indexListedSerials);

export function receiptRules(
  shipment: ShipmentView,
  allLists: PackingList[],
  fleet: FleetView,
): ScanRules {
  const { id, siteId, parcelId, expectedSerials, receivedBy } = shipment;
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
      return { note: "", warning, needsOverride: false, addsNothing: true };
    }

    if (isAlreadyInStock(serial, shipment, fleet)) {
      const warning = "Already in stock, so not counted";
      return { note: "", warning, needsOverride: false, addsNothing: true };
    }

    const isListed = listed !== null && listEntryFor(serial, listed) !== undefined;
    const isUnexpected = listed !== null && !isListed;
    const otherList = isListed ? undefined : otherListWith(serial);

    const known = fleet.wasScannedInError(serial) ? undefined : fleet.find(serial);
    const isRetired = known?.status === "retired";
    const isElsewhere = known !== undefined && ![siteId, parcelId].includes(known.holder.id);
    const needsOverride = isElsewhere && !isRetired;

    return {
      note: isListed ? "Expected" : "",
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
    // A struck-off record must not vouch for the same wrong scan a second time.
    const isInFleet = fleet.find(serial) !== undefined && !fleet.wasScannedInError(serial);
    return isInFleet || otherListWith(serial) !== undefined;
  }

  return {
    record: "shipment",
    limit: limits.serialsPerShipment,
    labels: { listed, isKnown },
    assess,
    startingRow: serial => startingRow(fleet, serial),
    hasOpenReport: fleet.hasOpenReport,
    isMissing: fleet.isMissing,
    goal: goalOf(shipment, [...receivedBy.keys()]),
    comparesLengths: !listed,
  };
}
