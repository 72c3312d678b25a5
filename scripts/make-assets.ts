import { readFile } from "node:fs/promises";
import { join } from "node:path";
import sharp, { type Sharp } from "sharp";

const ASSETS = join(import.meta.dirname, "../assets");
const PETROL = "#0B4755";
const YELLOW = "#FFC83D";

const mark = await readFile(join(ASSETS, "mark.svg"), "utf8");
const whiteMark = mark.replaceAll(YELLOW, "#FFFFFF");

function draw(svg: string, { size, margin }: { size: number; margin: number }): Sharp {
  return sharp(Buffer.from(svg))
    .resize(size - 2 * margin)
    .extend({ top: margin, right: margin, bottom: margin, left: margin, background: "#00000000" });
}

// Android may crop these to a circle 61% as wide, and the mark's corners must stay inside it.
const CROPPED = { size: 1024, margin: 296 };

const iconMark = await draw(mark, { size: 1024, margin: 192 }).toBuffer();

const images = {
  // The App Store refuses an icon that has an alpha channel.
  "icon.png": sharp(iconMark).flatten({ background: PETROL }),
  "adaptive-icon.png": draw(mark, CROPPED),
  "monochrome-icon.png": draw(whiteMark, CROPPED),
  "notification-icon.png": draw(whiteMark, { size: 96, margin: 4 }),
  "splash.png": draw(mark, { size: 1024, margin: 0 }),
};

for (const [name, image] of Object.entries(images)) {
  await image.toFile(join(ASSETS, name));
}
