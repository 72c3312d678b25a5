import type { HeadsetWrites } from "../../../../server/src/db/queries/headset-writes";
import type { Tables } from "../../../../server/src/db/tables";
import { keyBy, serialsOf } from "../../../../server/src/lib/lists";

export function headsetWrites(db: Tables): HeadsetWrites {
  return {
    async createHeadsets(wanted, state) {
      const known = new Set(serialsOf(await db.headsets.find({})));
      const unknown = wanted.filter(({ serial }) => !known.has(serial));

      await db.headsets.insertMany(unknown, state);
      return serialsOf(unknown);
    },

    async changeUntouchedStock({ serials, holderId, since }, changes) {
      const onShelves = {
        holderId,
        status: "in_warehouse",
        packedIn: null,
        missingSince: null,
      } as const;
      const stock = await db.headsets.find({ serial: serials, ...onShelves });
      const serial = serialsOf(
        stock.filter(each => (each.lastRecordAt ?? each.lastEventAt) <= since),
      );

      await db.headsets.update({ serial }, changes);
      return serial;
    },

    async changeHeadsets(changes) {
      const changeOf = keyBy(changes, change => change.serial);
      const before = await db.headsets.find({ serial: serialsOf(changes) });
      const after = before.map(headset => ({ ...headset, ...changeOf.get(headset.serial) }));

      await db.headsets.delete({ serial: serialsOf(changes) });
      await db.headsets.insertMany(after, {});
    },
  };
}
