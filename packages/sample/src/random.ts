import { uniformFloat64 } from "pure-rand/distribution/uniformFloat64";
import { xoroshiro128plus } from "pure-rand/generator/xoroshiro128plus";

export interface Random {
  /** From 0 up to, but not including, `limit`. */
  below(limit: number): number;
  chance(probability: number): boolean;
  pick<Item>(items: readonly Item[]): Item;
  /** Like `pick`, but the first items come up far more often, as close friends do. */
  favourite<Item>(items: readonly Item[]): Item;
  id(): string;
}

export function createRandom(seed: number): Random {
  const generator = xoroshiro128plus(seed);
  // Neighbouring seeds start alike, until the generator has moved on.
  generator.jump();
  const fraction = (): number => uniformFloat64(generator);
  const below = (limit: number): number => Math.floor(fraction() * limit);
  const hex = (digits: number): string =>
    below(16 ** digits)
      .toString(16)
      .padStart(digits, "0");

  function itemAt<Item>(items: readonly Item[], position: number): Item {
    const item = items[Math.floor(position * items.length)];
    if (item === undefined) throw new Error("There is nothing to pick from");
    return item;
  }

  return {
    below,
    chance: (probability) => fraction() < probability,
    pick: (items) => itemAt(items, fraction()),
    favourite: (items) => itemAt(items, fraction() ** 2.5),
    id: () => `${hex(8)}-${hex(4)}-4${hex(3)}-8${hex(3)}-${hex(12)}`,
  };
}
