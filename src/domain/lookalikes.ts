import {distance} from 'fastest-levenshtein';
import {mapInSlices} from './mapInSlices';

export interface Candidate {
  id: string;
  /** The name's matching key. */
  key: string;
}

export type IdPair = [string, string];

/** How many names on from each one are compared with it. */
const NEIGHBOURS = 3;
const SHARED_LETTERS = 2;
const LETTERS_FOR_ONE_SLIP = 5;
const LETTERS_FOR_TWO_SLIPS = 9;

/** What people add or leave out: "The", "(live)", "and" or "&", spaces and punctuation. */
const TRIMMINGS = /^the |, the$| [([][^()[\]]*[)\]]$| and |[\s\p{P}+]/gu;

/**
 * Pairs that are probably one name written two ways. Comparing every pair would take minutes in a large diary,
 * so names are sorted forwards and then backwards: a slip at one end leaves two spellings together at the other.
 * Names are compared only within a group, such as one artist's songs.
 */
export async function findLookalikes(
  groups: Iterable<Candidate[]>,
): Promise<IdPair[]> {
  const pairs = (await mapInSlices(groups, pairsInGroup)).flat();
  return [...new Map(pairs.map(pair => [pairIdOf(pair), pair])).values()];
}

/** The same whichever comes first. */
export function pairIdOf(pair: IdPair): string {
  return [...pair].sort().join('\n');
}

function pairsInGroup(candidates: Candidate[]): IdPair[] {
  const idsBySpelling = new Map<string, string[]>();
  for (const {id, key} of candidates) {
    const spelling = key.replace(TRIMMINGS, '') || key;
    idsBySpelling.set(spelling, [...(idsBySpelling.get(spelling) ?? []), id]);
  }
  const spellings = [...idsBySpelling.keys()];
  const idsOf = (spelling: string): string[] =>
    idsBySpelling.get(spelling) ?? [];
  const pairUp = (first: string, second: string): IdPair[] =>
    idsOf(first).flatMap(id =>
      idsOf(second)
        .filter(other => other !== id)
        .map((other): IdPair => [id, other]),
    );

  return [
    ...spellings
      .filter(spelling => idsOf(spelling).length > 1)
      .flatMap(spelling => pairUp(spelling, spelling)),
    ...closeNeighbours(spellings).flatMap(([first, second]) =>
      pairUp(first, second),
    ),
    ...closeNeighbours(spellings.map(backwards)).flatMap(([first, second]) =>
      pairUp(backwards(first), backwards(second)),
    ),
  ];
}

function closeNeighbours(spellings: string[]): [string, string][] {
  const sorted = [...spellings].sort();
  const pairs: [string, string][] = [];
  sorted.forEach((first, index) => {
    const start = first.slice(0, SHARED_LETTERS);
    for (let step = 1; step <= NEIGHBOURS; step += 1) {
      const second = sorted[index + step];
      if (!second?.startsWith(start)) {
        break;
      }
      if (isSlipApart(first, second)) {
        pairs.push([first, second]);
      }
    }
  });
  return pairs;
}

function isSlipApart(first: string, second: string): boolean {
  const letters = Math.max(first.length, second.length);
  const slips = letters >= LETTERS_FOR_TWO_SLIPS ? 2 : 1;
  return (
    letters >= LETTERS_FOR_ONE_SLIP &&
    Math.abs(first.length - second.length) <= slips &&
    distance(first, second) <= slips &&
    // "Academy 2" and "Academy 3" are different rooms.
    first.replace(/\D/g, '') === second.replace(/\D/g, '')
  );
}

function backwards(text: string): string {
  return text.split('').reverse().join('');
}
