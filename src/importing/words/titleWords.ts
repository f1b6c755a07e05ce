import {anyOf} from './patterns';
import {SHOW_WORDS} from './topics';

const SALE_STATUS = `sold[ -]out, (?:low|last|few) tickets, (?:new|extra|2nd|second) (?:date|show)(?: added)?, rescheduled, moved(?: to [^:|–-]{1,30})?, venue change,
  ausverkauft, restkarten, (?:neuer |nachhol|ersatz)termin, nouvelle date, date supplémentaire, reporté, dernières places, nueva fecha, aplazado, últimas entradas, nieuwe datum, extra (?:show|concert), laatste (?:kaarten|tickets), 完売, (?:hoch)?verlegt, zusatz(?:show|konzert|termin), complet, (?:entradas )?agotad[oa]s?, uitverkocht, verplaatst`;
/** A run of shows, which a listing names before the act: "Rooftop Sessions", "Summer Concert Series". */
const SERIES_ENDING = anyOf(
  `vol\\.? ?\\d+, #\\d+, show, series, sessions?, concerts?, nights, (?:folk|jazz|blues|music) (?:club|society), fest(?: 20\\d\\d)?, open[ -]air(?: 20\\d\\d)?, recital, festival(?: 20\\d\\d)?, \\S*konzerte?, \\S*reihe, sessies`,
);
const SERIES_OPENING = anyOf(
  `(?:concerts?|music|jazz|live|sounds|bands) (?:in|on|at|by|under|and|&), (?:konzerte?|musik|jazz) (?:im|am), festival, ciclo, noches del?, (?:les )?nuits d[eu]s?`,
);
const SERIES = `(?:(?:[^ :]+ ){1,5}${SERIES_ENDING}|${SERIES_OPENING}(?: [^ :]+){1,4})`;

const KIND_OF_SHOW = anyOf(
  `${anyOf(`house, living room, benefit, charity, lunchtime, candlelight, christmas, summer, free, haus, wohnzimmer, benefiz, weihnachts, neujahrs, sommer, huiskamer, koffie, kerst`)} ?(?:concert|konzert|show),
  live[ -]?mu(?:sic|sik|ziek), (?:jazz|blues|folk)[ -]?(?:night|abend|avond)`,
);

/** What stands before the act in an event's name. */
export const PREFIX = new RegExp(
  `^(?:${[
    `${anyOf(`${SHOW_WORDS}, (?:your )?(?:show|event|booking), confirmed, booked, going, tonight, reminder, live, music, (?:the )?line-?up, tickets?, tix, screening, fwd?, re, wg, aw, tr, rv, (?:updated )?invitation, accepted, einladung, invitación, uitnodiging, save the date, \\S{1,6}公演, (?:\\S+ )?\\S*ticket\\S*,
      (?:dein|ihr) konzert, (?:deine |ihre )?veranstaltung, erinnerung, (?:votre |ton )?(?:spectacle|concert|[ée]v[ée]nement|réservation), rappel, sortie,
      (?:tu )?(?:evento|concierto|reserva), recital, recordatorio, (?:je|jouw|uw) (?:concert|bezoek), voorstelling, herinnering, bijna zover, almost time, bald ist es so ?weit`)} ?(?::| [-–|] )`,
    `[*!]*${anyOf(SALE_STATUS)} ?[*!:|/–-][ *!:|/–-]*`,
    String.raw`\d ?[x×](?= )|\d\d?[./]\d\d?(?:[./]\d{2,4}|\.)(?: [-–]|:)?(?= )`,
    `${SERIES}: (?!.*\\btour\\b)`,
    `${anyOf(`an? (?:\\w+ ){0,2}(?:evening|night|afternoon) with, ein abend mit, une soirée avec, una noche con, een avond met, ${KIND_OF_SHOW} (?:with|mit|avec|con|met), (?:your )?(?:tickets?|tix) (?:for|to), (?:going to )?see(?:ing)?(?! you), (?:concert|show|spectacle|recital) d[eu], (?:aller )?voir, (?:ir a )?ver a, concierto(?: de)?,
      konzert(?: von)?, konzi, (?:tocata|tocada|toque|bolo|recital)(?: de)?, concert(?: van)?, optreden(?: van)?, (?:met \\S+(?: en \\S+)? )?naar, entradas(?: para)?, karten(?: für)?, kaartjes(?: voor)?, (?:billets|places) pour`)} `,
  ].join('|')}) ?`,
  'i',
);

const ANNIVERSARY = `\\d+(?:th|st|nd|rd|[ -]years?) anniversary`;
export const TOUR_WORD = anyOf(
  `(?:(?:club|theater|arena|hallen|stadion|akustik|album|deutschland|europa|welt|sommer|herbst|jubiläums|abschieds|najaars|voorjaars)-?)?tour(?:n[ée]e)?, gira`,
);
export const TOUR_REACH = anyOf(
  `the, on, world, uk(?: (?:&|and) (?:ireland|europe))?, usa?, eu, europ(?:e|ean|a), north american?, australian?, asian?, japan, deutschland, arena, hall, dome, stadium, live,
  headline, acoustic, farewell, reunion, ${ANNIVERSARY}, summer, winter, spring, fall, autumn, 20\\d\\d`,
);
/** A tour with no name of its own: "UK Arena Tour". */
const PLAIN_TOUR = `(?:${TOUR_REACH} ){0,6}(?:en )?${TOUR_WORD}`;

/** What parts the act from the name of its tour or album. */
export const SUBTITLE = new RegExp(
  ` [-–—|·•~] |(?<=\\p{L}{3})[-–] |: |(?:,| //?)(?= [^,/]{1,40} tour\\b)| [“"„«»<~〜]|[「『]| (?:plays|perform(?:s|ing)|sings|celebrat(?:es|ing)|spielt|singt|chante|joue|canta|interpreta|speelt|zingt) | ['‘](?=[^'’]+['’](?: ${PLAIN_TOUR}|$))`,
  'iu',
);

const INSTRUMENT = anyOf(
  `piano, violin[eo]?, violon, violín, viool, (?:violon)?cell[oe], guitar(?:e|ra)?, gitarre, gitaar, organ, orgue, orgel, klavier, (?:mezzo-)?sopraa?no?, t[eé]nor, bar[iy]tone?, conductor, dirigent`,
);

/** What follows the act with no mark between them. */
export const SUFFIX = new RegExp(
  `(?: |の|-(?=konzert)|(?<=[ぁ-龠])(?=\\d+(?:st|nd|rd|th)|ワンマン|単独|来日|全国ツアー|ライブ|コンサート))${anyOf(`(?:live )?${anyOf(SHOW_WORDS)}, en conc(?:ert|ierto), (?<=, )${INSTRUMENT}, en (?:directo|vivo|live|spectacle|acoustique|ac[úu]stico), im konzert, try-?out, unplugged, (?:solo )?acoustic, open[ -]air, matin[ée]e, vip (?:package|experience)s?, live on stage, (?:album ?)?release ?(?:show|konzert|party), (?:presented by|präsentiert von) .*, I (?:tour|live) 20\\d\\d, 第\\d+回.*, \\d+周年.*, (?:\\d+(?:st|nd|rd|th) )(?:one ?-?man |solo )?(?:live|tour|concert).*, live tour.*, (?<=[ぁ-龠] )(?:live|concert|performance) .*, (?:one ?-?man )?live(?: in .*| 20\\d\\d.*|!)?, tickets?, \\d\\d\\+, sold out, setlist, mit \\S+(?: und \\S+)?, (?:night|day) [1-9],
    \\d\\d?(?:[:.]\\d\\d)? ?[ap]m, \\d\\d[:h][03]0, (?:album|record|ep|single) (?:release|launch)(?: show| party)?, dj set, ${ANNIVERSARY}.*, (?:open air )?20[2-9]\\d,
    ${PLAIN_TOUR}(?: '?\\d+.*)?, gira .*, \\S*(?:ツアー|ワンマン|単独|公演|演奏会|ライブ|コンサート|リサイタル|参戦).*`)}$`,
  'i',
);

/** Who came along, in a note to oneself. */
export const WITH_FAMILY = new RegExp(
  ` ${anyOf(`with, w/, mit, avec, con, met`)} ${anyOf(`(?:my|the|mein\\w*|den|m[ae]s?|mon|les|mis?|l[oa]s|mijn|de) \\p{Ll}+,
    [Mm][uo]m, [Dd]ad, [Mm]am[aá]n?, [Pp]ap[aá], Freunden, amig[oa]s, vrienden`)}(?=$| (?:at|@|im|in|au|à|en) )`,
  'u',
);
