import { randomUUID } from "node:crypto";
import { callJson } from "./http";
import { FIX, jpeg } from "./inputs";

const good = serials => serials.map(serial => ({ serial, condition: "good" }));

/** Someone signed in on another phone, who acts through the API. */
export function colleague(url, { token, user }) {
  const get = path => callJson(url + path, undefined, token);
  const post = (path, body = {}) =>
    callJson(url + path, { clientId: randomUUID(), ...body }, token);
  const confirm = (path, body) =>
    post(path, { confirmedAt: new Date().toISOString(), ...FIX, ...body });

  async function uploadPhoto() {
    const body = new FormData();
    body.append("clientId", randomUUID());
    body.append("file", jpeg());

    const headers = { authorization: `Bearer ${token}` };
    const response = await fetch(`${url}/media`, { method: "POST", headers, body });
    return (await response.json()).url;
  }

  async function report(serial, more = {}) {
    return post("/damage-reports", {
      serial,
      note: "Cracked lens",
      photoUrls: [await uploadPhoto()],
      ...more,
    });
  }

  const decide = ({ id }, decision) =>
    post(`/damage-reports/${id}/decision`, { decision, seenStatus: "open" });

  return {
    ...user,
    signedIn: { token, user },
    get,
    post,
    report,
    decide,
    tasks: async () => (await get("/tasks")).tasks,
    writeOff: async serial => decide(await report(serial), "write_off"),

    receive: (shipment, serials, more = {}) =>
      confirm(`/shipments/${shipment.id}/confirm`, { items: good(serials), ...more }),

    pack: (serials, to, more = {}) =>
      post("/parcels", { destinationSiteId: to.id, serials, ...more }),

    markSent: ({ id }, trackingNumber) =>
      confirm(`/parcels/${id}/sent`, { cargoCompany: "Swift Cargo", trackingNumber }),

    give: (serials, to, more = {}) =>
      confirm("/handoffs", {
        direction: "give",
        counterpart: { type: to.role ? "staff" : "site", id: to.id },
        acceptedBy: "Dana Reyes",
        items: good(serials),
        ...more,
      }),
  };
}
