import {clamp} from 'es-toolkit/math';
import type {Column, Timetable} from '../../../../domain/plans/timetable';
import {TAP_SIZE} from '../../../../theme/metrics';

export interface Geometry {
  /** The width of the strip that holds the hours. */
  gutter: number;
  columnWidth: number;
  minuteHeight: number;
  columnsInView: number;
  minutesInView: number;
  textScale: number;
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
/** Sets that start closer than this would stretch the day too far. Their blocks overlap, and the line-up opens each. */
const LEAST_MINUTES_APART = 10;
/** The edge of one more column shows that there are more. */
const PEEK = 18;

/** The fewest minutes between two starts in one column. */
export function closestStarts({columns}: Timetable): number {
  return Math.min(
    ...columns.flatMap(({slots}) =>
      slots.map(
        (slot, index) => (slots[index + 1]?.from ?? Infinity) - slot.from,
      ),
    ),
  );
}

/** The grid grows with the text size, so that large text fits its blocks, and until the closest sets have room for a thumb. */
export function geometryFor(
  {
    width,
    height,
    fontScale,
  }: {width: number; height: number; fontScale: number},
  columnCount: number,
  minutesApart: number = Infinity,
): Geometry {
  const scale = clamp(fontScale, 1, 2);
  const room = width - GUTTER * scale - PEEK;
  const columnsInView = clamp(
    Math.floor(room / (LEAST_COLUMN_WIDTH * scale)),
    1,
    columnCount,
  );
  const minuteHeight = Math.max(
    MINUTE_HEIGHT * scale,
    TAP_SIZE / Math.max(minutesApart, LEAST_MINUTES_APART),
  );
  return {
    gutter: GUTTER * scale,
    columnWidth: room / columnsInView,
    minuteHeight,
    columnsInView,
    minutesInView: height / minuteHeight,
    textScale: scale,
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
