import { colleague } from "./colleague";
import { callJson } from "./http";

const started: string[] = [];

afterEach(async () => {
  for (const url of started.splice(0))
    await callJson(`${process.env.SERVER_HOST_URL}/stop`, { url });
});

/** A real server on a fresh PostgreSQL database, with three sites and one of each role. */
export async function startCompany() {
  const { url } = await callJson(`${process.env.SERVER_HOST_URL}/start`, {});
  started.push(url);

  const sql = (text, ...values) => callJson(`${url}/console/sql`, { text, values });

  async function insert(table, row) {
    const columns = Object.keys(row);
    const places = columns.map((_, index) => `$${index + 1}`);
    const text = `insert into ${table} (${columns}) values (${places}) returning *`;

    return (await sql(text, ...Object.values(row)))[0];
  }

  async function codeFor({ email }) {
    const mail = await callJson(`${url}/console/mail`, {});
    return mail.findLast(each => each.to === email).text.match(/\b\d{6}\b/)[0];
  }

  async function signIn({ email }) {
    await callJson(`${url}/auth/code`, { email });
    return callJson(`${url}/auth/verify`, { email, code: await codeFor({ email }) });
  }

  async function hire(name, role, site?) {
    const email = `${name.split(" ")[0].toLowerCase()}@example.com`;
    await insert("staff_users", { email, display_name: name, role, site_id: site?.id });

    return colleague(url, await signIn({ email }));
  }

  const addSite = (name, kind, lat) =>
    insert("sites", { name, kind, city: "Delft", lat, lng: 4.5 });

  const assign = (person, type, { id }, dueAt?) =>
    insert("tasks", { assignee_id: person.id, type, ref_id: id, due_at: dueAt });

  const east = await addSite("East Depot", "warehouse", 51.5);
  const west = await addSite("West Depot", "warehouse", 50.5);
  const clinic = await addSite("Canal Clinic", "borrower", 52.5);
  const keeper = await hire("Kim Bakker", "keeper", east);
  const carrier = await hire("Cas Visser", "carrier");
  const manager = await hire("Mira Smit", "manager");
  await insert("cargo_companies", { name: "Swift Cargo" });

  /** From a list or a count, with a task for the keeper. */
  async function expectShipment(expected, { reference = "CN-1", dueAt = undefined } = {}) {
    const shipment = await insert("inbound_shipments", {
      reference,
      site_id: east.id,
      expected_count: expected.length ?? expected,
      expected_serials: Array.isArray(expected) ? expected : null,
    });

    await assign(keeper, "receive_shipment", shipment, dueAt);
    return shipment;
  }

  async function stock(serials) {
    await keeper.receive(await expectShipment(serials, { reference: "CN-0" }), serials);
  }

  const headsets = () => sql("select * from headsets order by serial");

  return {
    url,
    east,
    west,
    clinic,
    keeper,
    carrier,
    manager,
    sql,
    insert,
    hire,
    assign,
    codeFor,
    signIn,
    expectShipment,
    stock,
    headsets,
  };
}
