import type {FestivalSet} from './festival';
import {slotsOf, type Slot} from './setTimes';

export interface Clash {
  artist: string;
  minutes: number;
}

/** Each planned set's clashes, by its id, longest first. */
export type Clashes = Map<string, Clash[]>;

export function clashesIn(sets: FestivalSet[]): Clashes {
  const clashes: Clashes = new Map();
  const note = (
    {id}: FestivalSet,
    {artist}: FestivalSet,
    minutes: number,
  ): void => {
    const list = clashes.get(id) ?? [];
    list.push({artist, minutes});
    clashes.set(id, list);
  };

  let playing: Slot<FestivalSet>[] = [];
  for (const slot of plannedSlots(sets)) {
    playing = playing.filter(other => other.to > slot.from);
    for (const other of playing) {
      const minutes = Math.min(slot.to, other.to) - slot.from;
      note(slot.set, other.set, minutes);
      note(other.set, slot.set, minutes);
    }
    playing.push(slot);
  }
  clashes.forEach(list =>
    list.sort((first, second) => second.minutes - first.minutes),
  );
  return clashes;
}

export function nowAndNext(
  sets: FestivalSet[],
  minute: number,
): {now: Slot<FestivalSet>[]; next: Slot<FestivalSet> | undefined} {
  const slots = plannedSlots(sets);
  return {
    now: slots.filter(({from, to}) => from <= minute && minute < to),
    next: slots.find(({from}) => from > minute),
  };
}

function plannedSlots(sets: FestivalSet[]): Slot<FestivalSet>[] {
  return slotsOf(sets.filter(set => set.planned && !set.dropped));
}
