import type { DecisionRequest, ReportRequest } from "@baton/domain";
import { ago, HOUR } from "../../../server/src/lib/time";
import type { DemoUser } from "./demo-user";
import { onDay } from "./calendar";
import type { Company } from "./company";
import type { Damage } from "./headset-drawing";
import { photosOf } from "./photos";
import { serialOf, STOCK } from "./serials";

/** Gives the report's id. */
export async function reportDamage(
  reporter: DemoUser,
  damage: Damage,
  report: Omit<ReportRequest, "clientId" | "photoUrls">,
): Promise<string> {
  const photoUrls: string[] = [];
  for (const photo of await photosOf(damage)) photoUrls.push((await reporter.upload(photo)).url);

  return (await reporter.write("/damage-reports", { ...report, photoUrls })).id;
}

export async function addDamage({ staff }: Company): Promise<void> {
  const { keeper, colleague, carrier, manager } = staff;

  async function decide(
    id: string,
    decision: DecisionRequest["decision"],
    comment: string,
  ): Promise<void> {
    await manager.write(`/damage-reports/${id}/decision`, {
      decision,
      comment,
      seenStatus: "open",
    });
  }

  const soaked = await reportDamage(colleague, "water_damage", {
    serial: serialOf(STOCK, 42),
    note: "Water damage from the leak over bay 2. Fogged lenses and no power.",
    createdAt: onDay(-4, 8, 25),
  });
  await decide(
    soaked,
    "write_off",
    "The board is corroded. A repair would cost more than a new one.",
  );

  const torn = await reportDamage(keeper, "broken_strap", {
    serial: serialOf(STOCK, 41),
    note: "Broken strap, torn through at the back.",
    createdAt: onDay(-3, 14, 10),
  });
  await decide(torn, "repair", "A new strap is on order.");

  const scuffed = await reportDamage(keeper, "scuffs", {
    serial: serialOf(STOCK, 43),
    note: "Scratches along the top of the shell.",
    createdAt: onDay(-2, 11, 45),
  });
  await decide(scuffed, "dismiss", "Only cosmetic. Fine to lend.");

  await reportDamage(carrier, "cracked_lens", {
    serial: serialOf(STOCK, 7),
    note: "Cracked lens, left side. The clinic says it fell off a trolley.",
    createdAt: ago(2 * HOUR),
  });
}
