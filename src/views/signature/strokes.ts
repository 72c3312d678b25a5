import { limits, SIGNATURE_BOX, type Signature, type SignaturePoint } from "@baton/domain";
import { sumOf } from "../../lib/lists";

export const SIGNATURE_VIEW_BOX = `0 0 ${SIGNATURE_BOX.width} ${SIGNATURE_BOX.height}`;

export const PEN_WIDTH = 7;

/** A touch on a pad of this width, as a point of the signature's box. A finger can leave the pad. */
export function toSignaturePoint(
  touch: { x: number; y: number },
  padWidth: number,
): SignaturePoint {
  const scale = SIGNATURE_BOX.width / padWidth;
  const fit = (value: number, most: number): number =>
    Math.min(Math.max(Math.round(value * scale), 0), most);

  return [fit(touch.x, SIGNATURE_BOX.width), fit(touch.y, SIGNATURE_BOX.height)];
}

export function isFull(strokes: Signature): boolean {
  return sumOf(strokes, stroke => stroke.length) >= limits.signaturePoints;
}

export function startStroke(strokes: Signature, point: SignaturePoint): Signature {
  return isFull(strokes) ? strokes : [...strokes, [point]];
}

export function extendStroke(strokes: Signature, point: SignaturePoint): Signature {
  const last = strokes.at(-1);
  return !last || isFull(strokes) ? strokes : [...strokes.slice(0, -1), [...last, point]];
}

/** SVG path data. Each stroke has a line to its own first point, so that a dot is drawn too. */
export function signaturePath(strokes: Signature): string {
  return strokes
    .map(stroke => stroke.map(point => point.map(Math.round).join(" ")))
    .map(points => `M${points[0]}L${points.join(" ")}`)
    .join("");
}
