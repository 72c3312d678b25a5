import { z } from "zod";
import { formatCount } from "../counting";
import { limits } from "../limits";

/** A signature's points lie in this box, whatever the size of the screen that it was drawn on. */
export const SIGNATURE_BOX = { width: 1000, height: 400 } as const;

const pointSchema = z.tuple([
  z.number().min(0).max(SIGNATURE_BOX.width),
  z.number().min(0).max(SIGNATURE_BOX.height),
]);
export type SignaturePoint = z.infer<typeof pointSchema>;

/** The strokes of a finger, each a list of [x, y]. Numbers only, so it can't carry markup. */
export const signatureSchema = z
  .array(z.array(pointSchema).min(1, "A stroke of a signature needs at least one point."))
  .min(1, "A signature needs at least one stroke.")
  .refine(
    strokes => strokes.flat().length <= limits.signaturePoints,
    `A signature can have at most ${formatCount(limits.signaturePoints)} points.`,
  );
export type Signature = z.infer<typeof signatureSchema>;
