/**
 * On each frame of a scroll, a browser asks of every skippable element whether it is near the screen. With hundreds
 * that drops frames, so long lists go in batches, and a far batch answers for all that it holds.
 */
export function inBatches<Item>(items: Item[], size: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
}
