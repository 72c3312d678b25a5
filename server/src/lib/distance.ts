export type Point = { lat: number | null; lng: number | null };

const METRES_PER_DEGREE = 111_195;

/** Good for points within a few kilometres of each other. Infinity when either is unknown. */
export function metresBetween(one: Point, other: Point): number {
  if (one.lat === null || one.lng === null) return Infinity;
  if (other.lat === null || other.lng === null) return Infinity;

  const degreesEast = (one.lng - other.lng) * Math.cos((one.lat * Math.PI) / 180);
  return Math.hypot(one.lat - other.lat, degreesEast) * METRES_PER_DEGREE;
}
