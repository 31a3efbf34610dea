export interface Random {
  /** Both bounds are inclusive. */
  getInteger: (min: number, max: number) => number;
  getBoolean: (probability: number) => boolean;
  pickElement: <Element>(elements: readonly Element[]) => Element;
}

/** A seeded generator (Park–Miller), so that generated data is the same on every run. */
export function createRandom(seed: number): Random {
  const modulus = 2 ** 31 - 1;
  let state = seed;

  function getFraction(): number {
    state = (state * 48_271) % modulus;
    return state / modulus;
  }

  function getInteger(min: number, max: number): number {
    return min + Math.floor(getFraction() * (max - min + 1));
  }

  return {
    getInteger,
    getBoolean: (probability) => getFraction() < probability,
    pickElement(elements) {
      const element = elements[getInteger(0, elements.length - 1)];
      if (element === undefined) {
        throw new RangeError('elements must not be empty');
      }
      return element;
    },
  };
}
