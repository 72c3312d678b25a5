import { countOf, formatCount, isSameHolder, type Serial } from "@baton/domain";
import { lockHeadsets } from "../custody/admission";
import { holderOf } from "../custody/move";
import { outcomesOfReplay } from "../custody/outcome";
import { saveOutcomes } from "../custody/save-outcomes";
import type { Store, Transaction } from "../db/store";
import { lookUpNames } from "../directory/names";
import { serialsOf } from "../lib/lists";
import { closeLeftovers } from "./close-leftovers";
import type { CommandOptions } from "./run-command";

// Small enough that a phone's write never waits long for these headsets.
const HEADSETS_AT_A_TIME = 1_000;

async function recheckSome(tx: Transaction, serials: Serial[], dryRun: boolean): Promise<string[]> {
  const headsets = await lockHeadsets(tx, serials);
  const outcomes = await outcomesOfReplay(tx, [...headsets.values()]);
  if (!dryRun) await saveOutcomes(tx, outcomes);

  const wrong = outcomes
    .map(({ before, after }) => ({
      serial: before.serial,
      was: holderOf(before),
      is: holderOf(after),
    }))
    .filter(({ was, is }) => !isSameHolder(was, is));
  const holderIds = wrong.flatMap(({ was, is }) => [was.id, is.id]);
  const names = await lookUpNames(tx, holderIds);

  return wrong.map(
    ({ serial, was, is }) =>
      `${serial} is held by ${names.holder(is).name}, not by ${names.holder(was).name}.`,
  );
}

/** Replays every history, mends what differs from it, and gives the lines to print. */
export async function recheck(store: Store, { dryRun = false }: CommandOptions): Promise<string[]> {
  const serials = serialsOf(await store.read.headsets.pick(["serial"], {}, { by: ["serial"] }));
  const lines: string[] = [];

  for (let start = 0; start < serials.length; start += HEADSETS_AT_A_TIME) {
    const some = serials.slice(start, start + HEADSETS_AT_A_TIME);
    lines.push(...(await store.transaction(tx => recheckSome(tx, some, dryRun))));
  }

  if (!dryRun) await closeLeftovers(store);

  const total = `Of ${countOf(serials.length, "headset")}, ${formatCount(lines.length)} had the wrong holder.`;
  if (lines.length === 0) return [total];

  return [
    ...lines,
    total,
    dryRun ? "This was a dry run, so nothing was saved." : "That is mended.",
  ];
}
