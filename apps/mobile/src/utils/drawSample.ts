/** Draws up to `sampleSize` of `items` uniformly, without replacement and in random order. */
export function drawSample<Item>(items: readonly Item[], sampleSize: number): Item[] {
  const remainingItems = [...items];
  const sample: Item[] = [];
  while (sample.length < sampleSize && remainingItems.length > 0) {
    sample.push(...remainingItems.splice(Math.floor(Math.random() * remainingItems.length), 1));
  }
  return sample;
}
