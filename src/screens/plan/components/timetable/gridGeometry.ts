import {clamp} from 'es-toolkit/math';
import type {Column, Timetable} from '../../../../domain/plans/timetable';

export interface Geometry {
  /** The width of the strip that holds the hours. */
  gutter: number;
  columnWidth: number;
  minuteHeight: number;
  columnsInView: number;
  minutesInView: number;
}

/** The column and the hour, each counted from 0, at the top left of the screen. */
export interface Corner {
  column: number;
  hour: number;
}

export interface PlacedColumn extends Column {
  left: number;
}

const GUTTER = 60;
const LEAST_COLUMN_WIDTH = 100;
const MINUTE_HEIGHT = 1.6;
/** The edge of one more column shows that there are more. */
const PEEK = 18;

/** The grid grows with the text size, so that large text fits its blocks. */
export function geometryFor(
  {
    width,
    height,
    fontScale,
  }: {width: number; height: number; fontScale: number},
  columnCount: number,
): Geometry {
  const scale = clamp(fontScale, 1, 2);
  const room = width - GUTTER * scale - PEEK;
  const columnsInView = clamp(
    Math.floor(room / (LEAST_COLUMN_WIDTH * scale)),
    1,
    columnCount,
  );
  return {
    gutter: GUTTER * scale,
    columnWidth: room / columnsInView,
    minuteHeight: MINUTE_HEIGHT * scale,
    columnsInView,
    minutesInView: height / (MINUTE_HEIGHT * scale),
  };
}

/** What is on screen, with a column and an hour to spare on each side so that scrolling finds it ready. */
export function columnsAround(
  {column, hour}: Corner,
  timetable: Timetable,
  geometry: Geometry,
): PlacedColumn[] {
  const first = Math.max(0, column - 1);
  const from = timetable.from + (hour - 1) * 60;
  const to = timetable.from + (hour + 1) * 60 + geometry.minutesInView;
  return timetable.columns
    .slice(first, column + geometry.columnsInView + 2)
    .map(({stage, slots}, index) => ({
      stage,
      left: (first + index) * geometry.columnWidth,
      slots: slots.filter(slot => slot.to > from && slot.from < to),
    }));
}
