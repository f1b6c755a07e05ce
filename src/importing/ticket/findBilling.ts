import {maxBy} from 'es-toolkit/array';
import {matchKey} from '../../domain/names';
import {readPlace} from '../text/places';
import {hasMoney} from '../text/prices';
import {findDoorsTime, findTime} from '../text/times';
import {
  looksLikeBilling,
  PRESENTS,
  readSupportLine,
  readTitle,
} from '../text/titles';
import {isKnownCity, VENUE_WORD} from '../words/places';
import {findSeller} from '../words/sellers';
import {BUTTON, GREETING, SHOP_TALK} from '../words/ticketPhrases';
import {TOUR} from '../words/topics';
import type {Line} from './labelLines';

/** The lines that name a show and its venue. */
export interface Billing {
  title?: Line;
  venue?: Line;
  /** Bare names under a headliner that a promoter presents. */
  support: Line[];
}

/** How many lines from its date a show's unlabelled name or venue may stand. */
const REACH = 9;
const CODE =
  /\d{5}|[#©=<>_]|\S@\S|www\.|\.com\b|\d ?%|^\d+ (?:of|von|sur|de|van) \d+$|^[\d\W]*\d[\d\W]*[+)]$|^\d+(?:\/\d+)?$|^\W*[a-z]{0,2}\W*$(?<![^ -~]|[A-Z\d].|!)/;
const SENTENCE =
  /^\(.*\)$|[,:?。]$|\S+ \S+ \p{Ll}\S*[.!]$|(?:(?:^| )\p{Ll}+){5}/u;
const CREDIT = /^(?:(?:presented|promoted|organi[sz]ed|hosted|powered) )?by /i;

/** Whether the line could be the name of something, and is not a sentence, a button or a code. */
function isName({text, label, date}: Line): boolean {
  const [opening = ''] = text.split(/, | [-–—] /);
  const isTimetable =
    findDoorsTime(text) !== undefined ||
    (findTime(text) !== undefined && !VENUE_WORD.test(text));
  return (
    !label &&
    !date &&
    text.length > 1 &&
    text.length <= 140 &&
    !isTimetable &&
    !hasMoney(text) &&
    !CODE.test(opening) &&
    !isSentence(text) &&
    !GREETING.test(text) &&
    !BUTTON.test(text) &&
    !SHOP_TALK.test(opening) &&
    !isPromoter(text) &&
    !readSupportLine(text) &&
    (!findSeller(text) || PRESENTS.test(text))
  );
}

function isSentence(text: string): boolean {
  return SENTENCE.test(text) || CREDIT.test(text);
}

function isPromoter(text: string = ''): boolean {
  return text.split(PRESENTS)[1] === '';
}

function isSupport(line: Line | undefined): boolean {
  return (
    line?.label === 'support' || readSupportLine(line?.text ?? '') !== undefined
  );
}

export function isAddress(line: Line | undefined): boolean {
  if (!line || line.label || line.date) {
    return line?.label === 'address' || line?.label === 'city';
  }
  const {name, city} = readPlace(line.text);
  return (
    !name ||
    (city !== undefined &&
      /^\d+\w? |\s\d+\w?$/.test(name) &&
      !VENUE_WORD.test(name))
  );
}

function venueScore(line: Line, next: Line | undefined): number {
  const {name, city, country} = readPlace(line.text);
  if (!name || looksLikeBilling(line.text) || TOUR.test(name)) {
    return 0;
  }
  const hasCity =
    country !== undefined ||
    isKnownCity(city ?? name.split(' ').slice(1).at(-1) ?? '');
  return (
    (VENUE_WORD.test(name) ? 3 : 0) +
    (hasCity && !isAddress(line) ? 4 : 0) +
    (isAddress(next) ? 4 : 0)
  );
}

/** Labels decide where there are any. Otherwise the venue is the line most like a place, and the title the name nearest to it and the date. */
export function findBilling(
  lines: Line[],
  dateLine: Line | undefined,
): Billing {
  const at = (line: Line | undefined): number =>
    line ? lines.indexOf(line) : -1;
  const dateAt = at(dateLine);
  const labelled = (label: Line['label']): Line | undefined =>
    lines.find(line => line.label === label);
  const names = (
    dateLine ? lines.slice(Math.max(0, dateAt - REACH), dateAt + REACH) : lines
  ).filter(isName);
  const stated =
    labelled('event') ??
    maxBy(
      lines.filter(line => line.label === 'mention'),
      line => -Math.abs(at(line) - dateAt),
    );
  const statedArtist = matchKey(
    readTitle(stated?.text ?? '').show.artist ?? '',
  );
  const repeated = names.find(
    line => statedArtist !== '' && matchKey(line.text).includes(statedArtist),
  );

  const asVenue = (line: Line): number =>
    venueScore(line, lines[at(line) + 1]) - Math.abs(at(line) - dateAt) / 4;
  const venue =
    labelled('venue') ??
    maxBy(
      names.filter(line => line !== repeated && asVenue(line) > 0),
      asVenue,
    );

  const titles = names.filter(
    line =>
      line !== venue &&
      !(isAddress(line) && (at(line) > at(venue) || /\d/.test(line.text))),
  );
  const asTitle = (line: Line): number => {
    const above = lines[at(line) - 1];
    const anchors = [dateAt, at(venue)].filter(index => index >= 0);
    const isSubtitle =
      above !== undefined &&
      titles.includes(above) &&
      !looksLikeBilling(line.text);
    return (
      (isPromoter(above?.text) ? 5 : 0) +
      (looksLikeBilling(line.text) || isSupport(lines[at(line) + 1]) ? 3 : 0) +
      (at(line) < Math.max(...anchors) ? 3 : 0) -
      (isSubtitle ? 2.5 : 0) -
      Math.min(...anchors.map(index => Math.abs(at(line) - index)))
    );
  };
  const nearest =
    dateLine || venue
      ? maxBy(titles, asTitle)
      : titles.find(line => looksLikeBilling(line.text));
  const title =
    stated?.label === 'mention'
      ? repeated && venue
        ? repeated
        : stated
      : (stated ?? nearest);

  if (
    venue &&
    !venue.label &&
    !stated &&
    readTitle(venue.text).place.name &&
    (!title || / (?:at|@) /.test(venue.text))
  ) {
    return {title: venue, support: []};
  }
  const printedAt = at(repeated ?? title);
  const below = titles.filter(
    line =>
      title &&
      at(line) > printedAt &&
      at(line) <= printedAt + 4 &&
      !TOUR.test(line.text),
  );
  const isPresented = isPromoter(lines[printedAt - 1]?.text);
  return {
    title,
    venue:
      venue ??
      (title && readTitle(title.text).place.name ? undefined : below[0]),
    support:
      isPresented && venue
        ? below.filter(line => at(line) < Math.min(at(venue), dateAt))
        : [],
  };
}
