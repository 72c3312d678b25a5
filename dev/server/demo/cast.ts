import type { Role } from "@baton/domain";
import type { SiteRow } from "../../../server/src/db/schema";

export const sites = {
  north: {
    name: "North Warehouse",
    kind: "warehouse",
    city: "Leeds",
    address: "Unit 4, Canal Wharf",
    contactName: null,
    contactPhone: "0113 496 0101",
    lat: 53.7772,
    lng: -1.5247,
  },
  south: {
    name: "South Warehouse",
    kind: "warehouse",
    city: "Reading",
    address: "18 Depot Road",
    contactName: null,
    contactPhone: "0118 496 0102",
    lat: 51.4305,
    lng: -0.9781,
  },
  clinic: {
    name: "Harbor Clinic",
    kind: "borrower",
    city: "Hull",
    address: "4 Dock Road",
    contactName: "Priya Nair",
    contactPhone: "01632 960111",
    lat: 53.7393,
    lng: -0.3375,
  },
  college: {
    name: "Millbrook College",
    kind: "borrower",
    city: "York",
    address: "2 College Lane",
    contactName: "Owen Pritchard",
    contactPhone: "01632 960112",
    lat: 53.9459,
    lng: -1.0579,
  },
  museum: {
    name: "Foundry Museum",
    kind: "borrower",
    city: "Sheffield",
    address: "12 Alma Street",
    contactName: "Ruth Ellison",
    contactPhone: "01632 960113",
    lat: 53.3894,
    lng: -1.4721,
  },
  studio: {
    name: "Atlas Architects",
    kind: "borrower",
    city: "Bristol",
    address: "31 Park Row",
    contactName: "Ines Duarte",
    contactPhone: "01632 960114",
    lat: 51.4491,
    lng: -2.5987,
  },
  academy: {
    name: "Kestrel Flight School",
    kind: "borrower",
    city: "Perth",
    address: "7 Station Approach",
    contactName: "Lena Hart",
    contactPhone: "01632 960115",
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
  leaver: {
    email: "leaver@baton.example",
    displayName: "Dev Patel",
    role: "carrier",
    about: "a deactivated carrier, who can't sign in",
  },
} satisfies Record<string, Account>;

export const cargoCompanies = ["Arrow Freight", "Bluebird Express", "Meridian Cargo"];
