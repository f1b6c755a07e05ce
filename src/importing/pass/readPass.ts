import {words} from 'es-toolkit/string';
import {Refusal} from '../../domain/Refusal';
import {joinKnown} from '../../domain/words';
import {
  firstKnown,
  supportActs,
  type FoundShow,
  type ReadContext,
} from '../found';
import {ANY_WEEKDAY, findDate} from '../text/dates';
import {readCity, readPlace, venueFrom} from '../text/places';
import {cleanLines} from '../text/plainText';
import {findMoney} from '../text/prices';
import {readTimestamp} from '../text/timestamps';
import {readTitle} from '../text/titles';
import {labelLines, type Line} from '../ticket/labelLines';
import {readTicketLines} from '../ticket/readTicketText';
import {labelNamed, type Label} from '../words/labels';
import {VENUE_WORD} from '../words/places';
import {findSeller} from '../words/sellers';
import {OTHER_DATE, SHOP_TALK} from '../words/ticketPhrases';
import {FIXTURE} from '../words/topics';
import {openPass, type PassField, type Semantics} from './openPass';

const NOT_A_SHOW = /Sports|Conference|Convention|Workshop/;
const SMALL_PRINT = /^(?:id|code|number|url|terms|policy)$/i;
const WEEKDAY = new RegExp(`^${ANY_WEEKDAY}\\.?$`, 'i');
const CUT_SHORT = /\.\.\.$/;

export function readPass(bytes: Uint8Array, context: ReadContext): FoundShow {
  const pass = openPass(bytes, context.locale);
  if (!pass.eventTicket) {
    throw new Refusal(
      'invalid',
      'That pass is not an event ticket. It may be a boarding pass, a coupon or a store card.',
    );
  }
  const {
    primaryFields = [],
    backFields = [],
    ...otherGroups
  } = pass.eventTicket;
  const fields = [
    ...primaryFields,
    ...Object.values(otherGroups).flat(),
    ...backFields,
  ];
  const semantics: Semantics = Object.assign(
    {},
    ...fields.map(field => field.semantics),
    pass.semantics,
  );

  const [relevant] = pass.relevantDates;
  const {date} = readTimestamp(
    pass.relevantDate ?? relevant?.date ?? relevant?.startDate,
  );
  // A printed date wins, since the relevant date may be in UTC. That still tells the year.
  const nearShow = {...context, today: date ?? context.today};
  const lines = fields
    .flatMap(field => linesOf(field, nearShow))
    .filter(line => !CUT_SHORT.test(line.text));
  const [primary] = cleanLines(primaryFields[0]?.value ?? '');
  const hasEvent = lines.some(line => line.label === 'event');
  const titled = lines.map((line): Line =>
    !hasEvent && !line.label && !line.date && line.text === primary
      ? {...line, label: 'event'}
      : line,
  );

  if (
    NOT_A_SHOW.test(semantics.eventType ?? '') ||
    titled.some(line => line.label === 'event' && FIXTURE.test(line.text))
  ) {
    throw new Refusal(
      'invalid',
      'That pass is for a match or a conference, not a show.',
    );
  }
  const [printed = {}] = readTicketLines(titled, nearShow);
  return firstKnown(
    taggedShow(semantics, printed, context),
    printed,
    {date},
    describedShow(pass.description, printed),
  );
}

/** A pass with no field for the event often names it in its description. */
function describedShow(
  description: string | undefined,
  printed: FoundShow,
): FoundShow {
  const {show} = readTitle(description ?? '', printed.venue?.name);
  const name = show.artist ?? '';
  return printed.artist ||
    SHOP_TALK.test(name) ||
    findSeller(name) ||
    labelNamed(name)
    ? {}
    : show;
}

function taggedShow(
  tags: Semantics,
  printed: FoundShow,
  {currency}: ReadContext,
): FoundShow {
  const [artist, ...support] = tags.performerNames ?? [];
  const venue = venueFrom(
    {...readCity(tags.venueRegionName ?? ''), name: tags.venueName},
    {
      name: printed.venue?.name,
      city: printed.venue?.city ?? undefined,
      country: printed.venue?.country ?? undefined,
    },
  );
  const {latitude: lat = null, longitude: lng = null} =
    tags.venueLocation ?? {};
  return firstKnown(
    {
      artist,
      acts: supportActs(support),
      type: tags.eventType === 'PKEventTypeMovie' ? 'screening' : undefined,
      venue: venue && {...venue, lat, lng},
      date: tagsDate(tags, printed),
      doorsTime: readTimestamp(tags.venueDoorsOpenDate).time,
      ...findMoney(
        `${tags.totalPrice?.amount} ${tags.totalPrice?.currencyCode}`,
        currency,
      ),
    },
    readTitle(tags.eventName ?? '', venue?.name).show,
  );
}

function tagsDate(tags: Semantics, printed: FoundShow): string | undefined {
  const start = tags.eventStartDateInfo?.date ?? tags.eventStartDate;
  return start?.endsWith('Z') && printed.date
    ? printed.date
    : readTimestamp(start).date;
}

/** Keys are the issuer's own, but one such as "venue-name" still tells what an unlabelled field holds. */
function labelOf({label = '', key = ''}: PassField): Label | undefined {
  const keyWords = words(key);
  if (
    OTHER_DATE.test(`${label} ${keyWords.join(' ')}`) ||
    (!labelNamed(label) && keyWords.some(word => SMALL_PRINT.test(word)))
  ) {
    return 'other';
  }
  const fromKey = keyWords
    .map(labelNamed)
    .reverse()
    .find(found => found && !['other', 'header', 'start'].includes(found));
  return labelNamed(label) ?? fromKey;
}

function linesOf(field: PassField, {today}: ReadContext): Line[] {
  const label = labelOf(field);
  const {date, time} = readTimestamp(field.value);
  const texts = date
    ? [joinKnown([label !== 'doors' && date, time], ' ')]
    : cleanLines(joinKnown([field.value, field.currencyCode], ' '));
  const [first = ''] = texts;

  // A label can hold data too, such as the venue above the artist.
  const caption = labelNamed(field.label ?? '')
    ? []
    : cleanLines(field.label ?? '');
  if (WEEKDAY.test(field.label ?? '')) {
    return labelLines([`${field.label} ${first}`], today);
  }
  if (!label) {
    return labelLines([...caption, ...texts], today);
  }
  const text = label === 'event' ? first : texts.join(', ');
  const captionData = caption.filter(
    line =>
      VENUE_WORD.test(line) || readPlace(line).city || findDate(line, today),
  );
  const value = {
    label,
    text,
    date:
      label === 'date' || label === 'start' ? findDate(text, today) : undefined,
  };
  return [...(text ? [value] : []), ...labelLines(captionData, today)];
}
