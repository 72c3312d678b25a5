import type { AcceptanceTerms } from "../schemas/auth";
import type { Item, Serial } from "../schemas/custody";

/** What a counterpart accepts who is shown these items. */
export function acceptanceTerms(items: Item[]): AcceptanceTerms {
  const notGood = items.filter(item => item.condition !== "good");

  return {
    serials: items.map(item => item.serial),
    conditions: Object.fromEntries(notGood.map(item => [item.serial, item.condition])),
  };
}

type NotAccepted = { added: Serial[]; inOtherCondition: Serial[] };

export function findNotAccepted(
  { serials, conditions }: AcceptanceTerms,
  items: Item[],
): NotAccepted {
  const accepted = new Set(serials);

  function isInOtherCondition({ serial, condition }: Item): boolean {
    if (!conditions || !accepted.has(serial)) return false;
    return condition !== (conditions[serial] ?? "good");
  }

  return {
    added: items.map(item => item.serial).filter(serial => !accepted.has(serial)),
    inOtherCondition: items.filter(isInOtherCondition).map(item => item.serial),
  };
}

/** An acceptance covers its headsets or fewer, each in the condition that was shown. */
export function acceptanceCovers(terms: AcceptanceTerms, items: Item[]): boolean {
  const { added, inOtherCondition } = findNotAccepted(terms, items);
  return added.length === 0 && inOtherCondition.length === 0;
}
