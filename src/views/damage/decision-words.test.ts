import { A } from "../../../testing/inputs";
import { decisionWords } from "../wording";
import { describeOutcome, explainDecision, unavailableDecisions } from "./decision-words";

const inRepair = { status: "under_repair", note: "Strap torn off" };

function reportBeside(laterReports) {
  return { headset: null, earlierReports: [], laterReports };
}

it("names the other repair before a return to service", () => {
  expect(explainDecision("return_to_service", reportBeside([inRepair]))).toBe(
    'This repair ends, but it stays under repair for another report: "Strap torn off"',
  );
});

it("counts the reports that a write-off will close, and not the closed ones", () => {
  const report = reportBeside([inRepair, { status: "open" }, { status: "dismissed" }]);

  expect(explainDecision("write_off", report)).toMatch("Its 2 other reports will close too.");
});

it.each([
  ["in_warehouse", `${A} is back in service.`],
  ["under_repair", `${A} stays under repair for another report.`],
])("says truly how a repair ended for a headset that is now %s", (status, sentence) => {
  expect(describeOutcome("return_to_service", A, status)).toBe(sentence);
});

it.each([
  ["return_to_service", null, "Back in service"],
  ["return_to_service", "under_repair", "Repair ended"],
  ["return_to_service", "written_off", "Repair ended"],
  ["write_off", "written_off", "Report closed"],
])("calls %s beside a report that is %s '%s' in the history", (kind, otherReport, label) => {
  expect(decisionWords({ kind, otherReport }).label).toBe(label);
});

it("offers no way back into service for a retired headset", () => {
  const { decisions } = unavailableDecisions({ headset: { status: "retired" } });

  expect(decisions).toEqual(["repair", "return_to_service"]);
});
