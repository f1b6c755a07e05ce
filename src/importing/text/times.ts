import {isClockTime, type ClockTime} from '../../domain/dates';
import {DOORS} from '../words/labels';
import {anyOf, WORD_EDGE} from '../words/patterns';

const TWELVE_HOUR = String.raw`\d{1,2}(?:[:.]\d\d){0,2} ?[ap](?:\. ?)?m\b\.?`;
const WITH_UNIT = String.raw`\d{1,2}(?:[:.]\d\d)? ?(?:uhr|uur|hr?s|h(?! \d\d\b)|u)\b`;
const TWENTY_FOUR_HOUR = String.raw`\d{1,2}(?:[:hu時]| h )\d\d(?::\d\d)?(?!\d)|\d{1,2}時(?![間半])`;
const TIME = String.raw`(?<!\d:?)(?:${TWELVE_HOUR}|${WITH_UNIT}|${TWENTY_FOUR_HOUR})`;
const NUMERIC_DATE = String.raw`\d\d?[./-]\d\d?[./-]\d{2,4}\b`;
const ZONE = String.raw`(?: ?\b(?:GMT|UTC|BST|CES?T|[ECMP][SD]?T|AE[SD]T|JST)\b)?`;

const ANY_TIME = new RegExp(TIME + ZONE, 'gi');
const DOORS_WORD = WORD_EDGE + anyOf(`${DOORS}, open(?=.*start)`);
const BEFORE_TIME = anyOf(
  `at, from, are, will open, around, approx, ist, (?:[a-zäöü]+ )?ab, um, ca, gegen, erfolgt, beginnt, à(?: partir de)?, dès, vers, de la salle, ouvr(?:ent|iront),
  a (?:partir de )?las, a, desde las, (?:se )?abr(?:en|irán), om, vanaf, rond`,
);
const DOORS_THEN_TIME = new RegExp(
  String.raw`${DOORS_WORD}(?: ?/ ?(?:show|start|beginn|開演))?(?:[ :@.|·~–-]|${BEFORE_TIME}|${NUMERIC_DATE},?){0,10}(${TIME}|\d{1,2}(?:\.\d\d)?(?!\.?\d|[/+]))`,
  'i',
);
const TIME_THEN_DOORS = new RegExp(
  String.raw`(${TIME})(?: ?|[^\n:(]{0,30}\((?=[^\d)]+\)))${DOORS_WORD}(?! ?:? ?\d)`,
  'i',
);

/** In "7pm doors 8pm show", each word follows its time. */
const WORDS_FOLLOW = new RegExp(
  String.raw`(${TIME})[ –-]{0,3}${DOORS_WORD}[ |·–-]{0,3}${TIME}[ –-]{0,3}(?:show|start|music|開演)(?! ?:? ?\d)`,
  'i',
);

/** "Door 5" is a way in. */
const NUMBERED_DOOR = /\bdoor:? \d\d?(?![:.]?\d| ?[ap]\.?m)/gi;

function clockTimeFrom(written: string): ClockTime | undefined {
  const [hour = 0, minute = 0] = written.match(/\d+/g)?.map(Number) ?? [];
  const half = /([ap])(?:\. ?)?m\b/i.exec(written)?.[1]?.toLowerCase();
  const fullHour = half ? (hour % 12) + (half === 'p' ? 12 : 0) : hour;
  const time = [fullHour, minute]
    .map(part => String(part).padStart(2, '0'))
    .join(':');
  return isClockTime(time) ? time : undefined;
}

export function findTime(text: string): ClockTime | undefined {
  const [written] = text.match(ANY_TIME) ?? [];
  return written ? clockTimeFrom(written) : undefined;
}

export function findEarliestTime(text: string): ClockTime | undefined {
  return text.match(ANY_TIME)?.map(clockTimeFrom).sort()[0];
}

export function withoutTimes(text: string): string {
  return text.replace(ANY_TIME, ' ');
}

/** Only a time that is called doors: a start time is not one. */
export function findDoorsTime(lines: string): ClockTime | undefined {
  const text = lines.replace(NUMBERED_DOOR, '');
  const written = (WORDS_FOLLOW.exec(text) ??
    DOORS_THEN_TIME.exec(text) ??
    TIME_THEN_DOORS.exec(text))?.[1];
  if (!written) {
    return undefined;
  }
  const meansEvening = /^[1-9](?:[:.]\d\d)?$/.test(written);
  return clockTimeFrom(meansEvening ? `${written}pm` : written);
}
