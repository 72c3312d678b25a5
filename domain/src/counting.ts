const countFormat = new Intl.NumberFormat("en-US");

/** 2000 becomes "2,000". */
export function formatCount(count: number): string {
  return countFormat.format(count);
}

/** "1 headset", "2,000 headsets". */
export function countOf(count: number, noun: string): string {
  return `${formatCount(count)} ${noun}${count === 1 ? "" : "s"}`;
}
