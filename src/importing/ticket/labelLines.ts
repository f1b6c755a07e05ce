import type {Day} from '../../domain/dates';
import {ANY_WEEKDAY, findDate, type WrittenDate} from '../text/dates';
import {withoutTimes} from '../text/times';
import type {Label} from '../words/labels';
import {trimMarks} from '../words/patterns';
import {VENUE_WORD} from '../words/places';
import {TICKETS} from '../words/priceWords';
import {
  INVITATION,
  LEAD_IN,
  LEAD_OUT,
  OTHER_DATE,
  SUBJECT_LEAD_IN,
} from '../words/ticketPhrases';
import {markBareLabels} from './bareLabels';
import {joinDateTiles} from './dateTiles';
import {pairLabels} from './pairLabels';
import {joinUnfinished} from './wrappedNames';

/** A line of a ticket, with the label that stood before or above it. */
export interface Line {
  text: string;
  /** `mention` is the show's name as a sentence gives it. */
  label?: Label | 'mention';
  date?: WrittenDate;
}

const BEFORE_DATE = new RegExp(
  String.raw`(?:(?:^|[ ,.·•|-]+)(?:${ANY_WEEKDAY}|scheduled|valid|gültig|valable|válid[oa]|geldig|tonight|tomorrow|morgen|demain|mañana|ce|este|on|the|this|next|am|den|le|el|op))*[ ,.·•|-]*$`,
  'i',
);
const AFTER_DATE =
  /^(?:\(.{1,3}\)|[ ,.·•|+@«–—-]|(?:at|in der|im|in|um|au|à|a las|en|om|from|to)(?= |$))*/i;

/** Of a sentence that goes on after its date, the words that lead up to a name, and the sentences that follow. */
const PROSE = /^(?:\p{Ll}+ )+(?=\p{Lu})|(?<=\p{Ll}{3}\.) .*/gu;

/** A price or a doors time, in a row of cells that has the venue too. */
const BEFORE_FIGURES = / \| (?=[^|]*\d)/;

const ITEM_ORDERED = new RegExp(`^\\d ?[x×] ${TICKETS}:? `, 'i');
const FOR_ACT =
  /^(?:for |to see |zum Konzert von |pour le concert d(?:e |['’])|para el concierto de |voor het concert van )(\p{Lu}[^!]+)/u;

const SOON = /^(?:tonight|today|tomorrow|(?:this|next) \w+day)\b/i;

export function labelLines(texts: string[], today: Day): Line[] {
  const lines = pairLabels(
    markBareLabels(joinDateTiles(joinUnfinished(texts))),
  );
  return lines
    .map((line, index): Line => {
      const isInMailHeader = [lines[index - 1], lines[index + 1]].some(
        other => other?.label === 'header' || other?.label === 'subject',
      );
      return line.label === 'date' && isInMailHeader
        ? {...line, label: 'header'}
        : line;
    })
    .flatMap(line => splitSentence(line, today));
}

/** Gives a date, and the show's name in "Your tickets for X on 5 March", lines of their own. */
function splitSentence(line: Line, today: Day): Line[] {
  const {label} = line;
  if (label === 'header' || label === 'other' || label === 'otherDate') {
    return [{...line, date: findDate(line.text, today)}];
  }
  if (
    label &&
    !['subject', 'date', 'start', 'doors', 'event'].includes(label)
  ) {
    return [line];
  }

  const leadIn =
    LEAD_IN.exec(line.text) ??
    (label === 'subject' ? SUBJECT_LEAD_IN.exec(line.text) : null);
  const mentioned = leadIn?.groups?.rest;
  const isMention =
    mentioned !== undefined &&
    !/^\p{Ll}+ \p{Ll}/u.test(mentioned) &&
    !SOON.test(mentioned);
  const text = isMention ? mentioned : line.text;
  const nameLabel = isMention ? 'mention' : label;
  const nameLine = (name: string): Line => ({
    label: nameLabel,
    text: isMention ? name.replace(LEAD_OUT, '') : name,
  });

  const date = findDate(text, today);
  if (!date) {
    return [nameLine(text)];
  }
  const [before = '', after = ''] = text.includes(date.text)
    ? text.split(date.text)
    : [];
  if (OTHER_DATE.test(isMention || after.length > 60 ? before : text)) {
    return [{text, date, label: 'otherDate'}];
  }
  const dateLine: Line = {
    text,
    date,
    label: label === 'event' || label === 'subject' ? undefined : label,
  };
  if (dateLine.label) {
    return [dateLine];
  }
  const opening = withoutTimes(before)
    .replace(BEFORE_DATE, '')
    .replace(ITEM_ORDERED, '');
  return [
    ...(invitation(opening) ?? [
      nameLine(opening.endsWith(':') ? '' : trimMarks(opening)),
    ]),
    dateLine,
    ...linesAfterDate(withoutTimes(after).replace(AFTER_DATE, '')),
  ].filter(part => part.text !== '');
}

function invitation(text: string): Line[] | undefined {
  const {venue, act = ''} = INVITATION.exec(text)?.groups ?? {};
  return venue && (act || VENUE_WORD.test(venue))
    ? [
        {label: 'mention', text: act},
        {label: 'venue', text: venue},
      ]
    : undefined;
}

function linesAfterDate(text: string): Line[] {
  const [, act] = FOR_ACT.exec(text) ?? [];
  return act
    ? [{label: 'mention', text: act.replace(PROSE, '').replace(LEAD_OUT, '')}]
    : text
        .replace(PROSE, '')
        .replace(LEAD_OUT, '')
        .split(BEFORE_FIGURES)
        .map(part => ({text: trimMarks(part)}));
}
