import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

/** Returns a deterministic source of integers from min to max, both inclusive. */
export function createRandomGenerator(seed: number): (min: number, max: number) => number {
  const generator = xoroshiro128plus(seed);
  return (min, max) => uniformInt(generator, min, max);
}
