import {
  unsafeUniformIntDistribution,
  xoroshiro128plus,
  type RandomGenerator,
} from 'pure-rand';

/** Random choices that are the same every time for one seed. */
export class Dice {
  private readonly generator: RandomGenerator;

  constructor(seed: number) {
    this.generator = xoroshiro128plus(seed);
  }

  between(least: number, most: number): number {
    return unsafeUniformIntDistribution(least, most, this.generator);
  }

  chance(percent: number): boolean {
    return this.between(1, 100) <= percent;
  }

  pick<Item>(items: readonly Item[]): Item {
    return items[this.between(0, items.length - 1)] as Item;
  }

  /** Leans towards the start of the list, as people lean towards their favourites. */
  favourite<Item>(items: readonly Item[]): Item {
    return items[this.between(0, this.between(0, items.length - 1))] as Item;
  }

  several<Item>(items: readonly Item[], count: number): Item[] {
    const picked = new Set<Item>();
    while (picked.size < Math.min(count, items.length)) {
      picked.add(this.favourite(items));
    }
    return [...picked];
  }
}
