import {anyOf, wholeText, wholeWord} from './patterns';

export const SHOW_WORDS = `concerts?, gigs?, live music, in concert, konzerte?, conciertos?, concerten, optredens?, ライブ, ライヴ, コンサート`;
export const SHOW_WORD = wholeWord(SHOW_WORDS);
export const SHOW = wholeWord(
  `${SHOW_WORDS}, festival, dj set, album (?:launch|release), unplugged, orchest(?:ra|er|re), orquesta, \\w*orkest, symphon(?:y|ie), \\w*sinfoni\\w+, philharmoni(?:c|ker|que), r[eé]cital, quartett?, quatuor, cuarteto,
  (?:klavier|lieder)abend, \\w+konzert, \\w+concert, 演奏会, リサイタル`,
);
/** How a note to oneself marks a show without naming it one. */
export const CALLED_LIVE = wholeWord(
  `(?<=\\S )live(?=$| in | at ), en (?:vivo|directo), 参戦, 🎸, 🎤, 🎵, 🎶, 🎷, 🎺, 🎻, 🎹, 🥁, 🤘`,
);
export const TOUR = wholeWord(
  `tour, tourn[ée]e, gira, ツアー, live (?:in )?20\\d\\d, anniversary`,
);
export const TICKET = wholeWord(
  `(?:e-?)?tickets?, tix, admission, admit, \\w*karten?, billets?, \\d places, entradas?, bolet[oa]s?, kaart(?:en|jes?), チケット, \\d枚, 前売, 整理?番`,
);
export const SEAT = wholeWord(
  `(?:sec|section|block|row|seats?|reihe|rang|fila|asientos?|vak|rij|stoel)\\.? (?:\\d+|[a-z]{1,2}\\d*), ga, stalls, mezzanine, parkett, \\d+列`,
);
export const SCREENING = wholeWord(
  `screening, concert film, in cinemas, imax, ライブビューイング`,
);

export const PARKING = wholeWord(
  `parking, parkticket, parkeer\\w*, aparcamiento, 駐車`,
);

export const TRAVEL = wholeWord(
  `flights? (?:to|from|number|no|data|[a-z]{2} ?\\d+), your flight, flight(?=:|$), boarding(?: pass)?, airlines?, airways,
  airport, passengers?, departure, departs, arrives, outbound, inbound, platform \\d+, gleis, (?:train|bus|coach|ferry|drive|taxi|trip|travel) (?:to|from|home), hbf, [12]\\. klasse, (?:ice|tgv) \\d+, \\w*sparpreis, fahrkarte, railcard, off-peak, (?:anytime|day) (?:return|single), voiture \\d+, aller-retour, ida y vuelta, enkele reis,
  (?:zug|bahn|bus|fähre|fahrt|reise) nach, (?:train|tgv) (?:pour|vers), (?:tren|ave|viaje) a, (?:trein|reis) naar, eurostar, amtrak, flixbus, 新幹線, 夜行バス,
  stay at, hotel(?= for|:| booking| reservation),
  check-?out, \\d+ nights?, \\d rooms?, airbnb, car (?:hire|rental), flug, abflug, abfahrt, bordkarte, vol (?:pour|vers), embarquement, vuelo, embarque, vlucht, 搭乗`,
  'im',
);

export const OTHER_ORDER = wholeWord(
  `table for \\d+, party of \\d+, \\d guests, shipping address, t-shirt, hoodie, your appointment, has (?:been )?shipped, arriving, ship to, tracking number, out for delivery, sendungsnummer, colis, paquete, pakket`,
);

/** What else the same sellers have tickets for. */
export const OTHER_OUTING = wholeWord(
  `comedy, comedian, stand-?up(?! bass), (?:the|a|new) musical, ^musical, broadway show, ballet, circus, cirque, pantomime, on ice,
  podcast, in conversation, workshop, seminar, conference, \\w+conf, convention cent(?:er|re), hackathon, keynote, (?<=\\()touring(?=\\)), cast members?, running time, (?:a|new) play, exhibition, kabarett, cabaretier, humoriste, zirkus, circo, comédie musicale, (?:das|de|el|le) musical, theaterstück, pièce de théâtre, obra de teatro, toneelstuk, ミュージカル, お笑い, 落語, 独演会, トークショー, 舞台挨拶`,
  'im',
);

/** What people have tickets to go and look at. A show's blurb uses these words too, so they count only in a title or on a ticket. */
const SIGHTS = `exhibition, ausstellung, exposition, exposici[óo]n, tentoonstelling, 展覧会, \\w*museum, mus[ée]e, museo, 美術館, 博物館,
  zoo, aquarium, cin[ée]mas?, kino, cines?, bioscoop, movie, film, screen(?=\\s\\d), pg-13, fsk \\d+, pel[íi]cula, 映画`;
export const SIGHT = wholeWord(SIGHTS);

/** What a music venue puts on between its shows. Blurbs use these words too, so they count only in a title. */
export const HOUSE_NIGHT = wholeWord(
  `trivia, \\w*quiz, bingo, karaoke, open[ -]mic, improv, burlesque, drag (?:show|brunch), magic show, (?:art|craft|flea|night|holiday|makers|farmers) market, (?:record|craft|book) fair,
  (?:dance|watch|listening|office|christmas|birthday|halloween|\\d0(?:['’]?s|er)|20[01]0(?:s|er)|ü\\d0)[ -]party, silent disco, book (?:launch|tour|signing), poetry slam, private (?:event|hire|party), lesung, vortrag, \\w*markt, lezing, mon[óo]logos?`,
);

/** How a venue's calendar files its events. */
export const MUSIC_CATEGORY =
  /(?:^|, )(?:music|musik|musique|m[úu]sica|muziek|音楽)(?:,|$)/im;
export const OTHER_CATEGORY = wholeText(
  `part(?:y|ies|ys), club ?nights?, th[eé][aâ]t(?:re|er), teatro, [oó]p[eé]ra?, cabaret, humou?r, toneel, dan[cs]e, tanz, danza, film, kino, sports?, talks?`,
);

/** A line of a ticket that files it under something else. */
export const OTHER_GENRE = new RegExp(
  `^(?:\\S+: )?${anyOf(`(?:stand-?up )?comedy, stand-?up, musical, ballett?, kabarett, schauspiel, lesung, humour, comedia, mon[óo]logos, cabaret, toneel`)}$`,
  'im',
);

export const ONLINE_MEETING = wholeWord(
  `zoom(?=$|\\.us| meeting), microsoft teams, google meet, webex`,
);

/** A note of something to do around a show. */
export const ERRAND =
  /^(?:meet|pick up|collect|drop off|babysit\w*|leave for|abholen)\b/i;

export const SALE =
  wholeWord(`pre-?sales?, on-? ?sale, general sale, just announced, ballot, vorverkauf, pr[ée]vente, mise en vente,
  preventa, a la venta, voorverkoop, kaartverkoop, 先行, 発売`);
export const CHORE =
  /^\W*(?:buy|book|get|sell|order|transfer|print|call|check|pay|remind(?:er)?|kaufen|acheter|comprar|koop)\b.*\b(?:refund|tickets?|tix|karten|billets|entradas|kaart)|(?:tickets?|karten|kaartjes) (?:kaufen|kopen|go on|drop|release)/i;

export const EVERYDAY =
  wholeWord(`meeting, planning, meetup, sync, 1:1, triage, interview, summit, webinar,
  networking, class, course, lesson, lecture, training, rehearsal, practice, yoga, gym, dentist, doctor, appointment, haircut, breakfast with,
  brunch, lunch, dinner, drinks, coffee, birthday, wedding, quiz, tasting, expo, school, ${SIGHTS},
  (?:walking|guided|city|campus|house|brewery|bike|boat|food|apartment|office|factory) tour, 
  choir, soundcheck, audition, shift, volunteering, book club, parents['’]? evening, bbq, barbecue, funeral, physio, pilates, games? night, bowling, escape room, skating, swimming, graduation, gala, \\w+['’]s party, housewarming,
  \\w*arzt\\w*, besprechung, \\w*probe, \\w*unterricht, \\w+stunde, \\w*kurs, elternabend, geburtstag\\w*, hochzeit, \\w*feier, stammtisch, (?:abend|mittag)essen, \\w*treffen, spieleabend, \\w*versammlung,
  r[ée]union, r[ée]p[éè]t(?:ition|e)?, chorale, cours, rdv, rendez-vous, anniversaire, anniv, mariage, dîner, déjeuner, apéro, resto, dentiste, médecin, entraînement,
  reuni[óo]n, ensayo, clases?, cita, cumple(?:años)?, boda, matrimonio, bautizo, graduación, quinceañera, despedida, cena, comida, almuerzo, dentista, m[ée]dico, entrenamiento,
  \\w*vergadering, \\w*repetitie, (?:zang|piano|gitaar|drum|dans|zwem|muziek|rij)les, cursus, \\w*overleg, afspraak, verjaardag, bruiloft, \\w*borrel, etentje, eten, \\w*tandarts, huisarts, ouderavond,
  会議, 練習, リハ, レッスン, 打ち合わせ, 飲み会, [忘新]年会, 誕生日, 結婚式, 歯医者, 病院, 美容院, 発表会, 説明会, 握手会`);
