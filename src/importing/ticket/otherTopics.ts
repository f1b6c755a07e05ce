import {findDoorsTime} from '../text/times';
import {findSeller} from '../words/sellers';
import {SPORT} from '../words/sport';
import {PURCHASE, SALES_PITCH, SOLD_ON} from '../words/ticketPhrases';
import {
  OTHER_ORDER,
  OTHER_OUTING,
  SALE,
  SHOW,
  SIGHT,
  TICKET,
  TOUR,
  TRAVEL,
} from '../words/topics';

/** Whether a mail or a ticket is plainly not for a show. */
export function isAboutSomethingElse(
  text: string,
  issuer: string = '',
): boolean {
  const isJourney = dwellsOn(TRAVEL, text) && !findDoorsTime(text);
  const isOtherOuting =
    [SPORT, SIGHT, OTHER_OUTING].some(
      topic => dwellsOn(topic, text) || topic.test(issuer),
    ) && !speaksOfMusic(text);
  const pitches = text.match(SALES_PITCH) ?? [];
  const isNewsletter =
    (SALE.test(text) || pitches.length > 1) && !PURCHASE.test(text);
  const isOtherOrder = OTHER_ORDER.test(text) && !TICKET.test(text);
  return (
    isJourney ||
    isOtherOuting ||
    isNewsletter ||
    isOtherOrder ||
    SOLD_ON.test(text)
  );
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

/** It takes two different words, since one may be part of a band's or a venue's name. */
function dwellsOn(topic: RegExp, text: string): boolean {
  return new Set(text.toLowerCase().match(new RegExp(topic, 'gm'))).size >= 2;
}
