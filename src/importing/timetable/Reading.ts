import {setSchema, type SetDraft} from '../../domain/plans/festival';

export interface Line {
  /** From 1, as an editor counts. */
  number: number;
  text: string;
}

export interface Problem extends Line {
  reason: string;
}

/** What one line gave. */
export type Finding = SetDraft | Problem;

export interface Reading {
  sets: SetDraft[];
  problems: Problem[];
  /** An export holds the whole festival, while pasted text may be one day or one stage. */
  isWhole: boolean;
}

export const OUTSIDE_FESTIVAL = 'That day is outside the festival’s dates.';

export function problemAt({number, text}: Line, reason: string): Problem {
  return {number, text, reason};
}

export function setAt(line: Line, set: SetDraft): Finding {
  const {data, error} = setSchema.safeParse(set);
  return error
    ? problemAt(line, error.issues[0]?.message ?? error.message)
    : data;
}
