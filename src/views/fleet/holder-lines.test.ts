import { fleetOf, held, LAST_MOVED_AT } from "../../../testing/fleet";
import { A, B, C, D, X } from "../../../testing/inputs";
import { CLINIC, DEPOT } from "../../../testing/work";
import { outOfUseLines } from "./fleet-lines";
import { findHolders, holderSections } from "./holder-lines";
import { totalsOf } from "./totals";

const PARCEL = { type: "parcel", id: "parcel", kind: "parcel" };
const parcels = [{ id: PARCEL.id, destinationSiteId: CLINIC.id, trackingNumber: "TRK12345" }];
const directory = { sites: [DEPOT, CLINIC], staff: [], formerStaff: [] };

const sourcesOf = groups => ({ fleet: fleetOf(groups, { parcels }), directory });
const counted = lines => lines.map(line => `${line.title} ${line.count}`);

function listed(groups, model = null) {
  const sections = holderSections(sourcesOf(groups), { model, ownHolderId: "me" });
  return counted(sections.flatMap(section => section.items));
}

it("counts each headset in exactly one row", () => {
  const groups = [
    held(DEPOT, [A]),
    held(DEPOT, [B], { status: "under_repair" }),
    held(CLINIC, [C], { missingSince: LAST_MOVED_AT }),
    held(PARCEL, [D, X]),
  ];

  expect([...counted(outOfUseLines(totalsOf(groups), null)), ...listed(groups)]).toEqual([
    "Missing 1",
    "Under repair 1",
    "East Depot 1",
    "Canal Clinic 0",
    "Parcel to Canal Clinic 2",
  ]);
});

it("lists an empty warehouse, but not a borrower with only retired headsets", () => {
  expect(listed([held(CLINIC, [A], { status: "retired" })])).toEqual(["East Depot 0"]);
});

it("counts only the chosen model", () => {
  const groups = [held(DEPOT, [A], { model: "Nimbus" }), held(DEPOT, [B]), held(CLINIC, [C])];

  expect(listed(groups, "Nimbus")).toEqual(["East Depot 1"]);
});

it("keeps the headsets of a site that the directory doesn't have yet", () => {
  expect(listed([held({ ...CLINIC, id: "new" }, [A])])).toContain("Unknown site 1");
});

it("finds a borrower that holds nothing", () => {
  expect(counted(findHolders(sourcesOf([]), "canal"))).toEqual(["Canal Clinic 0"]);
});

it("finds a parcel by its tracking number", () => {
  const found = findHolders(sourcesOf([held(PARCEL, [A])]), "k123");

  expect(counted(found)).toEqual(["Parcel to Canal Clinic 1"]);
});
