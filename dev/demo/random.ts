import { v4 } from 'uuid';

export type Random = {
  isChance(probability: number): boolean;
  /** From `min` to `max`, both included. */
  pickInteger(min: number, max: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
  createId(): string;
};

const MODULUS = 2 ** 31 - 1;

/** A Lehmer generator: the same `seed` gives the same sequence. */
export const createRandom = (seed: number): Random => {
  let state = (Math.abs(seed * 7919) % (MODULUS - 1)) + 1;
  const nextFraction = (): number => {
    state = (state * 48271) % MODULUS;
    return state / MODULUS;
  };
  const pickInteger = (min: number, max: number): number =>
    min + Math.floor(nextFraction() * (max - min + 1));

  return {
    pickInteger,
    isChance: probability => nextFraction() < probability,
    pickItem: items => items[pickInteger(0, items.length - 1)],
    createId: () => v4({ random: Uint8Array.from({ length: 16 }, () => pickInteger(0, 255)) }),
  };
};
