import seedrandom from 'seedrandom';

export interface Random {
  /** Both bounds are inclusive. */
  pickInteger: (min: number, max: number) => number;
  pickItem: <Item>(items: readonly Item[]) => Item;
  pickBoolean: (probability: number) => boolean;
}

/** The same seed gives the same sequence. */
export function createRandom(seed: string): Random {
  const generate = seedrandom(seed);

  function pickInteger(min: number, max: number): number {
    return min + Math.floor(generate() * (max - min + 1));
  }

  return {
    pickInteger,
    pickItem: <Item>(items: readonly Item[]) => items[pickInteger(0, items.length - 1)] as Item,
    pickBoolean: (probability) => generate() < probability,
  };
}
