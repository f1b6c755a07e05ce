import {anyOf} from './patterns';
import {SHOW_WORDS} from './topics';

const SALE_STATUS = `sold[ -]out, (?:low|last|few) tickets, (?:new|extra|2nd|second) (?:date|show)(?: added)?, rescheduled, moved(?: to [^:|–-]{1,30})?, venue change,
  ausverkauft, (?:hoch)?verlegt, zusatz(?:show|konzert|termin), complet, (?:entradas )?agotad[oa]s?, uitverkocht, verplaatst`;
/** A run of shows, which a listing names before the act: "Rooftop Sessions", "Summer Concert Series". */
const SERIES = `(?:[^ :]+ ){1,3}${anyOf(`vol\\.? ?\\d+, #\\d+, show, series, sessions, recital, festival(?: 20\\d\\d)?`)}`;

/** What stands before the act in an event's name. */
export const PREFIX = new RegExp(
  `^(?:${[
    `${anyOf(`${SHOW_WORDS}, (?:your )?(?:show|event|booking), confirmed, booked, going, tonight, reminder, live, music, (?:the )?line-?up, tickets?, tix, screening, fwd?, re`)} ?(?::| [-–|] )`,
    `[*!]*${anyOf(SALE_STATUS)} ?[*!:|/–-][ *!:|/–-]*`,
    String.raw`\d ?[x×](?= )|\d\d?[./]\d\d?(?:[./]\d{2,4}|\.)(?: [-–]|:)?(?= )`,
    `${SERIES}: (?!.*\\btour\\b)`,
    `${anyOf(`an? (?:\\w+ ){0,2}(?:evening|night|afternoon) with, (?:your )?(?:tickets?|tix) (?:for|to), (?:going to )?see(?:ing)?(?! you), concert d[eu], concierto(?: de)?,
      konzert(?: von)?, concert(?: van)?, optreden(?: van)?, naar, entradas(?: para)?, karten(?: für)?, kaartjes(?: voor)?, (?:billets|places) pour`)} `,
  ].join('|')}) ?`,
  'i',
);

const ANNIVERSARY = `\\d+(?:th|st|nd|rd|[ -]years?) anniversary`;
export const TOUR_WORD = anyOf(`tour, tourn[ée]e, gira`);
export const TOUR_REACH = anyOf(
  `the, on, world, uk(?: (?:&|and) (?:ireland|europe))?, usa?, eu, europ(?:e|ean|a), north american?, australian?, asian?, japan, deutschland, arena, hall, dome, stadium, live,
  headline, acoustic, farewell, reunion, ${ANNIVERSARY}, summer, winter, spring, fall, autumn, 20\\d\\d`,
);
/** A tour with no name of its own: "UK Arena Tour". */
const PLAIN_TOUR = `(?:${TOUR_REACH} ){0,6}(?:en )?${TOUR_WORD}`;

/** What parts the act from the name of its tour or album. */
export const SUBTITLE = new RegExp(
  ` [-–—|·•~] |(?<=\\p{L}{3})[-–] |: | [“"„«<~〜]|[「『]| (?:plays|perform(?:s|ing)|sings|celebrat(?:es|ing)|spielt|singt|chante|joue) | ['‘](?=[^'’]+['’](?: ${PLAIN_TOUR}|$))`,
  'iu',
);

/** What follows the act with no mark between them. */
export const SUFFIX = new RegExp(
  `(?: |の|-(?=konzert))${anyOf(`(?:live )?${anyOf(SHOW_WORDS)}, en conc(?:ert|ierto), en (?:directo|vivo), (?:one ?-?man )?live(?: in .*| 20\\d\\d.*|!)?, tickets?, \\d\\d\\+, sold out, setlist, mit \\S+(?: und \\S+)?, (?:night|day) [1-9],
    \\d\\d?(?:[:.]\\d\\d)? ?[ap]m, \\d\\d[:h][03]0, (?:album|record|ep|single) (?:release|launch)(?: show| party)?, dj set, ${ANNIVERSARY}.*, (?:open air )?20[2-9]\\d,
    ${PLAIN_TOUR}(?: '?\\d+.*)?, gira .*, \\S*(?:ツアー|ワンマン|単独|公演|演奏会).*`)}$`,
  'i',
);
