import type {Badge} from '../../domain/badges';
import type {ShowFacts, StubFacts} from '../../domain/sharing/facts';
import {joinKnown} from '../../domain/words';

/** "Paradiso, Amsterdam" */
export function whereOf({place, city}: ShowFacts): string {
  return joinKnown([place, city], ', ');
}

/** The word that stands under a figure. */
export function unitOf(
  count: number,
  singular: string,
  plural: string = `${singular}s`,
): string {
  return count === 1 ? singular : plural;
}

/** Goes round a list, for colours and tilts that take turns. */
export function inTurn<Item>(
  items: readonly [Item, ...Item[]],
  index: number,
): Item {
  return items[index % items.length] ?? items[0];
}

/** A stub always has a badge, so that its video has something to show. */
export function badgesOf({badges, number}: StubFacts): Badge[] {
  return badges.length > 0
    ? badges
    : [{kind: 'bucketList', label: number ? 'I was there' : 'Got my ticket'}];
}
