import {
  formatCount,
  statusWith,
  type Directory,
  type FleetGroup,
  type Holder,
  type HolderKind,
} from "@baton/domain";
import { matchesSearch } from "../../lib/matches";
import type { FleetView } from "../headsets/fleet-view";
import { joinDetails, statusWords } from "../wording";
import type { CountLine } from "./fleet-lines";
import { holderLink, withModel } from "./fleet-links";
import { profileOf, type HolderProfile } from "./holder-profile";
import { byHolder, inService, ofModel, totalsOf, type Category } from "./totals";

type Sources = {
  fleet: FleetView;
  directory: Directory | undefined;
  /** "Counted today", for a warehouse's row. */
  lastCounted?: (siteId: string) => string | null;
};

type HolderSection = { title: string; category: Category; items: CountLine[] };

const SECTIONS: { kind: HolderKind; title: string; category: Category }[] = [
  { kind: "warehouse", title: "Warehouses", category: "inStock" },
  { kind: "borrower", title: "Borrowers", category: "atBorrowers" },
  { kind: "staff", title: "Carriers", category: "onTheWay" },
  { kind: "parcel", title: "Parcels", category: "onTheWay" },
];

const byName = new Intl.Collator("en");

/** Everyone who holds a headset or could, by name. A keeper stands for their warehouse. */
function everyHolder({ fleet, directory }: Sources): HolderProfile[] {
  const { sites = [], staff = [], formerStaff = [] } = directory ?? {};
  const people = [...staff.filter(person => person.role !== "keeper"), ...formerStaff];
  const types = new Map<string, Holder["type"]>();

  for (const { id } of sites) types.set(id, "site");
  for (const { id } of people) types.set(id, "staff");
  for (const [id, [group]] of byHolder(fleet.groups())) if (group) types.set(id, group.holderType);

  const holders = [...types].map(([id, type]) => profileOf({ type, id }, fleet, directory));
  return holders.sort((one, other) => byName.compare(one.name, other.name));
}

function aboutHolder(
  { id, kind, site, parcel, kindName }: HolderProfile,
  { lastCounted }: Sources,
): string {
  if (parcel) return joinDetails(parcel.cargoCompany, parcel.trackingNumber);

  const counted = kind === "warehouse" ? lastCounted?.(id) : null;
  return counted ?? site?.city ?? kindName;
}

/** Its count leaves out what has a row of its own, so that the tab's rows add up to the fleet. */
function lineOf(holder: HolderProfile, groups: FleetGroup[], about: string): CountLine {
  const totals = totalsOf(byHolder(groups).get(holder.id) ?? []);
  const { icon, tone } = statusWords[statusWith[holder.kind]];

  return {
    kind: "count",
    title: holder.name,
    subtitle: joinDetails(
      about,
      totals.underRepair > 0 && `+${formatCount(totals.underRepair)} under repair`,
      totals.missing > 0 && `+${formatCount(totals.missing)} missing`,
    ),
    icon,
    tone,
    count: inService(totals),
    link: holderLink(holder),
  };
}

type Viewer = { model: string | null; ownHolderId: string };

/** Every warehouse, and the others that hold any. The viewer's own comes first in its section. */
export function holderSections(sources: Sources, { model, ownHolderId }: Viewer): HolderSection[] {
  const groups = ofModel(sources.fleet.groups(), model);
  const holdsAny = ({ id }: Holder): boolean =>
    (byHolder(groups).get(id) ?? []).some(group => group.status !== "retired");

  const listed = everyHolder(sources).filter(each => each.kind === "warehouse" || holdsAny(each));
  listed.sort((one, other) => Number(other.id === ownHolderId) - Number(one.id === ownHolderId));

  return SECTIONS.map(({ kind, title, category }) => ({
    title,
    category,
    items: listed
      .filter(holder => holder.kind === kind)
      .map(holder => lineOf(holder, groups, aboutHolder(holder, sources)))
      .map(line => ({ ...line, link: withModel(line.link, model) })),
  }));
}

/** By name, city, contact, cargo company or tracking number, whether or not they hold anything. */
export function findHolders(sources: Sources, search: string): CountLine[] {
  function matches({ name, site, parcel }: HolderProfile): boolean {
    const facts = [site?.city, site?.contactName, parcel?.cargoCompany, parcel?.trackingNumber];
    return matchesSearch(joinDetails(name, ...facts), search);
  }

  return everyHolder(sources)
    .filter(matches)
    .map(holder => lineOf(holder, sources.fleet.groups(), aboutHolder(holder, sources)));
}
