import {z} from 'zod';

/** The cursor of a device that has pulled nothing. */
export const START_CURSOR = '0';

export const cursorSchema = z
  .string()
  .regex(/^(0|\d{1,15}\.[0-9a-f]{16})$/, 'That is not a cursor.');

/** What a cursor says. Only servers look inside one. */
export interface Place {
  /** The number of the last record pulled. */
  position: number;
  /** The mark of the newest push at that time. Null before the first. */
  mark: string | null;
}

export function cursorOf({position, mark}: Place): string {
  return mark === null ? START_CURSOR : `${position}.${mark}`;
}

export function placeOf(cursor: string): Place {
  const [position, mark = null] = cursor.split('.');
  return {position: Number(position), mark};
}
