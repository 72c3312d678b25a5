import { type Directory, directorySchema, meReplySchema } from "@baton/domain";
import type { Reader } from "../db/store";
import type { Api } from "../http/api";
import { sendIfChanged } from "../http/etags";
import { findUsers } from "./staff";

async function readDirectory(db: Reader): Promise<Directory> {
  const companies = await db.cargoCompanies.find({}, { by: ["name"] });

  return {
    sites: await db.sites.find({}, { by: ["name"] }),
    staff: await findUsers(db, { active: true }),
    formerStaff: await db.staffUsers.find({ active: false }, { by: ["displayName"] }),
    cargoCompanies: companies.map(company => company.name),
  };
}

export function directoryRoutes(api: Api): void {
  const db = api.store.read;

  api.get("/me", { schema: { response: { 200: meReplySchema } } }, ({ user }) => ({ user }));

  api.get(
    "/directory",
    { schema: { response: { 200: directorySchema } } },
    async (_request, reply) =>
      sendIfChanged(reply, await db.fingerprintDirectory(), () => readDirectory(db)),
  );
}
