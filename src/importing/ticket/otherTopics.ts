import {mean} from 'es-toolkit/math';
import {hasMoney} from '../text/prices';
import {findDoorsTime} from '../text/times';
import {countSigns} from '../words/patterns';
import {findSeller} from '../words/sellers';
import {SPORT} from '../words/sport';
import {
  BUTTONS,
  MENU,
  NO_TICKETS,
  PURCHASE,
  SALES_PITCH,
} from '../words/ticketPhrases';
import {
  OTHER_GENRE,
  OTHER_ORDER,
  OTHER_OUTING,
  SALE,
  SHOW,
  SIGHT,
  TICKET,
  TOUR,
} from '../words/topics';
import {MUSIC, OTHER_BOOKINGS, OTHER_OUTINGS} from '../words/topicSigns';

const OTHER_TOPICS = [...OTHER_OUTINGS, ...OTHER_BOOKINGS];
/** A show's small print speaks of trains, hotels and dinner too, so a word there counts half. */
const SMALL_PRINT = /^.{90,}/gm;

/** Whether a mail or a ticket is plainly not for a show. */
export function isAboutSomethingElse(text: string): boolean {
  const body = text.replace(MENU, '');
  const isOtherOrder = OTHER_ORDER.test(text) && !TICKET.test(text);
  return (
    leansTo(OTHER_TOPICS, body) ||
    (OTHER_GENRE.test(body) && !SHOW.test(body)) ||
    isNewsletter(text) ||
    isOtherOrder ||
    NO_TICKETS.test(text)
  );
}

export function isPassForSomethingElse(
  text: string,
  issuer: string = '',
): boolean {
  const hasOtherIssuer = [SPORT, SIGHT, OTHER_OUTING].some(topic =>
    topic.test(issuer),
  );
  return (
    (hasOtherIssuer && !speaksOfMusic(text)) ||
    leansTo(OTHER_TOPICS, `${issuer}\n${text}`)
  );
}

/** Whether one of the topics outweighs music, with more than the one word that may be part of a name. */
export function leansTo(topics: RegExp[], text: string): boolean {
  const against = weightOf(topics, text);
  return against > 1 && against > weightOfMusic(text);
}

/** For text that holds no name, where a single word is enough. */
export function hintsAt(topics: RegExp[], text: string): boolean {
  return weightOf(topics, text) > weightOfMusic(text);
}

function weightOf(topics: RegExp[], text: string): number {
  const headlines = text.replace(SMALL_PRINT, '');
  return Math.max(
    ...topics.map(topic =>
      mean([countSigns(topic, text), countSigns(topic, headlines)]),
    ),
  );
}

function weightOfMusic(text: string): number {
  return countSigns(MUSIC, text) + (findDoorsTime(text) ? 1 : 0);
}

/** A presale with a price or a doors time is a kind of ticket. */
function isNewsletter(text: string): boolean {
  const pitches = text.match(SALES_PITCH) ?? [];
  const announcesSale =
    !findDoorsTime(text) &&
    text
      .split('\n')
      .some(line => SALE.test(line) && !hasMoney(line) && !BUTTONS.test(line));
  return (announcesSale || pitches.length > 1) && !PURCHASE.test(text);
}

/** Whether anything in the text suggests a ticket or a show at all. */
export function couldBeTicket(text: string): boolean {
  return (
    speaksOfMusic(text) || TICKET.test(text) || findSeller(text) !== undefined
  );
}

function speaksOfMusic(text: string): boolean {
  return (
    SHOW.test(text) || TOUR.test(text) || findDoorsTime(text) !== undefined
  );
}
