// For tests of the outbox and the stores, which need neither screens nor a real server.
import { randomUUID } from "node:crypto";
import { problem, reply } from "./faults";
import { FIX } from "./inputs";
import { createPhone } from "./phone";
import { startServices } from "./process";

export function account(displayName = "Kim") {
  const user = {
    id: randomUUID(),
    email: "",
    displayName,
    role: "carrier",
    siteId: null,
    siteName: null,
  };
  return { user, token: `token-of-${displayName}` };
}

export const DEPOT = { type: "site", id: randomUUID(), name: "East Depot", kind: "warehouse" };
export const CLINIC = { type: "site", id: randomUUID(), name: "Canal Clinic", kind: "borrower" };

export function handoff(serials, more = {}) {
  const id = randomUUID();
  const items = serials.map(serial => ({ serial, condition: "good" }));
  const sides = { direction: "give", counterpart: { type: "site", id: CLINIC.id } };
  const payload = { clientId: id, confirmedAt: new Date().toISOString(), ...FIX, ...sides, items };
  const draft = { kind: "handoff", id, subjectId: id, title: "Give to Canal Clinic" };

  return {
    kind: "handoff",
    subjectId: id,
    title: draft.title,
    serials,
    movesTo: CLINIC,
    payload,
    draft,
    ...more,
  };
}

export function report(serial, photoIds = [], scanDraftId = null) {
  const id = randomUUID();
  const note = "Strap torn off";
  const draft = {
    kind: "report",
    id,
    subjectId: id,
    title: serial,
    serial,
    note,
    photoIds,
    scanDraftId,
  };

  return {
    kind: "damage_report",
    subjectId: id,
    title: serial,
    serials: [serial],
    payload: { clientId: id, serial, note },
    draft,
  };
}

export function queued(work, more = {}) {
  return {
    work,
    clientId: work.payload.clientId,
    state: "queued",
    attempts: 0,
    refusal: null,
    photos: [],
    ...more,
  };
}

export function clientIdOf({ body }) {
  return body instanceof FormData ? body.get("clientId") : JSON.parse(body).clientId;
}

export function accept(call) {
  const id = clientIdOf(call);
  return reply(200, { id, url: `/media/${id}` });
}

/** A phone whose writes get `phone.answer`, and whose reads fail. */
export function scriptedPhone() {
  const phone = Object.assign(createPhone(), {
    answer: accept,
    writes: () =>
      phone.calls.filter(call => call.method === "POST" && !call.path.startsWith("/auth")),
  });

  phone.intercept = call => (call.method === "GET" ? problem(503) : phone.answer(call));
  return phone;
}

export async function signInOn(phone, who = account()) {
  const services = startServices(phone);
  await services.session.signIn(who);

  return { ...services, ...services.session.state.getState().workspace };
}

export async function restart(phone) {
  const services = startServices(phone);
  await services.session.restore();

  return { ...services, ...services.session.state.getState().workspace };
}
