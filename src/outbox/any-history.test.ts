import AsyncStorage from "@react-native-async-storage/async-storage";
import * as fc from "fast-check";
import { randomUUID } from "node:crypto";
import { fillDisk, freeDisk, problem, webPage } from "../../testing/faults";
import { A } from "../../testing/inputs";
import {
  accept,
  clientIdOf,
  handoff,
  report,
  restart,
  scriptedPhone,
  signInOn,
} from "../../testing/work";

const events = fc.array(
  fc.record({
    kind: fc.constantFrom(
      "handoff",
      "handoff",
      "report",
      "flush",
      "restart",
      "fill disk",
      "free disk",
    ),
    // How far everything else gets before the next event, so that events land mid-send.
    ticks: fc.nat(60),
  }),
  { maxLength: 40, size: "max" },
);

const mishaps = fc.array(fc.constantFrom("none", "lost call", "lost reply", "503", "login page"), {
  maxLength: 40,
  size: "max",
});

/** Stores each clientId once, as the real server does, and has each mishap in turn. */
function unreliableServer(comingMishaps) {
  const stored = new Map();

  function answer(call) {
    const mishap = comingMishaps.shift();
    if (mishap === "lost call") throw new Error("fetch failed");
    if (mishap === "503") return problem(503);
    if (mishap === "login page") return webPage();

    const id = clientIdOf(call);
    if (call.path !== "/media" && !stored.has(id)) stored.set(id, JSON.parse(call.body));
    if (mishap === "lost reply") throw new Error("fetch failed");
    return accept(call);
  }

  return { stored, answer };
}

async function reportWithPhoto(app) {
  const work = report(A);

  await app.photos.add("file:///cache/shot.jpg", id => {
    work.draft.photoIds = [id];
    return app.drafts.save(work.draft);
  });
  return work;
}

it("loses nothing, doubles nothing and keeps the order, whatever happens on the way", async () => {
  const property = fc.asyncProperty(events, mishaps, async (history, plannedMishaps) => {
    await AsyncStorage.clear();
    const comingMishaps = [...plannedMishaps];
    const server = unreliableServer(comingMishaps);
    const phone = Object.assign(scriptedPhone(), { answer: server.answer });
    const saved = [];
    let app = await signInOn(phone);

    async function record(kind) {
      const work = kind === "report" ? await reportWithPhoto(app) : handoff([randomUUID()]);
      await app.submit(work);
      saved.push(work.payload);
    }

    for (const { kind, ticks } of history) {
      if (kind === "handoff" || kind === "report") {
        await record(kind).catch(error => expect(error.message).toMatch("Not saved"));
      }
      if (kind === "flush") void app.flush();
      if (kind === "restart") app = await restart(phone);
      if (kind === "fill disk") fillDisk();
      if (kind === "free disk") freeDisk();

      for (let tick = 0; tick < ticks; tick++) await Promise.resolve();
    }

    freeDisk();
    comingMishaps.length = 0;
    await app.flush();

    expect([...server.stored.values()]).toMatchObject(saved);
    expect(app.outbox.items().filter(item => item.state !== "sent")).toEqual([]);
  });

  await fc.assert(property, { seed: 20270107, numRuns: 300 });
});
