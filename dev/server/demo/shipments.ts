import type { Item, Serial } from "@baton/domain";
import type { SiteRow } from "../../../server/src/db/schema";
import type { Transaction } from "../../../server/src/db/store";
import { ago, DAY, HOUR } from "../../../server/src/lib/time";
import { askKeepersToReceive } from "../../../server/src/directory/assignments";
import { at } from "./demo-user";
import { endOfDay, onDay } from "./calendar";
import type { Company } from "./company";
import { reportDamage } from "./damage";
import type { Damage } from "./headset-drawing";
import { inGoodCondition, serialOf, serialRange, STOCK } from "./serials";

const NOTICE_GIVEN = 14 * DAY;

type Plan = { reference: string; site: SiteRow; dueInDays: number };
type Contents = {
  expectedCount: number;
  expectedSerials?: Serial[];
  expectedModels?: Record<Serial, string>;
};

function listOf(model: string, serials: Serial[]): Contents {
  const expectedModels = Object.fromEntries(serials.map(serial => [serial, model]));
  return { expectedCount: serials.length, expectedSerials: serials, expectedModels };
}

/** Gives the shipment's id. */
async function expectShipment(db: Transaction, plan: Plan, contents: Contents): Promise<string> {
  const dueAt = endOfDay(plan.dueInDays);
  const shipment = await db.inboundShipments.create({
    reference: plan.reference,
    siteId: plan.site.id,
    createdAt: new Date(Date.parse(dueAt) - NOTICE_GIVEN).toISOString(),
    ...contents,
  });
  await askKeepersToReceive(db, shipment, dueAt);

  return shipment.id;
}

export async function addExpectedShipments({ db, sites }: Company): Promise<void> {
  const coming: [reference: string, dueInDays: number, Contents][] = [
    ["CN-0412", 0, listOf("HX-700A", serialRange("HX7A", 1, 200))],
    ["CN-0419", 4, listOf("HX-700A", serialRange("HX7A", 501, 1100))],
    ["CN-0421", 5, listOf("HX-700B", serialRange("HX7B", 1, 3))],
    ["CN-0425", 8, { expectedCount: 24 }],
  ];

  for (const [reference, dueInDays, contents] of coming) {
    await expectShipment(db, { reference, site: sites.north, dueInDays }, contents);
  }
}

export async function addStock({ db, sites, staff }: Company): Promise<void> {
  const arrivals = [
    { reference: "CN-0371", site: sites.north, keeper: staff.keeper, dueInDays: -42, first: 1 },
    {
      reference: "CN-0384",
      site: sites.south,
      keeper: staff.southKeeper,
      dueInDays: -28,
      first: 201,
    },
  ];

  for (const { keeper, first, ...plan } of arrivals) {
    const serials = serialRange(STOCK, first, first + 119);
    const id = await expectShipment(db, plan, listOf("HX-600C", serials));

    await keeper.write(`/shipments/${id}/confirm`, {
      ...at(plan.site, onDay(plan.dueInDays, 10, 20)),
      items: inGoodCondition(serials),
    });
  }
}

const damagedOnArrival: [number: number, Damage, note: string][] = [
  [34, "crushed_shell", "Crushed box. The shell is split at the top right corner."],
  [35, "cracked_lens", "Cracked lens, left side. Same carton as the crushed one."],
  [39, "broken_strap", "Broken strap, straight out of the box."],
];

/** Two missing, one unexpected and three damaged. A third missing one turns up afterwards. */
export async function addTroubledShipment({ db, sites, staff }: Company): Promise<void> {
  const listed = serialRange("HX6D", 1, 80);
  const plan = { reference: "CN-0398", site: sites.south, dueInDays: -1 };
  const shipmentId = await expectShipment(db, plan, listOf("HX-600D", listed));

  const damaged: Item[] = [];
  for (const [number, damage, note] of damagedOnArrival) {
    const report = {
      serial: serialOf("HX6D", number),
      note,
      shipmentId,
      createdAt: ago(5.2 * HOUR),
    };
    const damageReportId = await reportDamage(staff.southKeeper, damage, report);
    damaged.push({ serial: report.serial, condition: "damaged", damageReportId });
  }

  const late = serialOf("HX6D", 63);
  const notSound = [...serialRange("HX6D", 31, 32), late, ...damaged.map(item => item.serial)];
  const sound = [...listed.filter(serial => !notSound.includes(serial)), serialOf("HX7A", 951)];

  await staff.southKeeper.write(`/shipments/${shipmentId}/confirm`, {
    ...at(sites.south, ago(5 * HOUR)),
    items: [...inGoodCondition(sound), ...damaged],
    note: "Carton 4 was open on arrival, with one corner crushed.",
  });
  await staff.southKeeper.write(`/shipments/${shipmentId}/confirm`, {
    ...at(sites.south, ago(3.3 * HOUR)),
    items: inGoodCondition([late]),
  });
}
