import {matchKey} from '../../domain/names';
import {wholeText, wholeWord} from './patterns';

export const VENUE_WORD =
  wholeWord(`arena, stadium, \\w*stadion, stade, estadio, \\w*halle?, (?:amphi)?th[eé][aâ]t(?:re|er), teatro, auditori(?:um|o), ballroom, club, klub,
  academy, cent(?:er|re), pavilion, gardens?, park, bowl, \\w*dome, forum, coliseum, palace, palais, palacio, palau, palladium, rooms?, lounge, tavern, saloon, bar, pub, caf[eé],
  church, chapel, opera, institute, union, warehouse, factory, \\w*fabrik, field, grounds, house, \\w*haus, \\w*bühne, \\w*saal, salle, z[ée]nith, sala, \\w*zaal, \\w*podium,
  ホール, アリーナ, ドーム, 館, 劇場`);

export const STREET_WORD =
  wholeWord(`st, street, rd, road, ave?, avenue, blvd, boulevard, dr, drive, lane, ln, way, pl, place, plaza, square, quay, pkwy, hwy, broadway,
  \\S*(?:stra(?:ß|ss)e|str|platz|allee|weg|damm|ufer|gasse|ring), rue, quai, bd, calle, paseo, avenida, avda, carrer, \\S*(?:straat|laan|plein|kade|gracht|schans)`);

/** States and provinces, which stand between a city and its country. */
export const REGIONS: Record<string, RegExp> = {
  US: wholeText(`A[LKZR], C[AOT], D\\.?C\\.?, FL, GA, HI, I[DLNA], K[SY], LA, M[EDAINSOT], N[EVHJMYCD], O[HKR], PA, RI, S[CD], T[NX], UT, V[TA], W[AVIY],
    Alabama, Alaska, Arizona, Arkansas, California, Colorado, Connecticut, Delaware, District of Columbia, Florida, Georgia, Hawaii, Idaho, Illinois, Indiana, Iowa,
    Kansas, Kentucky, Louisiana, Maine, Maryland, Massachusetts, Michigan, Minnesota, Mississippi, Missouri, Montana, Nebraska, Nevada,
    New (?:Hampshire|Jersey|Mexico|York), (?:North|South) (?:Carolina|Dakota), Ohio, Oklahoma, Oregon, Pennsylvania, Rhode Island, Tennessee, Texas, Utah,
    Vermont, (?:West )?Virginia, Washington, Wisconsin, Wyoming`),
  CA: wholeText(
    `ON, QC, BC, AB, MB, NS, NB, Ontario, Qu[eé]bec, British Columbia, Alberta, Manitoba, Nova Scotia, Saskatchewan`,
  ),
  AU: wholeText(
    `NSW, VIC, QLD, ACT, TAS, New South Wales, Victoria, Queensland, (?:Western|South) Australia, Tasmania`,
  ),
  GB: wholeText(`England, Scotland, Wales, Northern Ireland`),
};

/** Big touring stops. They help where a line gives no other sign of being a place; any other city is known by its position. */
const CITIES = new Set(
  `london, manchester, birmingham, glasgow, edinburgh, leeds, liverpool, bristol, brighton, cardiff, newcastle, nottingham, sheffield, oxford, cambridge,
  southampton, norwich, belfast, dublin, cork, new york, brooklyn, los angeles, san francisco, oakland, san diego, chicago, boston, seattle, portland, austin,
  dallas, houston, denver, nashville, atlanta, miami, philadelphia, washington, detroit, minneapolis, las vegas, new orleans, phoenix, toronto, montreal,
  vancouver, sydney, melbourne, brisbane, perth, adelaide, auckland, wellington, berlin, hamburg, munchen, munich, koln, cologne, frankfurt, stuttgart,
  dusseldorf, leipzig, dresden, hannover, bremen, dortmund, nurnberg, wien, vienna, zurich, basel, geneve, paris, lyon, marseille, lille, bordeaux, toulouse,
  nantes, rennes, strasbourg, bruxelles, brussel, brussels, antwerpen, gent, madrid, barcelona, valencia, sevilla, bilbao, malaga, zaragoza, lisboa, lisbon,
  porto, amsterdam, rotterdam, utrecht, den haag, tilburg, eindhoven, groningen, nijmegen, milano, milan, roma, rome, copenhagen, stockholm, oslo, helsinki,
  prague, warsaw, budapest, mexico city, ciudad de mexico, buenos aires, santiago, sao paulo, tokyo, osaka, seoul, singapore, 東京, 大阪, 名古屋, 横浜, 福岡, 札幌`.split(
    /,\s+/,
  ),
);

export function isKnownCity(text: string): boolean {
  return CITIES.has(matchKey(text));
}
