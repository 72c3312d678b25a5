import { readFileSync } from "node:fs";
import { join } from "node:path";

export const [A, B, C, D] = ["VR2K000001", "VR2K000002", "VR2K000003", "VR2K000004"];
export const X = "VR2K000977";

export function serials(count: number) {
  return Array.from({ length: count }, (_, index) => `VR2K${String(index + 1).padStart(6, "0")}`);
}

export const FIX = { lat: 52.0116, lng: 4.3571, accuracyM: 12 };

export function jpeg() {
  return new Blob([readFileSync(join(__dirname, "photo.jpg"))], { type: "image/jpeg" });
}
