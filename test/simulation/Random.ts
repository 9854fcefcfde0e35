/** A linear congruential generator. The same seed produces the same sequence. */
export class Random {
  private state: number;

  constructor(seed: number) {
    // The multiplication separates the sequences of consecutive seeds.
    this.state = Math.imul(seed, 0x9e3779b1) >>> 0;
  }

  /** In the range [0, 1). */
  nextFloat() {
    this.state = (Math.imul(this.state, 1_664_525) + 1_013_904_223) >>> 0;
    return this.state / 2 ** 32;
  }

  /** In the range [0, `limit`). */
  nextInteger(limit: number) {
    return Math.floor(this.nextFloat() * limit);
  }

  nextBoolean(probability = 0.5) {
    return this.nextFloat() < probability;
  }

  /** A version 4 UUID in form. */
  nextId() {
    return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () =>
      this.nextInteger(16).toString(16),
    );
  }

  pickItem<Item>(items: Iterable<Item>): Item | undefined {
    const array = [...items];
    return array[this.nextInteger(array.length)];
  }

  /** Up to `count` of `items`, in random order. */
  pickItems<Item>(items: Iterable<Item>, count: number): Item[] {
    const remaining = [...items];
    const pickedItems: Item[] = [];
    while (pickedItems.length < count && remaining.length > 0) {
      pickedItems.push(...remaining.splice(this.nextInteger(remaining.length), 1));
    }
    return pickedItems;
  }
}
