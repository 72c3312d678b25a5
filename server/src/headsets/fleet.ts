import type { Fleet } from "@baton/domain";
import { holderOf } from "../custody/move";
import type { Reader } from "../db/store";
import { lookUpNames } from "../directory/names";
import { distinct, serialsOf } from "../lib/lists";
import { hashOf } from "../lib/secrets";

export async function fleetEtag(db: Reader): Promise<string> {
  return `W/"${hashOf(await db.fleetVersion())}"`;
}

export async function readFleet(db: Reader): Promise<Fleet> {
  const [groups, reported, scannedInError] = await Promise.all([
    db.groupFleet(),
    db.damageReports.pick(["serial"], { status: "open" }),
    db.headsets.pick(["serial"], { retiredReason: "scanned_in_error" }),
  ]);
  const holderIds = groups.map(group => group.holderId);
  const names = await lookUpNames(db, holderIds);

  return {
    groups: groups.map(group => ({ ...group, holder: names.holder(holderOf(group)) })),
    withOpenReport: distinct(serialsOf(reported)),
    scannedInError: serialsOf(scannedInError),
  };
}
