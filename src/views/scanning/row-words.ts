import { countOf, type Doubt } from "@baton/domain";
import type { ScanRow } from "../../storage/draft";
import { joinDetails } from "../wording";
import type { ScanRules } from "./scan-rules";
import { hasOddLength, type Tally } from "./tally";

const doubtReasons: Record<Doubt["reason"], string> = {
  product_barcode: "Looks like the product barcode",
  pallet_code: "Looks like a pallet's code",
  network_address: "Looks like a MAC address",
  buried: "The label holds more than a serial",
  repeat: "Looks like a headset that is already scanned",
  unnamed: "The label doesn't call this a serial",
  unlike_list: "Doesn't look like the expected serials",
  look_alike: "Looks like a typo",
  run_together: "Looks like two scans run together",
};

function describeDoubt({ reason, suggestion }: Doubt): string {
  return suggestion ? `${doubtReasons[reason]}. Is it ${suggestion}?` : doubtReasons[reason];
}

/** Empty when there is nothing to warn of. */
export function warningFor(row: ScanRow, rules: ScanRules, tally: Tally): string {
  if (row.doubt) return describeDoubt(row.doubt);
  if (hasOddLength(row, rules, tally)) return "Not the same length as the other serials";

  const { refusal, warning } = rules.assess(row.serial);
  if (refusal) return warning;

  const wasReportedBefore = !row.report && rules.hasOpenReport(row.serial);
  const found = rules.isMissing(row.serial) && "Was missing, now found";

  return joinDetails(found, warning, wasReportedBefore && "Damage already reported");
}

export function detailsOf(row: ScanRow, rules: ScanRules): string {
  const photos =
    row.condition === "damaged" && row.report && countOf(row.report.photoCount, "photo");
  return joinDetails(rules.assess(row.serial).note, row.fromCarton && "Carton label", photos);
}
