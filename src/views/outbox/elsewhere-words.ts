import { nameSerials, type LeftElsewhere } from "@baton/domain";

export const WHY_ELSEWHERE = "Another record decides that. If it is wrong, tell a device manager.";

/** A sentence for each holder. */
export function describeHolders(leftElsewhere: LeftElsewhere[]): string[] {
  const holderNames = new Set(leftElsewhere.map(each => each.holderName));

  return [...holderNames].map(name => {
    const held = leftElsewhere.filter(each => each.holderName === name);
    return `Held by ${name}: ${nameSerials(held.map(each => each.serial))}.`;
  });
}
