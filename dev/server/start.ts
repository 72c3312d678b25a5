import { once } from "node:events";
import { runCommand, whenInterrupted } from "./command";
import { METRO_PORT, PREVIEW_PORT, startMetro, startPreview } from "./expo";
import { requireFreePort } from "./ports";
import { API_PORT, runStandIn } from "./run-stand-in";

await runCommand(async ({ host, localhost }) => {
  await requireFreePort(host, METRO_PORT, "Metro");
  await requireFreePort(host, PREVIEW_PORT, "the browser preview");

  const stopStandIn = await runStandIn(host, API_PORT);
  console.log(`Browser preview  http://localhost:${PREVIEW_PORT} (slow the first time)`);
  console.log(`Metro            http://localhost:${METRO_PORT}, for Expo Go\n`);

  const bundlers = [startMetro(localhost), startPreview(localhost)];
  const exits = bundlers.map(bundler => once(bundler, "exit"));

  // Metro reads Ctrl-C as a key, so its exit may be the only sign of one.
  await Promise.race([whenInterrupted(), ...exits]);
  const crashed = bundlers.some(bundler => Boolean(bundler.exitCode));

  for (const bundler of bundlers) bundler.kill();
  await Promise.all([stopStandIn(), ...exits]);

  if (crashed) throw new Error("Expo stopped with the error above, so the rest was stopped too.");
});
