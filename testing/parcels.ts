import { eventually } from "./user";

/** A draft to West Depot, with a task for the keeper. `plan` has its further columns. */
export async function assignAParcel(company, plan = {}) {
  const route = { origin_site_id: company.east.id, destination_site_id: company.west.id };
  const parcel = await company.insert("parcels", { ...route, ...plan });

  await company.assign(company.keeper, "pack_parcel", parcel);
  return parcel;
}

/** Waits until the server has these, newest first. */
export function expectParcels(company, expected) {
  return eventually(async () =>
    expect(await company.keeper.get("/parcels")).toMatchObject({ parcels: expected }),
  );
}
