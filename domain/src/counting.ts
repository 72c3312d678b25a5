const figures = new Intl.NumberFormat("en-US");

/** 2000 becomes "2,000". */
export function figure(count: number): string {
  return figures.format(count);
}

/** "1 headset", "2,000 headsets". */
export function countOf(count: number, noun: string): string {
  return `${figure(count)} ${noun}${count === 1 ? "" : "s"}`;
}
