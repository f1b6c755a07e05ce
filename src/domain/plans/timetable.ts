import type {FestivalSet} from './festival';
import {slotsOf, type Slot} from './setTimes';

export interface Column {
  stage: string | null;
  slots: Slot<FestivalSet>[];
}

/** One day's sets. It runs between whole hours, in `wallMinute`s. */
export interface Timetable {
  columns: Column[];
  from: number;
  to: number;
}

/** Null when no set has a time. A stage with overlapping sets takes more than one column, so none is hidden. */
export function timetableOf(
  sets: FestivalSet[],
  stageOrder: string[],
): Timetable | null {
  const slots = slotsOf(sets.filter(set => !set.dropped));
  if (!slots[0]) {
    return null;
  }

  const columnsByStage = new Map<string | null, Column[]>(
    stageOrder.map(stage => [stage, []]),
  );
  let lastEnd = slots[0].to;
  for (const slot of slots) {
    const {stage} = slot.set;
    const columns = columnsByStage.get(stage) ?? [];
    const free = columns.find(
      column => (column.slots.at(-1)?.to ?? 0) <= slot.from,
    );
    if (free) {
      free.slots.push(slot);
    } else {
      columnsByStage.set(stage, [...columns, {stage, slots: [slot]}]);
    }
    lastEnd = Math.max(lastEnd, slot.to);
  }
  return {
    columns: [...columnsByStage.values()].flat(),
    from: Math.floor(slots[0].from / 60) * 60,
    to: Math.ceil(lastEnd / 60) * 60,
  };
}
