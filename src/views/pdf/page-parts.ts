import type { Report, Signature } from "@baton/domain";
import escape from "escape-html";
import { light } from "../../theme/palette";
import { formatFullTime } from "../dates";
import { PEN_WIDTH, SIGNATURE_VIEW_BOX, signaturePath } from "../signature/strokes";
import { joinDetails, reportWords } from "../wording";

/** Each photo's data, by its url. */
export type PhotoData = Map<string, string>;

const STYLE = `
  @page { margin: 18mm; }
  body { font: 12px/1.45 system-ui, sans-serif; color: ${light.text}; }
  h1 { margin: 0; color: ${light.accent}; }
  h2 { margin: 24px 0 6px; font-size: 15px; break-after: avoid; }
  p { margin: 2px 0; white-space: pre-wrap; overflow-wrap: anywhere; }
  table { width: 100%; border-collapse: collapse; }
  th, td { padding: 5px 10px 5px 0; border-bottom: 1px solid ${light.divider}; text-align: left; }
  td { max-width: 220px; vertical-align: top; white-space: pre-wrap; overflow-wrap: break-word; }
  th { color: ${light.neutral}; }
  tr, section { break-inside: avoid; }
  section { margin-bottom: 14px; }
  img { max-width: 48%; max-height: 220px; margin: 6px 6px 0 0; border-radius: 6px; }
  svg { width: 300px; border-bottom: 1px solid ${light.divider}; }
  path { fill: none; stroke: ${light.text}; stroke-width: ${PEN_WIDTH}; }
  path { stroke-linecap: round; stroke-linejoin: round; }
`;

// These parts are the only way for text to reach a page, and they escape all of it.
export const element = (tag: string, text: string): string => `<${tag}>${escape(text)}</${tag}>`;

const image = (source: string): string => `<img src="${escape(source)}">`;

export function table(title: string, columns: string[], rows: string[][]): string {
  if (rows.length === 0) return "";

  const line = (tag: string, cells: string[]): string =>
    `<tr>${cells.map(cell => element(tag, cell)).join("")}</tr>`;
  const body = rows.map(cells => line("td", cells)).join("");

  return `${element("h2", title)}<table><thead>${line("th", columns)}</thead>${body}</table>`;
}

export function signatureDrawing(strokes: Signature): string {
  return `<svg viewBox="${SIGNATURE_VIEW_BOX}"><path d="${escape(signaturePath(strokes))}"/></svg>`;
}

function damageSection(report: Report, photos: PhotoData): string {
  const parts = [
    element("strong", joinDetails(report.serial, reportWords(report).label)),
    element("p", report.note),
    element(
      "p",
      joinDetails(`Reported by ${report.reportedByName}`, formatFullTime(report.createdAt)),
    ),
    ...report.photoUrls.map(url => image(photos.get(url) ?? "")),
  ];

  return `<section>${parts.join("")}</section>`;
}

export function damagedUnits(reports: Report[], photos: PhotoData): string {
  if (reports.length === 0) return "";

  const sections = reports.map(report => damageSection(report, photos));
  return [element("h2", "Damaged units"), ...sections].join("\n");
}

export function page(title: string, parts: string[]): string {
  return [
    `<!doctype html><meta charset="utf-8"><style>${STYLE}</style>`,
    element("title", title),
    element("h1", title),
    ...parts,
  ].join("\n");
}
