import type { Role } from "@baton/domain";

export type Tab = {
  route: string;
  title: string;
  icon: "home" | "download" | "cube" | "build" | "headset" | "person";
  roles: Role[];
};

const everyone: Role[] = ["keeper", "carrier", "manager"];

export const tabs: Tab[] = [
  { route: "index", title: "Home", icon: "home", roles: everyone },
  { route: "shipments", title: "Shipments", icon: "download", roles: ["keeper", "manager"] },
  { route: "parcels", title: "Parcels", icon: "cube", roles: ["keeper"] },
  { route: "damage", title: "Damage", icon: "build", roles: ["manager"] },
  { route: "headsets", title: "Headsets", icon: "headset", roles: everyone },
  { route: "profile", title: "Profile", icon: "person", roles: everyone },
];
