import { randomUUID } from "node:crypto";
import { now } from "../../src/lib/time";
import { lendByParcel } from "./loans";
import type { Story } from "./story";

/** Packing, sending and delivering. A keeper's screen never learns what was taken out meanwhile. */
export function parcelActions(story: Story) {
  const { warehouse, farWarehouse, store } = story.company;
  const packed = [];
  const underWay = [];

  const keeperAt = site => story.oneOf(story.keepers.filter(each => each.standsFor === site));

  async function pack() {
    const { person, standsFor: origin } = story.oneOf(story.keepers);
    const serials = story.someOf(story.heldBy(origin).filter(each => !story.packedIn.has(each)));
    if (serials.length === 0) return;

    const sites = [warehouse, farWarehouse, ...story.borrowers];
    const destination = story.oneOf(sites.filter(site => site !== origin));
    const isLent = destination.kind === "borrower" && story.roll(2) === 0;
    const draft = isLent
      ? await lendByParcel(story, origin, destination, serials.length)
      : undefined;
    const stamp = { clientId: randomUUID(), packedAt: now(), draftId: draft?.id };
    const id = draft?.id ?? stamp.clientId;

    for (const serial of serials) story.packedIn.set(serial, id);
    packed.push({ id, loanId: draft?.loanId, origin, destination, serials });
    story.scan(serials);
    story.queue(person, () => person.pack(destination, serials, stamp));
  }

  function send() {
    const parcel = packed.shift();
    const inside = parcel?.serials.filter(serial => story.packedIn.get(serial) === parcel.id);
    if (!inside?.length) return;

    const { person } = keeperAt(parcel.origin);
    const body = { confirmedAt: now(), serials: parcel.serials };

    underWay.push(parcel);
    story.move(inside, parcel);
    story.queueMove(person, parcel.serials, () => person.markSent(parcel, body));
  }

  function deliver() {
    const parcel = underWay.shift();
    if (!parcel) return;

    const serials = story.heldBy(parcel);
    const stamp = { confirmedAt: now() };
    story.move(serials, parcel.destination, parcel.loanId);

    if (parcel.destination.kind === "borrower") {
      const { person } = keeperAt(parcel.origin);
      story.queueMove(person, parcel.serials, () => person.markDelivered(parcel, stamp));
      return;
    }

    const { person } = keeperAt(parcel.destination);
    story.scan(serials);
    story.queueMove(person, serials, async () => {
      const shipment = await store.read.inboundShipments.first({ parcelId: parcel.id });
      return shipment ? person.confirm(shipment, serials, stamp) : { status: 404 };
    });
  }

  function sendWhatIsPacked() {
    while (packed.length > 0) send();
  }

  return { actions: [pack, send, deliver], sendWhatIsPacked };
}
