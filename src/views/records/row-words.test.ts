import { historyRowWords } from "./row-words";

it.each([
  ["handoff", "Canal Clinic", "Handed to Canal Clinic", "From East Depot"],
  ["parcel_sent", "Parcel to Canal Clinic", "Parcel to Canal Clinic", "Sent"],
  ["parcel_delivered", "Canal Clinic", "Delivered to Canal Clinic", "By parcel"],
  ["lost", "Canal Clinic", "Lost from Canal Clinic", "Written off"],
])("says nothing twice in the history line of a %s", (kind, toName, title, detail) => {
  expect(historyRowWords({ kind, fromName: "East Depot", toName })).toEqual({ title, detail });
});
