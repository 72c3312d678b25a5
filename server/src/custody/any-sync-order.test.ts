import { expect, it } from "vitest";
import { missingSerials } from "../../testing/counting";
import { letTimePass } from "../../testing/inputs";
import { stopsOf } from "../../testing/loans";
import { onBothStores } from "../../testing/stores";
import { correctionActions } from "../../testing/story/corrections";
import { countActions } from "../../testing/story/counts";
import { handoffActions } from "../../testing/story/handoffs";
import { loanActions } from "../../testing/story/loans";
import { parcelActions } from "../../testing/story/parcels";
import { beginStory, type Story } from "../../testing/story/story";
import { MINUTE } from "../lib/time";

const ACTIONS_IN_A_STORY = 70;

// For a longer search: STORY_SEEDS=1000 npx vitest run any-sync-order
const seeds = Array.from({ length: Number(process.env.STORY_SEEDS ?? 5) }, (_, seed) => seed);

/** Every total is a sum of groups, so each headset must be in exactly one. */
async function expectFleetToAddUp({ company }: Story) {
  const { groups } = await company.manager.fleet();
  const headsets = await company.store.read.headsets.find({}, { by: ["serial"] });

  expect(groups.flatMap(group => group.serials).sort()).toEqual(headsets.map(each => each.serial));
}

/** Plays random work with phones syncing at random, then syncs them all. Gives what stays refused. */
async function play(story: Story, moreActions = []) {
  const parcels = parcelActions(story);
  const actions = [...handoffActions(story), ...parcels.actions, ...moreActions];

  for (let turn = 0; turn < ACTIONS_IN_A_STORY; turn++) {
    letTimePass((1 + story.roll(90)) * MINUTE);
    await story.oneOf(actions)();
    if (story.roll(3) === 0) await story.syncSomePhone();
    if (turn % 10 === 0) await expectFleetToAddUp(story);
  }

  letTimePass(MINUTE);
  parcels.sendWhatIsPacked();
  return story.syncEverything();
}

function headsetsOf({ holders, company }: Story) {
  return Promise.all([...holders.keys()].map(serial => company.manager.headset(serial)));
}

async function expectTrueRecord(story: Story) {
  const headsets = await headsetsOf(story);
  const moves = await story.company.store.read.moves.find({ awaitsManager: true });

  expect(new Map(headsets.map(each => [each.serial, each.holderId]))).toEqual(story.holders);
  expect(moves.flatMap(move => move.flags)).not.toContain("holder_mismatch");

  for (const { serial, missingSince } of headsets) {
    if (missingSince) expect(story.lastScannedAt.get(serial) < missingSince, serial).toBe(true);
  }

  await expectFleetToAddUp(story);
}

async function expectTrueLoans(story: Story) {
  const missing = (await headsetsOf(story))
    .filter(each => each.missingSince)
    .map(each => each.serial);

  for (const loan of story.loans) {
    const out = story.outOn(loan);
    const collection = out.some(serial => !missing.includes(serial)) ? ["collection"] : [];
    expect((await loan.read()).outSerials).toEqual(out);

    for (const { person } of story.carriers) {
      const stops = (await stopsOf(person)).filter(stop => stop.loan.id === loan.id);
      const expected = person === loan.carrier ? [...loan.openStops(), ...collection] : [];
      expect(stops.map(stop => stop.kind)).toEqual(expected);
    }
  }
}

onBothStores(() => {
  it.for(seeds)(
    "ends with the true holders and no mismatch, in story %i",
    async (seed, company) => {
      const story = await beginStory(seed, company);

      expect(await play(story)).toEqual([]);

      await expectTrueRecord(story);
    },
  );

  it.for(seeds)(
    "stays true under counts, marks, corrections and strikes, in story %i",
    async (seed, company) => {
      const story = await beginStory(seed, company);
      const actions = [...countActions(story).actions, ...(await correctionActions(story))];

      expect(await play(story, actions)).toEqual([]);

      await expectTrueRecord(story);
    },
  );

  it.for(seeds)(
    "has missing exactly what counts overlooked, in story %i",
    async (seed, company) => {
      const story = await beginStory(seed, company);
      const counts = countActions(story);

      expect(await play(story, counts.actions)).toEqual([]);

      await expectTrueRecord(story);
      expect(new Set(await missingSerials(company))).toEqual(new Set(counts.stillOverlooked()));
    },
  );

  it.for(seeds)(
    "has out on each loan what is really out, and only unfinished stops open, in story %i",
    async (seed, company) => {
      const story = await beginStory(seed, company);
      const actions = [...loanActions(story), ...(await correctionActions(story))];

      for (let round = 0; round < 2; round++) {
        expect(await play(story, actions)).toEqual([]);

        await expectTrueRecord(story);
        await expectTrueLoans(story);
      }
    },
  );
});
