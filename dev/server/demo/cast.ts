import type { Role } from "@baton/domain";
import type { SiteRow } from "../../../server/src/db/schema";

export const sites = {
  north: { name: "North Warehouse", kind: "warehouse", city: "Leeds", lat: 53.7772, lng: -1.5247 },
  south: {
    name: "South Warehouse",
    kind: "warehouse",
    city: "Reading",
    lat: 51.4305,
    lng: -0.9781,
  },
  clinic: { name: "Harbor Clinic", kind: "borrower", city: "Hull", lat: 53.7393, lng: -0.3375 },
  college: {
    name: "Millbrook College",
    kind: "borrower",
    city: "York",
    lat: 53.9459,
    lng: -1.0579,
  },
  museum: {
    name: "Foundry Museum",
    kind: "borrower",
    city: "Sheffield",
    lat: 53.3894,
    lng: -1.4721,
  },
  studio: {
    name: "Atlas Architects",
    kind: "borrower",
    city: "Bristol",
    lat: 51.4491,
    lng: -2.5987,
  },
  academy: {
    name: "Kestrel Flight School",
    kind: "borrower",
    city: "Perth",
    lat: 56.4392,
    lng: -3.3722,
  },
} satisfies Record<string, Omit<SiteRow, "id">>;

export type SiteName = keyof typeof sites;

export type Account = {
  email: string;
  displayName: string;
  role: Role;
  site?: SiteName;
  about: string;
};

export const accounts = {
  keeper: {
    email: "keeper@baton.example",
    displayName: "Nadia Rahman",
    role: "keeper",
    site: "north",
    about: "keeper at North Warehouse",
  },
  colleague: {
    email: "keeper2@baton.example",
    displayName: "Tom Okafor",
    role: "keeper",
    site: "north",
    about: "also a keeper there",
  },
  southKeeper: {
    email: "south@baton.example",
    displayName: "Grace Lindqvist",
    role: "keeper",
    site: "south",
    about: "keeper at South Warehouse",
  },
  carrier: {
    email: "carrier@baton.example",
    displayName: "Marco Silva",
    role: "carrier",
    about: "carrier",
  },
  manager: {
    email: "manager@baton.example",
    displayName: "Helen Cho",
    role: "manager",
    about: "device manager",
  },
  newcomer: {
    email: "newcomer@baton.example",
    displayName: "Sam Whitaker",
    role: "carrier",
    about: "a new carrier with no tasks",
  },
} satisfies Record<string, Account>;

export const cargoCompanies = ["Arrow Freight", "Bluebird Express", "Meridian Cargo"];
