import { execFile } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { resolve } from "node:path";
import { promisify } from "node:util";
import sirv from "sirv";
import { buildStandIn } from "../dev/server/build-stand-in";
import { seedDemo } from "../dev/server/demo/seed-demo";
import { createPostgresStore } from "../server/src/db/store";
import { createThrowawayDatabase } from "../server/testing/throwaway-database";

const BUILT = resolve("dist/preview");

async function buildPreview(): Promise<void> {
  await promisify(execFile)("npx", ["expo", "export", "-p", "web", "--output-dir", BUILT], {
    cwd: "dev/preview",
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  });
}

/** Serves the built preview and the stand-in, with the demo data in a throwaway database. */
export default async function startPreview(): Promise<() => Promise<void>> {
  await buildPreview();

  const database = await createThrowawayDatabase();
  const store = createPostgresStore(database.url);
  const standIn = await buildStandIn(store, () => {});
  await seedDemo(store);
  process.env.WALK_API = await standIn.listen({ host: "127.0.0.1", port: 0 });

  const pages = createServer(sirv(BUILT, { single: true })).listen(0, "127.0.0.1");
  await once(pages, "listening");
  process.env.WALK_PREVIEW = `http://127.0.0.1:${(pages.address() as AddressInfo).port}`;

  return async () => {
    pages.close();
    standIn.server.closeAllConnections();
    await standIn.close();
    await store.close();
    await database.drop();
  };
}
