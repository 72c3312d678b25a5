export const PHOTO_SIZE = { width: 900, height: 1200 };

const BAND = "M -250 70 V -30 A 250 270 0 0 1 250 -30 V 70";
const PADDING = "M -170 -195 A 225 245 0 0 1 170 -195";
const BOOM = "M -285 200 Q -270 390 -60 400";
const MICROPHONE = "M -70 400 H -20";
const CRACK = "M 262 18 l 22 48 -20 30 30 42 -14 36 26 58 M 294 138 l 38 -14 M 264 96 l -20 10";
const SCUFFS = "M 60 -300 l 70 22 M 84 -281 l 52 22 M 150 -252 l 22 16";

/** A headset with a cracked ear cup on a workbench, lying a little differently each time. */
export function drawHeadset(pen: CanvasRenderingContext2D): void {
  drawBench(pen);

  pen.save();
  pen.translate(PHOTO_SIZE.width / 2, PHOTO_SIZE.height / 2 - 30);
  pen.rotate(Math.random() * 0.6 - 0.3);
  pen.lineCap = "round";

  pen.shadowColor = "#00000080";
  pen.shadowBlur = 30;
  pen.shadowOffsetY = 16;
  stroke(pen, BOOM, "#24292c", 16);
  stroke(pen, MICROPHONE, "#131618", 52);
  stroke(pen, PADDING, "#131618", 56);
  stroke(pen, BAND, "#343b40", 44);
  drawEarCup(pen, -1);
  drawEarCup(pen, 1);

  pen.shadowColor = "transparent";
  stroke(pen, CRACK, "#d9dfe2", 9);
  stroke(pen, CRACK, "#050607", 4);
  stroke(pen, SCUFFS, "#aab3b8", 3);
  pen.restore();
}

function drawBench(pen: CanvasRenderingContext2D): void {
  const light = pen.createRadialGradient(380, 420, 80, 450, 600, 850);
  light.addColorStop(0, "#d8bb90");
  light.addColorStop(1, "#8d6c45");
  pen.fillStyle = light;
  pen.fillRect(0, 0, PHOTO_SIZE.width, PHOTO_SIZE.height);

  for (let y = 0; y < PHOTO_SIZE.height; y += 14) {
    const grain = `M 0 ${y} q 450 ${Math.random() * 30} 900 0`;
    stroke(pen, grain, "#5c40201a", 1 + Math.random() * 4);
  }
}

function drawEarCup(pen: CanvasRenderingContext2D, side: 1 | -1): void {
  const sheen = pen.createLinearGradient(side * 210, 0, side * 350, 240);
  sheen.addColorStop(0, "#5b666d");
  sheen.addColorStop(1, "#24292c");

  stroke(pen, `M ${side * 200} 40 v 180`, "#131618", 100);
  stroke(pen, `M ${side * 275} 75 v 110`, sheen, 130);
}

function stroke(
  pen: CanvasRenderingContext2D,
  path: string,
  ink: string | CanvasGradient,
  width: number,
): void {
  pen.strokeStyle = ink;
  pen.lineWidth = width;
  pen.stroke(new Path2D(path));
}
