import {Refusal} from '../../domain/Refusal';
import {
  firstKnown,
  supportActs,
  type FoundShow,
  type ReadContext,
} from '../found';
import {headlinerFirst} from '../text/lineUp';
import {readCity, readVenueField, venueFrom} from '../text/places';
import {cleanLines} from '../text/plainText';
import {findMoney} from '../text/prices';
import {readTimestamp} from '../text/timestamps';
import {readTitle} from '../text/titles';
import type {Line} from '../ticket/labelLines';
import {isPromoter} from '../ticket/lineKinds';
import {isPassForSomethingElse} from '../ticket/otherTopics';
import {preferringArtist} from '../ticket/pairLabels';
import {readTicketLines} from '../ticket/readTicketText';
import {isFixture} from '../words/sport';
import {SHOP_TALK} from '../words/ticketPhrases';
import {inOrderOf, linesOfPass} from './fieldLines';
import {describedShow, issuingVenue, withCaption} from './looseNames';
import {openPass, type Semantics} from './openPass';

const NOT_A_SHOW = /Sports|Conference|Convention|Workshop/;

export function readPass(bytes: Uint8Array, context: ReadContext): FoundShow {
  const pass = openPass(bytes, context.locale);
  const {
    primaryFields = [],
    backFields = [],
    ...otherGroups
  } = pass.eventTicket ?? pass.generic ?? {};
  const frontFields = [...primaryFields, ...Object.values(otherGroups).flat()];
  const fields = [...frontFields, ...backFields];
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
  const lines = preferringArtist(
    linesOfPass(frontFields, backFields, nearShow).map(line =>
      inOrderOf(date, line),
    ),
  );
  const [primary] = cleanLines(primaryFields[0]?.value ?? '');
  const hasEvent = lines.some(line => line.label === 'event');
  if (!pass.eventTicket && !hasEvent) {
    throw new Refusal(
      'invalid',
      'That pass is not an event ticket. It may be a boarding pass, a coupon or a store card.',
    );
  }
  const titled = lines.map((line): Line =>
    !hasEvent &&
    !line.label &&
    !line.date &&
    line.text === primary &&
    !isPromoter(line) &&
    !SHOP_TALK.test(primary)
      ? {...line, label: 'event'}
      : line,
  );

  const wording = [
    pass.description,
    ...frontFields.flatMap(({label, value}) => [label, value]),
  ];
  const isOtherEvent = semantics.eventType
    ? NOT_A_SHOW.test(semantics.eventType)
    : isPassForSomethingElse(
        cleanLines(wording.join('\n')).join('\n'),
        pass.organizationName,
      );
  if (
    isOtherEvent ||
    titled.some(line => line.label === 'event' && isFixture(line.text))
  ) {
    throw new Refusal(
      'invalid',
      'That pass seems to be for a match, a film or another kind of event. If it is for a show, add it by hand.',
    );
  }
  const [inFields = {}] = readTicketLines(titled, nearShow);
  const printed = withCaption(inFields, primaryFields[0]);
  return firstKnown(
    taggedShow(semantics, printed, context),
    printed,
    {date, venue: issuingVenue(pass)},
    printed.artist ? {} : describedShow(pass, printed.venue?.name),
  );
}

function taggedShow(
  tags: Semantics,
  printed: FoundShow,
  {currency}: ReadContext,
): FoundShow {
  const [artist, ...support] = headlinerFirst(
    tags.performerNames ?? [],
    tags.eventName,
  );
  const venue = venueFrom(
    {...readCity(tags.venueRegionName ?? ''), name: undefined},
    readVenueField(tags.venueName ?? ''),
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
      doorsTime: readTimestamp(
        tags.venueDoorsOpenDate,
        tags.eventStartDateInfo?.timeZone,
      ).time,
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
    : readTimestamp(start, tags.eventStartDateInfo?.timeZone).date;
}
