/** Where a finger was lifted, in dp from the screen's corner, and when, in milliseconds. */
type Touch = { x: number; y: number; at: number };

const DOUBLE_TAP_MS = 400;
const DOUBLE_TAP_RADIUS = 32;

/** Gives a function that is told of each tap, and says whether it only repeats the one before. */
export function createDoubleTapDetector(): (touch: Touch) => boolean {
  let last: Touch | null = null;

  return touch => {
    const isRepeat =
      last !== null &&
      touch.at - last.at < DOUBLE_TAP_MS &&
      Math.hypot(touch.x - last.x, touch.y - last.y) < DOUBLE_TAP_RADIUS;

    if (!isRepeat) last = touch;
    return isRepeat;
  };
}
