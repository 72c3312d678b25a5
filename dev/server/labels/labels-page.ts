import { toSVG } from "bwip-js/node";
import { escapeHtml, htmlPage } from "../html";
import type { Label, LabelGroup } from "./label";

// The wide gaps keep a camera from seeing two labels at once.
const STYLE = `
  nav { display: flex; flex-wrap: wrap; gap: 0.5rem 1.5rem; }
  section div { display: grid; grid-template-columns: repeat(auto-fill, 70mm); gap: 12mm; }
  figure { margin: 0; padding: 6mm 8mm; border: 1px dashed #9aa7ab; break-inside: avoid; }
  figcaption { font: 13px ui-monospace, monospace; text-align: center; }
  svg { width: 100%; height: 22mm; }
  @media print {
    body { margin: 0; }
    h1, nav { display: none; }
    section + section { break-before: page; }
  }`;

function figureOf({ text, caption, barcode }: Label): string {
  const drawing = toSVG(barcode ?? { bcid: "code128", text, height: 14 });
  return `<figure>${drawing}<figcaption>${escapeHtml(caption)}</figcaption></figure>`;
}

function sectionOf({ title, labels }: LabelGroup, index: number): string {
  const figures = labels.map(figureOf).join("");
  return `<section id="group-${index}"><h2>${escapeHtml(title)}</h2><div>${figures}</div></section>`;
}

export function labelsPage(groups: LabelGroup[]): string {
  const links = groups.map(
    ({ title }, index) => `<a href="#group-${index}">${escapeHtml(title)}</a>`,
  );
  const sections = groups.map(sectionOf).join("") || "<p>This database has no demo data.</p>";

  return htmlPage("Demo labels", STYLE, `<nav>${links.join("")}</nav>${sections}`);
}
