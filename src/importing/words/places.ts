import {anyOf, wholeText, wholeWord} from './patterns';

export const VENUE_WORD =
  wholeWord(`arena, stadium, \\w*stadion, stade, estadio, \\w*halle?, (?:amphi)?th[eé][aâ]t(?:re|er), teatro, auditori(?:um|o), ballroom, club, klub,
  academy, cent(?:er|re), pavilion, gardens?, park, bowl, \\w*dome, forum, coliseum, palace, palais, palacio, palau, palladium, rooms?, lounge, tavern, saloon, bar, pub, caf[eé],
  church, chapel, opera, institute, union, warehouse, factory, \\w*fabrik, field, grounds, house, \\w*haus, \\w*bühne, \\w*saal, salle, z[ée]nith, sala, \\w*zaal, \\w*podium,
  stage, studios?, nightclub, hippodrome, casino, brewery, brewing, winery, taproom, inn, cellar, cathedral, exchange, fieldhouse, fairgrounds, racecourse, upstairs, downstairs,
  \\w*zentrum, \\w*kirche, \\w+keller, \\w+park, \\w+theater, \\w+arena, \\w*philharmonie, espace, ar[èe]nes, pabell[óo]n, recinto, coliseo, foro, \\w*centrum, \\w*kerk, \\w*gebouw, \\w*schouwburg,
  \\w+room, maison, scène, auditori, sal[óo]n, anfiteatro, plaza de toros, \\w+werk, 公園, 球場, フォーラム, ホール, アリーナ, ドーム, 館, 劇場, スタジアム, シアター, メッセ, 公会堂, 音楽堂`);

/** The venue words that bands hardly ever take. */
export const BUILDING = wholeWord(
  `\\w*arena, \\w*stadi(?:um|on), \\w*halle?, (?:amphi)?th[eé][aâ]t(?:re|er), teatro, auditori(?:um|o), ballroom, academy, cent(?:er|re), pavilion, forum, salle, sala`,
);

export const MEETING_PLACE = wholeWord(
  `library, community, school, college, campus, office, conference, convention, co-?working`,
);

export const MUSIC_VENUE = wholeWord(
  `(?:music|concert) (?:hall|club|venue), jazz ?(?:club|caf[eé]), (?:symphony|philharmonic|recital) (?:hall|cent(?:er|re)), (?:rock|blues|folk) (?:club|bar), bandshell, konzert(?:haus|halle|saal), \\w*philharmonie, musik(?:club|halle), kammermusiksaal,
  salle de (?:concerts?|musiques?), z[ée]nith, sala de conciertos, de (?:la )?m[úu]sica, poppodium, (?:concert|muziek)(?:gebouw|zaal|centrum), ライブハウス, 音楽堂, コンサートホール`,
);

/** Where most evenings are shows, though not all. */
export const SHOW_HALL = wholeWord(
  `\\w*arena, amphitheat(?:re|er), ballroom, auditori(?:um|o), coliseum, (?:stadt|fest)halle, アリーナ`,
);

/** Where a ticket is hardly ever for a show. */
export const OTHER_PLACE = wholeWord(
  `playhouse, ballpark, rink, cinemas?, comedy (?:club|store), schauspiel\\w*, (?:staats|stadt|landes)(?:theater|oper), opernhaus, hauptbahnhof, \\w*kino, cinéma, cines, bioscoop, 映画館`,
);

/** The end of a venue's name, which is no name by itself: "Arts Center". */
export const VENUE_ENDING = wholeText(
  `(?:${anyOf(`performing, arts, music, civic, concert, social, memorial, events?, entertainment, convention, square`)} )*${anyOf(
    `cent(?:er|re), (?:amphi)?theat(?:re|er), auditorium, hall, ballroom, stadium, arena, gardens?, club, pavilion, bowl, park, empire, academy, coliseum, fieldhouse, lounge, rooms?`,
  )}`,
);

/** A room inside a venue. */
export const ROOM = wholeText(
  `(?:main|small|large|big|gro(?:ß|ss)e[rs]?|kleine[rs]?|grote|oude|grande|petite) (?:hall|room|stage|saal|halle|haus|bühne|zaal|salle|scène),
  (?:hall|room|stage|studio|saal|zaal|salle|sala) (?:\\d|[a-d]|principal|grande|sinf[óo]nica), [大中小]ホール`,
);

/** What else follows a venue's name: a part of the house, or a remark. */
export const NOT_A_TOWN = wholeWord(
  `stalls, circle$, balcony, standing, seated, floor, lawn$, foyer, (?:in|out)doors?, rooftop, basement, map, formerly, in[ck]l, parkett, innenraum, open air, ehem\\w*, fosse, balcon, antes, pista, platea, voorheen`,
);

export const STREET_WORD =
  wholeWord(`st, street, rd, road, ave?, avenue, blvd, boulevard, dr, drive, lane, ln, way, pl, place, plaza, square, quay, pkwy, hwy, highway, parkway, terrace, broadway,
  \\S*(?:stra(?:ß|ss)e|str|platz|allee|weg|damm|ufer|gasse|(?<!sp)ring), rue, quai, bd, cours, all[ée]e, chemin, calle, passeig, paseo, avenida, avda, carrer, cra, carrera, calzada, jirón, ctra, \\S*(?:straat|laan|plein|kade|gracht|schans|singel|dreef|dijk|kaai)`);

/** States and provinces, which stand between a city and its country. */
const REGIONS: Record<string, RegExp> = {
  US: wholeText(`A[LKZR], C[AOT], D\\.?C\\.?, FL, GA, HI, I[DLNA], K[SY], LA, M[EDAINSOT], N[EVHJMYCD], O[HKR], PA, RI, S[CD], T[NX], UT, V[TA], W[AVIY],
    Alabama, Alaska, Arizona, Arkansas, California, Colorado, Connecticut, Delaware, District of Columbia, Florida, Georgia, Hawaii, Idaho, Illinois, Indiana, Iowa,
    Kansas, Kentucky, Louisiana, Maine, Maryland, Massachusetts, Michigan, Minnesota, Mississippi, Missouri, Montana, Nebraska, Nevada,
    New (?:Hampshire|Jersey|Mexico|York), (?:North|South) (?:Carolina|Dakota), Ohio, Oklahoma, Oregon, Pennsylvania, Rhode Island, Tennessee, Texas, Utah,
    Vermont, (?:West )?Virginia, Washington, Wisconsin, Wyoming`),
  CA: wholeText(
    `ONT?, QC, BC, AB, MB, NS, NB, SK, PEI, New Brunswick, Ontario, Qu[eé]bec, British Columbia, Alberta, Manitoba, Nova Scotia, Saskatchewan`,
  ),
  AU: wholeText(
    `NSW, SA, NT, VIC, QLD, ACT, TAS, New South Wales, Victoria, Queensland, (?:Western|South) Australia, Tasmania`,
  ),
  GB: wholeText(`England, Scotland, Wales, Northern Ireland, (?:(?:North|South|East|West) )?(?:[A-Z]+shire|Sussex|Midlands), Greater (?:London|Manchester),
    Merseyside, Tyne (?:and|&) Wear, Devon, Cornwall, Dorset, Somerset, Cumbria, Suffolk, Essex`),
  DE: wholeText(`Baden-Württemberg, Bayern, Bavaria, Hessen?, Mecklenburg-Vorpommern, Niedersachsen, Nordrhein-Westfalen, North Rhine-Westphalia, NRW,
    Rheinland-Pfalz, Saarland, Sachsen(?:-Anhalt)?, (?:Lower )?Saxony, Schleswig-Holstein, Thüringen`),
  FR: wholeText(
    `[ÎI]le-de-France, Bretagne, Normandie, Occitanie, Grand Est, Hauts-de-France, Nouvelle-Aquitaine, Auvergne-Rhône-Alpes, Pays de la Loire`,
  ),
  ES: wholeText(
    `Catalu(?:ña|nya), Catalonia, Andalucía, Galicia, Asturias, Navarra, País Vasco, Bizkaia, Gipuzkoa, Comunidad (?:de Madrid|Valenciana)`,
  ),
  MX: wholeText(
    `Jalisco, Jal\\.?, Nuevo León, N\\.L\\.?, Yucatán, Estado de México`,
  ),
  BE: wholeText(
    `(?:Oost|West)-Vlaanderen, Vlaams-Brabant, Vlaanderen, Wallonie, Hainaut`,
  ),
  NL: wholeText(
    `(?:Noord|Zuid|North|South)[- ](?:Holland|Brabant), Gelderland, Overijssel, Friesland, Drenthe, Flevoland`,
  ),
};

export function countryOfRegion(name: string): string | undefined {
  return Object.keys(REGIONS).find(country => REGIONS[country]?.test(name));
}
