import {wholeWord} from './patterns';

export const SHOW_WORDS = `concerts?, gigs?, live music, in concert, konzert, concierto, optreden, ライブ, コンサート`;
export const SHOW = wholeWord(
  `${SHOW_WORDS}, festival, dj set, album (?:launch|release), unplugged, orchestra, symphony`,
);
export const TOUR = wholeWord(
  `tour, tourn[ée]e, gira, ツアー, live (?:in )?20\\d\\d, anniversary`,
);
export const TICKET = wholeWord(
  `(?:e-?)?tickets?, tix, karten, billets?, entradas?, kaart(?:en|jes), チケット`,
);
export const SCREENING = wholeWord(
  `screening, concert film, in cinemas, imax, ライブビューイング`,
);

export const SPORT =
  wholeWord(`vs\\.?, versus, nba, wnba, nfl, nhl, mlb, mls, ncaa, ufc, wwe, fc, uefa, fifa, bundesliga,
  (?:premier|champions|europa) league, la liga, eredivisie, football, soccer, basketball, baseball, (?:ice )?hockey, rugby, cricket,
  tennis, golf, darts, snooker, boxing, wrestling, grand prix, playoffs?, regular season, kick-?off, tip-?off, fu(?:ß|ss)ball,
  f[úu]tbol, voetbal, monster jam`);
/** "A vs B". Unlike a sport's name, which a band may share, this settles it. */
export const FIXTURE = /\S (?:vs?\.?|versus|gegen|contre) \S/i;

export const SPORTS_GROUND = wholeWord(
  `arena, \\w*stadi(?:um|on), stade, estadio, field, park, ground, cent(?:er|re), garden, court, circuit, club, \\w*dome`,
);
export const TEAM = wholeWord(
  `lakers, clippers, warriors, celtics, knicks, nets, bulls, 76ers, raptors, mavericks, nuggets, yankees, mets, dodgers, cubs, astros,
  padres, phillies, (?:red|white) sox, blue jays, 49ers, seahawks, packers, steelers, patriots, broncos, bruins, blackhawks, canucks, canadiens, maple leafs`,
  'gi',
);

export const TRAVEL = wholeWord(
  `flights? (?:to|from|number|no|data|[a-z]{2} ?\\d+), your flight, flight(?=:|$), boarding(?: pass)?, airlines?, airways,
  airport, passengers?, departure, departs, arrives, outbound, inbound, platform \\d+, gleis, (?:train|bus|coach|ferry|drive|taxi|trip|travel) (?:to|from|home), hbf, stay at, hotel(?= for|:| booking| reservation),
  check-?out, \\d+ nights?, \\d rooms?, airbnb, car (?:hire|rental), flug, abflug, abfahrt, bordkarte, vol (?:pour|vers), embarquement, vuelo, embarque, vlucht, 搭乗`,
  'gim',
);

export const OTHER_ORDER = wholeWord(
  `table for \\d+, your appointment, has (?:been )?shipped, arriving, ship to, tracking number, out for delivery, sendungsnummer, colis, paquete, pakket`,
);

/** What else the same sellers have tickets for. */
export const OTHER_OUTING = wholeWord(
  `comedy, comedian, stand-?up, (?:the|a|new) musical, ^musical, broadway show, ballet, circus, cirque, pantomime, on ice,
  podcast, in conversation, workshop, seminar, conference, exhibition, kabarett, cabaretier, humoriste`,
  'im',
);

export const SALE =
  wholeWord(`pre-?sales?, on-? ?sale, general sale, just announced, ballot, vorverkauf, pr[ée]vente, mise en vente,
  preventa, a la venta, voorverkoop, kaartverkoop, 先行, 発売`);
export const CHORE =
  /^\W*(?:buy|book|get|sell|order|transfer|print|call|check|pay|remind(?:er)?|kaufen|acheter|comprar|koop)\b.*\b(?:refund|tickets?|tix|karten|billets|entradas|kaart)|(?:tickets?|karten|kaartjes) (?:kaufen|kopen|go on|drop|release)/i;

export const EVERYDAY =
  wholeWord(`meeting, meetup, stand-?up, sync, 1:1, triage, interview, conference, summit, webinar, workshop, seminar,
  networking, class, course, lesson, lecture, training, rehearsal, practice, yoga, gym, dentist, doctor, appointment, haircut, breakfast with,
  brunch, lunch, dinner, drinks, coffee, birthday, wedding, quiz, tasting, museum, exhibition, expo, parking,
  (?:walking|guided|city|campus|house|school|brewery|bike|boat|food|apartment|office|factory) tour, zahnarzt, besprechung, r[ée]union, reuni[óo]n,
  vergadering, 会議`);
