import {decodeHTMLStrict} from 'entities';
import {compact, uniqBy} from 'es-toolkit/array';
import type {Day} from '../../domain/dates';
import {isSameName} from '../../domain/names';
import type {CalendarEvent} from '../../services/calendar';
import {
  firstKnown,
  supportActs,
  type Candidate,
  type FoundShow,
  type ReadContext,
} from '../found';
import {mapInSlices} from '../../domain/mapInSlices';
import {MAX_LINE_LENGTH} from '../limits';
import {splitActs} from '../text/lineUp';
import {readLocation, venueFrom, type Place} from '../text/places';
import {cleanLines, isHtml, textOfHtml} from '../text/plainText';
import {findTicketPrice} from '../text/ticketPrice';
import {findDoorsTime} from '../text/times';
import {readTimestamp} from '../text/timestamps';
import {readTitle} from '../text/titles';
import {isName} from '../ticket/lineKinds';
import {inlineLabel} from '../ticket/pairLabels';
import {cityEnding, isKnownCity} from '../words/cities';
import {VENUE_WORD} from '../words/places';
import {judgeEvent} from './judgeEvent';
import {supportInNotes} from './supportInNotes';
import type {KnownNames} from './weighSigns';

/** A seller's details come first. Meeting invitations run on for pages. */
const MAX_NOTES_LENGTH = 4000;

/** Picks the shows out of a calendar. */
export async function readEvents(
  events: CalendarEvent[],
  known: KnownNames,
  context: ReadContext,
): Promise<Candidate[]> {
  const candidates = await mapInSlices(events, whole => {
    const event = {
      ...whole,
      title: decodeHTMLStrict(whole.title.slice(0, MAX_LINE_LENGTH)),
      location: decodeHTMLStrict(whole.location.slice(0, MAX_LINE_LENGTH)),
      notes: whole.notes.slice(0, MAX_NOTES_LENGTH),
    };
    const verdict = judgeEvent(event, known);
    return (
      verdict && {
        ...verdict,
        key: keyOfEvent(event),
        show: showOf(event, context),
      }
    );
  });
  return uniqBy(compact(candidates), candidate => candidate.key);
}

export function keyOfEvent(event: CalendarEvent): string {
  return `${event.start.slice(0, 'yyyy-mm-dd'.length)} ${event.id}`;
}

export function dayOfEvent({start}: CalendarEvent): Day | undefined {
  return readTimestamp(start).date;
}

function showOf(event: CalendarEvent, {currency}: ReadContext): FoundShow {
  const sentences = cleanLines(
    isHtml(event.notes) ? textOfHtml(event.notes) : event.notes,
  ).flatMap(line => line.split(/(?<=\S{3})\.(?: |$)/));
  const labelled = sentences.map(inlineLabel);
  const noted = (label: string): string =>
    labelled.find(line => line?.label === label)?.text ?? '';

  const location = readLocation(event.location);
  const title = readTitle(event.title, location.name);
  const performers = splitActs(noted('artist'));
  const artist = performers.length === 1 ? performers[0] : title.show.artist;
  const support = supportInNotes(sentences, artist ?? '').filter(
    name => !isSameName(name, location.name ?? ''),
  );
  return firstKnown(
    {artist},
    title.show,
    {
      date: dayOfEvent(event),
      acts: supportActs(support),
      venue: venueFrom(
        readLocation(noted('venue')),
        besideVenue(location, title.place),
        title.place,
        location.name
          ? {city: cityEnding(location.name)}
          : venueAmong(sentences),
        {city: cityEnding(title.place.name ?? '')},
      ),
      doorsTime: findDoorsTime([...sentences, event.title].join('\n')),
    },
    findTicketPrice(sentences, currency),
  );
}

/** A line of the notes that is plainly a venue and its city. */
function venueAmong(sentences: string[]): Place {
  return (
    sentences
      .filter(
        text =>
          VENUE_WORD.test(text) && isName({text}) && !/ (?:at|@) /.test(text),
      )
      .map(readLocation)
      .find(
        ({name, city = '', country}) => name && (country || isKnownCity(city)),
      ) ?? {}
  );
}

/** When the title names the venue, a location of one other word is its town. */
function besideVenue(location: Place, {name: venue}: Place): Place {
  const {name, city} = location;
  const isTown =
    venue &&
    name &&
    !city &&
    !name.includes(' ') &&
    !VENUE_WORD.test(name) &&
    !venue.split(' ').some(word => isSameName(word, name));
  return isTown ? {city: name} : location;
}
