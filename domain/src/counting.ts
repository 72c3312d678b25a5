const countFormat = new Intl.NumberFormat("en-US");

/** 2000 becomes "2,000". */
export function formatCount(count: number): string {
  return countFormat.format(count);
}

/** "headset" for 1, and otherwise "headsets". */
export function nounFor(count: number, noun: string): string {
  return count === 1 ? noun : `${noun}s`;
}

/** "1 headset", "2,000 headsets". */
export function countOf(count: number, noun: string): string {
  return `${formatCount(count)} ${nounFor(count, noun)}`;
}
