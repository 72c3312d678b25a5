import sharp from "sharp";
import { headsetSvg, type Damage } from "./headset-drawing";

/** The whole headset, and a closer look. */
export async function photosOf(damage: Damage): Promise<Buffer[]> {
  const svg = Buffer.from(headsetSvg(damage));
  const whole = await sharp(svg).jpeg().toBuffer();
  const closer = sharp(whole).extract({ left: 200, top: 120, width: 800, height: 600 });

  return [whole, await closer.toBuffer()];
}
