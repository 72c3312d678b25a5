import AsyncStorage from "@react-native-async-storage/async-storage";
import released from "../../testing/release-1.0/phone.json";
import {
  releasedDrafts,
  releasedItems,
  releasedRequests,
} from "../../testing/release-1.0/stored-work";
import { clientIdOf, restart, scriptedPhone } from "../../testing/work";

let phone;
let app;

beforeEach(async () => {
  await AsyncStorage.multiSet(Object.entries(released.storage));

  phone = Object.assign(scriptedPhone(), {
    token: released.token,
    photos: new Set(released.photos),
    files: new Map(Object.entries(released.files)),
  });
  app = await restart(phone);
});

const draftTitled = title =>
  app.drafts.state.getState().drafts.find(draft => draft.title === title);

it.each([
  ["CN-4", { kind: "receipt", note: "Second pallet follows.", moreToCome: true }],
  [
    "Give to Cas Visser",
    {
      kind: "handoff",
      direction: "give",
      acceptance: { name: "Cas Visser", serials: ["VR2K000017", "VR2K000018"] },
    },
  ],
  ["Receive from Canal Clinic", { kind: "handoff", direction: "receive", acceptance: null }],
  ["Parcel to West Depot", { kind: "parcel" }],
  ["Parcel to Dune School", { kind: "parcel" }],
  ["VR2K000026", { kind: "report", note: "No sound on the left", scanDraftId: null }],
  ["VR2K000062", { kind: "report", note: "Dent in the", scanDraftId: expect.any(String) }],
])("opens the draft %s with all that was stored", (title, values) => {
  expect(draftTitled(title)).toMatchObject(values);
  expect(draftTitled(title)).toMatchObject(releasedDrafts.find(draft => draft.title === title));
});

it.each([
  [
    "CN-4",
    [
      { serial: "VR2K000061", condition: "minor" },
      { serial: "VR2K000062", condition: "good" },
      { serial: "4006381333931", condition: "good", doubt: { reason: "product_barcode" } },
    ],
  ],
  [
    "Give to Cas Visser",
    [
      { serial: "VR2K000017", condition: "good" },
      { serial: "VR2K000018", condition: "minor" },
    ],
  ],
  [
    "Receive from Canal Clinic",
    [
      { serial: "VR2K000013", condition: "good" },
      { serial: "VR2K000014", condition: "good", override: true },
    ],
  ],
  ["Parcel to West Depot", [{ serial: "VR2K000024", condition: "good" }]],
  ["Parcel to Dune School", [{ serial: "VR2K000025", condition: "good" }]],
])("opens the rows of the draft %s", async (title, rows) => {
  expect(await app.drafts.rowsOf(draftTitled(title).id)).toMatchObject(rows);
});

it.each(["Give to Cas Visser", "Parcel to West Depot"])("keeps the draft %s on its task", title => {
  const { subjectId } = releasedDrafts.find(draft => draft.title === title);

  expect(draftTitled(title).serverDraftId).toBe(subjectId);
});

it.each(["Receive from Canal Clinic", "Parcel to Dune School"])(
  "gives the draft %s no task",
  title => {
    expect(draftTitled(title).serverDraftId).toBeNull();
  },
);

it("opens outbox items of every kind, in their order", () => {
  expect(
    app.outbox.items().map(({ state, work }) => `${state} ${work.kind}: ${work.title}`),
  ).toEqual([
    "refused handoff: Give to Canal Clinic",
    "queued damage_report: VR2K000051",
    "queued damage_report: VR2K000053",
    "queued withdraw_report: VR2K000053",
    "queued receipt: CN-3",
    "queued handoff: Give to Cas Visser",
    "queued handoff: Give to Dune School",
    "queued pack_parcel: Parcel to Canal Clinic",
    "queued send_parcel: Parcel to Canal Clinic",
    "queued deliver_parcel: Parcel to Canal Clinic",
    "queued pack_parcel: Parcel to West Depot",
    "queued unpack_parcel: Parcel to West Depot",
    "queued delete_parcel: Parcel to Dune School",
    "queued read_notice: Bridge closed",
  ]);
});

it("opens each outbox item with all that was stored", () => {
  expect(app.outbox.items()).toMatchObject(releasedItems);
});

it("sends each queued item as 1.0 would have, and Mark sent with its serials", async () => {
  await app.flush();

  const { serials } = releasedItems.find(item => item.work.kind === "send_parcel").work;
  const sent = phone.writes().filter(call => call.path !== "/media");
  expect(sent.map(({ path, body }) => [path, JSON.parse(body)])).toEqual(
    releasedRequests.map(({ path, body }) => [
      path,
      path.endsWith("/sent") ? { ...body, serials } : body,
    ]),
  );
});

it("uploads only the photos that 1.0 had not", async () => {
  await app.flush();

  expect(phone.callsTo("/media").map(clientIdOf)).toEqual(
    releasedRequests.flatMap(request => request.photosToUpload),
  );
});

it("keeps the photos of every draft and unsent report", async () => {
  await app.photos.sweep();

  expect([...phone.photos]).toEqual(released.photos);
});
