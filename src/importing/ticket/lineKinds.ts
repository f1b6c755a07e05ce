import {hasPostcode} from '../text/addressParts';
import {ANY_WEEKDAY, SHORT_MONTH} from '../text/dates';
import {readSupportLine, splitActs} from '../text/lineUp';
import {readPlace} from '../text/places';
import {hasMoney} from '../text/prices';
import {findDoorsTime, findTime} from '../text/times';
import {PRESENTS} from '../text/titles';
import {labelNamed, leadingLabel} from '../words/labels';
import {STREET_WORD, VENUE_WORD} from '../words/places';
import {findSeller} from '../words/sellers';
import {
  BUTTONS,
  CREDIT,
  GREETING,
  HELP_DESK,
  SHOP_TALK,
} from '../words/ticketPhrases';
import type {Line} from './labelLines';

const AFTER_OPENING = /, | [-–—] |: (?=.* Tour\b)/;
const BETWEEN_REMARKS = /(?<=\p{Ll}{3})(?<!feat)\. (?=\S+:)| [|·] (?=\S+:)/u;
const SENTENCE =
  /\S+ \S+ \p{Ll}\S*[.!]$|(?: \p{Ll}+){3} \S+\.$|(?:(?:^| )\p{Ll}+){5}/u;

/** "Level 3", "Level 13, Row 2" or "1. Rang links". A word and two digits alone may be a band. */
const NUMBERED_PLACE =
  /^\p{L}+(?= \d+,| (?:\d|\d{3}|[A-Z])(?:,|$))|(?<=^\d\. )\p{L}+/u;

const NOT_NAMES = Object.values({
  serialNumber: /^[^,]*(?:\d{6}|\d{5}(?! \p{Lu}\p{L})|\d-\d{3})/u,
  labelledCode: /: (?=[A-Z-]*\d)(?=[\d-]*[A-Z])[A-Z\d-]{5,}$/,
  code: /^(?=.{6})(?=\D*\d+-?[A-Z]+-?\d|\D*\d{4})[A-Z\d-]+$/,
  linkOrSymbol:
    /^[^,|]*#|[©=<>_%]|\S@\S|www\.|^[a-z]+\.[a-z]{2}$|\.com\b(?! [A-Z])/,
  counter: /^\d+(?: ?(?:\/|of|von|sur|de|van) ?\d+)?$/,
  barcode: /^(?=.{8})(?:[A-Z]*\d[A-Z\d]*(?: |$))+$/,
  ageLimit: /^(?:ages? |over )?\d\d ?(?:\+|s\b|and (?:over|up))/i,
  strayLetters: /^[^\p{L}\p{N}]*[A-Za-z][a-z]?[^\p{L}\p{N}]*$/u,
  brokenIcons: /^(?:\S\S? )+\S\S?$|^\p{Ll}\p{Lu}$/u,
  partOfDate: new RegExp(
    `^(?=.{2,4}$)(?:${ANY_WEEKDAY}|${SHORT_MONTH})\\.?$`,
    'i',
  ),
  aside: /^\(.*\)$/,
  unfinishedSentence: /[,:?。]$/,
  credit: CREDIT,
  company:
    /^(?!.* presents )[^:,–-]+ (?:concerts|productions|promotions|touring|konzertagentur|konzertbüro|producciones|gmbh|llc|s\.[al]|b\.v)\b[^:,–-]*$/i,
  greeting: GREETING,
  buttons: BUTTONS,
});

/** Whether the line could name a show or a venue. */
export function isName(line: Line): boolean {
  const {text, label, date} = line;
  if (label || date || text.length < 2 || text.length > 140) {
    return false;
  }
  const [opening = ''] = text.split(AFTER_OPENING);
  // A tour's name can read like a sentence.
  const [beforeDash = ''] = text.split(/ [-–—] /);
  const isTimetable =
    findDoorsTime(text) || (findTime(text) && !VENUE_WORD.test(text));
  const isFromShop =
    hasMoney(text) ||
    SHOP_TALK.test(opening) ||
    (findSeller(text) &&
      !PRESENTS.test(text) &&
      !VENUE_WORD.test(text) &&
      !readPlace(text).city);
  return !(
    isTimetable ||
    isFromShop ||
    leadingLabel(text) ||
    labelNamed(NUMBERED_PLACE.exec(text)?.[0] ?? '') === 'other' ||
    SENTENCE.test(/[.!]$/.test(text) ? text : beforeDash) ||
    isPromoter(line) ||
    isSupport(line) ||
    NOT_NAMES.some(pattern => pattern.test(text))
  );
}

export function isSentence({text}: Line): boolean {
  return SENTENCE.test(text);
}

/** "Somebody presents", with the act on the next line. */
export function isPromoter(line: Line | undefined): boolean {
  return line?.text.split(PRESENTS).slice(1).at(-1) === '';
}

export function isSupport(line: Line | undefined): boolean {
  return (
    line?.label === 'support' || readSupportLine(line?.text ?? '') !== undefined
  );
}

/** A street or a city, with no venue's name. */
export function isAddress(line: Line | undefined): boolean {
  if (!line || line.label || line.date) {
    return (
      line?.label === 'address' ||
      line?.label === 'city' ||
      (line?.label === 'venue' && !readPlace(line.text).name)
    );
  }
  const {name, city} = readPlace(line.text);
  if (!name) {
    return !SHOP_TALK.test(city ?? '');
  }
  const isStreet =
    /^\d+\w? /.test(name) ||
    (hasPostcode(line.text) && (/\d/.test(name) || STREET_WORD.test(name)));
  return isStreet && city !== undefined && !VENUE_WORD.test(name);
}

/** The support acts that a line names. */
export function actsOf({label, text, date}: Line): string[] {
  if (label === 'support') {
    return HELP_DESK.test(text) ? [] : splitActs(text);
  }
  return label || date || /\p{Ll}{3}[.!]$|\d[.,]\d\d/u.test(text)
    ? []
    : text.split(BETWEEN_REMARKS).flatMap(part => readSupportLine(part) ?? []);
}
