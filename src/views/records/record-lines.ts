import {
  conditionSchema,
  type Dispute,
  type RecordDetail,
  type Report,
  type Serial,
} from "@baton/domain";
import { memoize } from "../../lib/memoize";
import { conditionWords } from "../wording";

export type RecordLine = Omit<RecordDetail["groups"][number], "serials"> & {
  serial: Serial;
  dispute: Dispute | undefined;
  report: Report | undefined;
  /** Struck with the other party's record, while the rest of this one stands. */
  isStruck: boolean;
};

function rank({ dispute, isStruck, condition }: RecordLine): number {
  if (dispute || isStruck) return 0;
  if (condition === "damaged") return 1;
  return condition === "minor" ? 2 : 3;
}

/** A line for each of a record's headsets, those that need a look first. */
export const recordLines = memoize((record: RecordDetail): RecordLine[] => {
  const disputes = new Map(record.disputes.map(dispute => [dispute.serial, dispute]));
  const reports = new Map(record.reports.map(report => [report.serial, report]));
  const struck = new Set(record.struck ? [] : record.struckSerials);

  const lines = record.groups.flatMap(({ model, condition, fromCarton, serials }) =>
    serials.map(serial => ({
      serial,
      model,
      condition,
      fromCarton,
      dispute: disputes.get(serial),
      report: reports.get(serial),
      isStruck: struck.has(serial),
    })),
  );

  return lines.sort((one, other) => rank(one) - rank(other));
});

/** Empty when nobody checked the headsets, as in an import or a correction. */
export function conditionTotals({ groups }: RecordDetail): { label: string; count: number }[] {
  if (groups.every(group => group.condition === null)) return [];

  return conditionSchema.options.map(condition => ({
    label: conditionWords[condition].label,
    count: groups
      .filter(group => group.condition === condition)
      .reduce((sum, group) => sum + group.serials.length, 0),
  }));
}
