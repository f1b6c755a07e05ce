import {delay} from 'es-toolkit/promise';

const SLICE_MS = 20;

/** `map` for long lists. It pauses now and then, so that the screen can draw and take a tap. */
export async function mapInSlices<Item, Result>(
  items: Iterable<Item>,
  transform: (item: Item) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  let sliceStart = Date.now();
  for (const item of items) {
    results.push(transform(item));
    if (Date.now() - sliceStart > SLICE_MS) {
      await delay(0);
      sliceStart = Date.now();
    }
  }
  return results;
}
