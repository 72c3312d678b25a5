// What release 1.0 leaves on a phone. Every later release must open these very values.
import AsyncStorage from "@react-native-async-storage/async-storage";
import { restart, scriptedPhone } from "../../testing/work";

const clientId = "0b9f6c1e-6f0a-4c57-9a55-3d1f0c2b7e01";
const row = { serial: "VR2K000001", condition: "minor" };
const draft = {
  kind: "receipt",
  id: "d1",
  subjectId: "s1",
  title: "CN-1",
  note: "Wet",
  moreToCome: false,
};
const payload = {
  clientId,
  confirmedAt: "2027-01-07T09:00:00.000Z",
  lat: null,
  lng: null,
  accuracyM: null,
  items: [row],
};
const work = { kind: "receipt", subjectId: "s2", title: "CN-2", serials: [row.serial], payload };

const stored = {
  user: { id: "u1", displayName: "Kim", role: "keeper" },
  "draft/u1/d1": draft,
  "draft-page/u1/d1/0": [row],
  "outbox-part/u1/p1": JSON.stringify(work),
  [`outbox/u1/${clientId}`]: {
    clientId,
    position: 1,
    queuedAt: "2027-01-07T09:00:00.000Z",
    state: "queued",
    attempts: 3,
    lastError: "Can't reach the server.",
    serverFaults: 0,
    refusal: null,
    photos: [],
    partKeys: ["outbox-part/u1/p1"],
  },
};

let phone;
let app;

beforeEach(async () => {
  for (const [key, value] of Object.entries(stored)) {
    await AsyncStorage.setItem(key, JSON.stringify({ format: 1, value }));
  }

  phone = Object.assign(scriptedPhone(), { token: "token" });
  app = await restart(phone);
});

it("opens a draft of format 1 whole", async () => {
  expect([app.drafts.find("d1"), await app.drafts.rowsOf("d1")]).toEqual([draft, [row]]);
});

it("sends an outbox item of format 1 as it was queued", async () => {
  await app.flush();

  expect(phone.writes()).toMatchObject([
    { path: "/shipments/s2/confirm", body: JSON.stringify(payload) },
  ]);
});
