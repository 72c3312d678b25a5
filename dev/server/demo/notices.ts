import type { NoticeContent } from "@baton/domain";
import { ago, HOUR } from "../../../server/src/lib/time";
import { onDay } from "./calendar";
import type { Company } from "./company";

export async function addNotices({ db, staff }: Company): Promise<void> {
  async function publish(publishedAt: string, notice: NoticeContent): Promise<string> {
    const { id } = await staff.manager.write("/notices", notice);
    await db.notices.update({ id }, { publishedAt });

    return id;
  }

  const oldest = await publish(onDay(-12, 9, 30), {
    title: "Photograph damage before you move it",
    body: "Take one photo of the whole headset and one close up. If the box is damaged, photograph that too: the supplier turns down claims without it.",
    audienceRoles: ["keeper", "carrier", "manager"],
  });
  for (const reader of [staff.keeper, staff.carrier]) await reader.write(`/notices/${oldest}/read`);

  await publish(onDay(-2, 16, 5), {
    title: "Harbor Clinic has a new delivery entrance",
    body: "The front car park is closed for building work. Use the gate on Dock Street and ask for Priya Nair. There is no signal inside, so your handoff will be sent once you are back out.",
    audienceRoles: ["carrier"],
  });

  await publish(onDay(-1, 8, 15), {
    title: "Stock count at the end of the month",
    body: "Both warehouses count their stock on the last working day. Please bring returns in the day before.",
    audienceRoles: ["keeper", "carrier"],
  });

  await publish(ago(3 * HOUR), {
    title: "Check every carton of CN-0412",
    body: "CN-0398 reached South Warehouse with a crushed carton and two headsets missing. CN-0412 travelled in the same container, so check the seals and scan each headset rather than the carton's label.",
    audienceRoles: ["keeper"],
  });
}
