import { describe, expect, it } from "vitest";
import { indexListedSerials } from "./listed-serials";
import { readLabel } from "./read-label";

const [GS, RS, EOT] = ["\u001D", "\u001E", "\u0004"];
const SERIAL = "QM4C100017";
const PRODUCT = "04006381333931";

const nothingKnown = { listed: null, isKnown: () => false };
const listed = { ...nothingKnown, listed: indexListedSerials([SERIAL, "QM4C100018"]) };
const known = { listed: null, isKnown: serial => serial === SERIAL };

const sound = { kind: "serial", serial: SERIAL };

const labelsThatNameIt = [
  `Serial Number: ${SERIAL}`,
  `S/N: ${SERIAL}`,
  `S/N - ${SERIAL}`,
  `S/N${SERIAL}`,
  `Ser. No. ${SERIAL}`,
  `(S) Serial No. ${SERIAL}`,
  `Carton SN: CT26031501 SN: ${SERIAL}`,
  `SN:${SERIAL}\nMAC:3C22FB109A0E\nIMEI1:490154203237518\nIMEI2:490154203237526`,
  `产品序列号：${SERIAL} 型号：QM-400C`,
  `型号QM-400C序列号${SERIAL}`,
  `SN码：${SERIAL}`,
  `{"model":"QM-400C","sn":"${SERIAL}","mac":"3C22FB109A0E"}`,
  `{"deviceSerialNumber": "${SERIAL}"}`,
  `<unit><serial_no>${SERIAL}</serial_no></unit>`,
  `model=QM400C&sn=${SERIAL}&date=2026-03-15`,
  `https://example.org/register?model=QM400C&serial=${SERIAL}`,
  `https://example.org/r?d=SN%3A${SERIAL}`,
  `(01) ${PRODUCT} (21) ${SERIAL} (10) BATCH44`,
  `01${PRODUCT}21${SERIAL}|10BATCH444`,
  `01${PRODUCT}21${SERIAL}~10BATCH4`,
  `01${PRODUCT}21${SERIAL}<GS>10BATCH4`,
  `[)>${RS}05${GS}01${PRODUCT}${GS}21${SERIAL}${RS}${EOT}`,
  `[)>${RS}06${GS}1P301-00450-02${GS}S${SERIAL}${GS}Q1${GS}1TBATCH444${RS}${EOT}`,
  `[)>06${GS}1P301-00450-02${GS}S${SERIAL}`,
  `[)>${RS}12${GS}MFR 0CVA5${GS}SER ${SERIAL}${GS}PNR 301-00450${RS}${EOT}`,
];

const labelsThatOnlyHoldIt = [
  `https://qr.example.org/${SERIAL}`,
  `https://qr.example.org/u/${SERIAL}?lang=en`,
  `${SERIAL}_B44`,
  `Headset ${SERIAL} black, 2026-03-15`,
  `4006381333931;${SERIAL}`,
];

describe.each([
  ["listed", listed],
  ["known", known],
])("a %s serial", (_, context) => {
  it.each([...labelsThatNameIt, ...labelsThatOnlyHoldIt])("is all that %j gives", text => {
    expect(readLabel(text, context)).toEqual(sound);
  });
});

describe("without a list", () => {
  it.each(labelsThatNameIt)("the serial is read from %j", text => {
    expect(readLabel(text, nothingKnown)).toEqual(sound);
  });

  it.each(labelsThatOnlyHoldIt)("the likely serial in %j is a row to check", text => {
    expect(readLabel(text, nothingKnown)).toEqual({ ...sound, doubt: { reason: "unnamed" } });
  });

  it("a part of the named value is only a row to check", () => {
    expect(readLabel(`SN: ${SERIAL}/02`, nothingKnown).doubt).toEqual({ reason: "unnamed" });
  });

  it.each([
    "MAC: 3C22FB109A0E",
    "3C:22:FB:10:9A:0E",
    "IMEI 490154203237518",
    "P/N: 301-00450-02",
    "Model No. QM-400C",
    "箱号：CT26031501",
    "Serial number: unknown",
    "MFG 20260315 EXP 20280315",
    "2026-03-15,2026-04-15",
    `(01)${PRODUCT}(10)BATCH44`,
    `https://id.example.org/01/${PRODUCT}`,
    `[)>${RS}06${GS}1P301-00450-02${GS}Q20${RS}${EOT}`,
  ])("%j holds no serial", text => {
    expect(readLabel(text, nothingKnown)).toEqual({ kind: "invalid" });
  });
});
