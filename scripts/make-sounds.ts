import { writeFile } from "node:fs/promises";
import { join } from "node:path";

// A static import finds no named exports in this library's UMD build.
const { WaveFile } = await import("wavefile");

const SOUNDS = join(import.meta.dirname, "../assets/sounds");
const SAMPLES_PER_SECOND = 22_050;
const LOUDNESS = 26_000;

// A tone that starts or stops at full strength clicks.
const FADE_SAMPLES = 110;

// A phone's speaker can't play a low note, but it can play a square wave's overtones.
const buzz = (angle: number): number => 0.6 * Math.sign(Math.sin(angle));

function tone(
  hertz: number,
  seconds: number,
  wave: (angle: number) => number = Math.sin,
): number[] {
  const length = Math.round(seconds * SAMPLES_PER_SECOND);

  return Array.from({ length }, (_, at) => {
    const fade = Math.min(1, at / FADE_SAMPLES, (length - at) / FADE_SAMPLES);
    return Math.round(LOUDNESS * fade * wave((2 * Math.PI * hertz * at) / SAMPLES_PER_SECOND));
  });
}

const pause = tone(0, 0.04);
const tick = tone(1047, 0.04);

// One high beep, two falling notes, three quick ticks, and a low buzz.
const sounds = {
  "added.wav": tone(2093, 0.08),
  "unexpected.wav": [...tone(1319, 0.1), ...pause, ...tone(880, 0.14)],
  "duplicate.wav": [...tick, ...pause, ...tick, ...pause, ...tick],
  "invalid.wav": tone(196, 0.3, buzz),
};

for (const [name, samples] of Object.entries(sounds)) {
  const wav = new WaveFile();
  wav.fromScratch(1, SAMPLES_PER_SECOND, "16", samples);
  await writeFile(join(SOUNDS, name), wav.toBuffer());
}
