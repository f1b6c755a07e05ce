import {difference} from 'es-toolkit/array';
import type {ConcertDraft} from '../../src/domain/concert';

/** A show's note, song titles and photo ids. The soak makes each of them unique. */
export function keepsakesOf({
  moodNote,
  setlist,
  photos,
}: ConcertDraft): string[] {
  return [
    ...(moodNote ? [moodNote] : []),
    ...setlist.map(({title}) => title),
    ...photos.map(({id}) => id),
  ];
}

/** What the user did, kept apart from the code under test: the measure of whether anything was lost. */
export class Ledger {
  /** For each show, what was put in it and never knowingly taken out. */
  readonly keepsakes = new Map<string, Set<string>>();
  /** What each photo's file holds. */
  readonly photoBytes = new Map<string, string>();
  readonly everDeleted = new Set<string>();
  /** Once true, a show that was ever deleted may rightly be gone. */
  hasMonthPassed = false;

  noteSave(id: string, before: ConcertDraft | null, after: ConcertDraft): void {
    const kept = this.keepsakes.get(id) ?? new Set();
    const [old, current] = [
      before ? keepsakesOf(before) : [],
      keepsakesOf(after),
    ];
    difference(old, current).forEach(keepsake => kept.delete(keepsake));
    difference(current, old).forEach(keepsake => kept.add(keepsake));
    this.keepsakes.set(id, kept);
  }
}
