import type { Site } from "@baton/domain";
import type { Option } from "./ChooserList";

export function siteOption({ id, name, city, kind }: Site, choose: Option["choose"]): Option {
  return { id, name, about: city, icon: kind === "warehouse" ? "home" : "briefcase", choose };
}
