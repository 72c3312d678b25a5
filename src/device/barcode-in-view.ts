import type { BarcodeBounds } from "expo-camera";
import type { LayoutRectangle } from "react-native";

// Android's coordinates are rough when the phone is held sideways.
const MARGIN = 16;

/** The camera decodes its whole frame, but shows only a strip. Any part in that strip will do. */
export function isBarcodeInView(bounds: BarcodeBounds | undefined, view: LayoutRectangle): boolean {
  // iOS gives no bounds for Code 39 and PDF417, and either platform can give empty ones.
  if (!bounds || (bounds.size.width === 0 && bounds.size.height === 0)) return true;

  const { origin, size } = bounds;
  const isBeside = origin.x + size.width < -MARGIN || origin.x > view.width + MARGIN;
  const isAboveOrBelow = origin.y + size.height < -MARGIN || origin.y > view.height + MARGIN;

  return !isBeside && !isAboveOrBelow;
}
