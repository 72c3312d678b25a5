import { A, B, FIX } from "../../../testing/inputs";
import { proofHtml } from "./proof-html";

const AT = "2025-03-03T12:00:00.000Z";
const report = {
  serial: B,
  note: "Cracked lens",
  reportedByName: "Cas",
  createdAt: AT,
  decisions: [],
  photoUrls: ["/media/1"],
};

const handoff = {
  id: "1",
  kind: "handoff",
  fromName: "East Depot",
  toName: "Canal Clinic",
  performedByName: "Kim Bakker",
  acceptedBy: "Dana Reyes",
  confirmedAt: AT,
  ...FIX,
  siteName: null,
  flags: [],
  strike: null,
  signature: null,
  headsetCount: 2,
  groups: [
    { model: "Vista 2", condition: "good", serials: [A] },
    { model: "Vista 3", condition: "damaged", serials: [B] },
  ],
  disputes: [],
  reports: [report],
  struckSerials: [],
};

const photos = new Map([["/media/1", "data:image/jpeg;base64,AAAA"]]);
const proofWith = changes => proofHtml({ ...handoff, ...changes }, photos);
const cells = (...texts) => texts.map(text => `<td>${text}</td>`).join("");

it("gives the parties, the time and the position", () => {
  expect(proofWith({})).toMatch(
    new RegExp(
      cells(
        "East Depot",
        "Canal Clinic",
        "\\d Mar 2025, [^<]+",
        "52.0116, 4.3571 ±12 m",
        "Kim Bakker",
      ),
    ),
  );
});

it("gives each headset's model and condition", () => {
  expect(proofWith({})).toContain(cells(A, "Vista 2", "Good"));
  expect(proofWith({})).toContain(cells(B, "Vista 3", "Damaged"));
});

it("holds the damage photos", () => {
  expect(proofWith({})).toContain('<img src="data:image/jpeg;base64,AAAA">');
});

it("draws the signature", () => {
  const signature = [
    [
      [10, 20],
      [30, 40],
    ],
    [[50, 60]],
  ];

  expect(proofWith({ signature })).toContain('<path d="M10 20L10 20 30 40M50 60L50 60"/>');
});

it("keeps names, notes and a signature as text or numbers", () => {
  const markup = '"><b>x</b>';

  const proof = proofWith({
    fromName: markup,
    toName: markup,
    performedByName: markup,
    acceptedBy: markup,
    siteName: markup,
    struck: true,
    strike: { byName: markup, reason: markup },
    signature: [[[markup, 1]]],
    groups: [{ model: markup, condition: "good", serials: [A] }],
    reports: [{ ...report, note: markup, reportedByName: markup }],
  });

  expect(proof).not.toContain("<b>");
  expect(proof.split("&quot;&gt;&lt;b&gt;x&lt;/b&gt;")).toHaveLength(11);
});

it("doesn't pass a struck handoff off as proof", () => {
  expect(proofWith({ struck: true, struckSerials: [A, B] })).toContain("<h1>Struck handoff</h1>");
});
