import type { Serial } from "@baton/domain";
import type { Reader } from "../../../server/src/db/store";
import { serialsOf } from "../../../server/src/lib/lists";
import { accounts, sites } from "../demo/cast";
import { serialRange } from "../demo/serials";
import { groupOf, type LabelGroup } from "./label";
import { oddLabels } from "./odd-labels";

async function openShipments(db: Reader): Promise<LabelGroup[]> {
  const shipments = await db.inboundShipments.find(
    { status: ["expected", "receiving"] },
    { by: ["createdAt"] },
  );

  return shipments.map(({ reference, expectedSerials, expectedCount }) =>
    groupOf(reference, expectedSerials ?? serialRange("HX7C", 1, expectedCount)),
  );
}

async function readyToMove(db: Reader, holderId: string): Promise<Serial[]> {
  const headsets = await db.headsets.pick(
    ["serial", "packedIn"],
    { holderId, status: ["in_warehouse", "with_carrier"] },
    { by: ["serial"] },
  );

  return serialsOf(headsets.filter(headset => headset.packedIn === null));
}

/** Anyone on the network may ask, so a database without the demo data gives nothing away. */
export async function labelGroups(db: Reader): Promise<LabelGroup[]> {
  const keeper = await db.staffUsers.first({ email: accounts.keeper.email });
  const carrier = await db.staffUsers.first({ email: accounts.carrier.email });
  if (!keeper?.siteId || !carrier) return [];

  return [
    ...(await openShipments(db)),
    groupOf(`Stock at ${sites.north.name}`, await readyToMove(db, keeper.siteId)),
    groupOf(`With ${carrier.displayName}, the carrier`, await readyToMove(db, carrier.id)),
    await oddLabels(db),
  ];
}
