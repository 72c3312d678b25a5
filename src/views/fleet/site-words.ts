import type { Site } from "@baton/domain";
import { joinDetails } from "../wording";

function addressOf({ address, city }: Site): string {
  if (!address) return city;

  const namesCity = address.includes(`, ${city}`);
  return namesCity || !city ? address : `${address}, ${city}`;
}

/** "4 Dock Road, Hull · Priya Nair", or as much of it as the site has. */
export function addressAndContact(site: Site): string {
  return joinDetails(addressOf(site), site.contactName);
}
