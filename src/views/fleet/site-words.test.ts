import { addressAndContact } from "./site-words";

it.each([
  [{ address: "4 Quay Road", contactName: "Dana Reyes" }, "4 Quay Road, Delft · Dana Reyes"],
  [{ address: "4 Quay Road, Delft", contactName: null }, "4 Quay Road, Delft"],
  [{ address: null, contactName: null }, "Delft"],
])("says where a site is from %j", (site, words) => {
  expect(addressAndContact({ city: "Delft", ...site })).toBe(words);
});
