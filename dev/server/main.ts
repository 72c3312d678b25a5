import { z } from "zod";
import { runCommand, whenInterrupted } from "./command";
import { API_PORT, runStandIn } from "./run-stand-in";

const portSchema = z.coerce.number().int().min(0).max(65_535);

await runCommand(async ({ host }) => {
  // Read before .env is loaded, since the PORT in there is the production server's.
  const port = portSchema.safeParse(process.env.PORT || API_PORT);
  if (!port.success) throw new Error("PORT must be a port number.");

  const stop = await runStandIn(host, port.data);

  await whenInterrupted();
  await stop();
});
