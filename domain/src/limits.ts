const MEGABYTE = 1024 * 1024;

export const limits = {
  serialsPerShipment: 20_000,
  serialsPerMove: 2_000,
  photosPerReport: 4,
  photoBytes: 10 * MEGABYTE,
  photoPixels: 50_000_000,
  photoLongSide: 1600,
  supplierFileBytes: 20 * MEGABYTE,
  shortestDamageNote: 5,
  noteLength: 2_000,
  nameLength: 120,
  shortestTrackingNumber: 4,
  trackingNumberLength: 40,
  noticeTitleLength: 80,
  noticeBodyLength: 2_000,
  fixAccuracyM: 100,
  fixWaitSeconds: 20,
  codeDigits: 6,
  codeMinutes: 10,
  searchResults: 50,
} as const;
