import {maxBy} from 'es-toolkit/array';
import {mapValues} from 'es-toolkit/object';
import {matchKey} from '../../domain/names';
import {MAX_COLUMNS} from '../limits';
import {wholeText} from '../words/patterns';

/** What a column can hold: its name in the app, and the headings that suggest it, without accents. */
export const COLUMNS = {
  artist: {
    label: 'Artist',
    headings: `(?:main )?(?:artists?|bands?|acts?)(?: name| seen)?, headliners?, performers?, line ?up, who(?: did you see| played)?, wer, qui, quien, wie, kunstler(?:in)?, interpret(?:en)?, haupt(?:act|band), tete d affiche, cabeza de cartel, hoofdact, artistes?, groupes?, artistas?, grupos?, bandas?, groups?, musicians?, singers?, artiest(?:en)?, アーティスト名?, 出演者?, (?:バンド|グループ|歌手)名?`,
  },
  support: {
    label: 'Support acts',
    headings: `supports?, supported by, who (?:opened|supported), support(?:ing)? (?:acts?|bands?|artists?), openers?, opening(?: acts?| bands?)?, special guests?, vorbands?, (?:other|additional) (?:acts?|bands?|artists?), also (?:saw|playing|appearing), guests, warm ?up, vorgruppen?, (?:premieres?|1e?re) parties?, teloneros?, invitados?, (?:banda )?soporte, (?:artistas?|grupos?|bandas?) invitad[oa]s?, vorprogramm, voorprogramma, 対バン, 共演, ゲスト`,
  },
  role: {
    label: 'Headliner or support',
    headings: `billing, role(?: name)?, slot, (?:is )?headlin(?:er?|ing), headliner (?:or )?(?:support|opener), (?:act|set|artist) type, rolle, rol`,
  },
  date: {
    label: 'Date',
    headings: `(?:start |show |event |concert |gig )?date(?: seen| attended| time| of \\w+)?, iso(?: date)?, when(?: was .+)?, datum, wann, termin, quand, fecha, cuando, wanneer, 日付, 年月日, 日にち, 開催日, 公演日, 参[戦加]日, 日程, 日時`,
  },
  year: {label: 'Year', headings: `year, yr, jahr, annee, ano, jaar, 年`},
  month: {label: 'Month', headings: `month, monat, mois, mes, maand, 月`},
  day: {label: 'Day of the month', headings: `day, tag, jour, dia, dag, 日`},
  venue: {
    label: 'Venue',
    headings: `venue(?: name| location)?, hall, club, halle, veranstaltungsort, spielstatte, spielort, lokal, lokalitat, buhne, saal, arena, theat(?:re|er), salle(?: de concert)?, local, foro, escenario, poppodium, ライブハウス, ハコ, recinto, sala, zaal, podium, 会場名?`,
  },
  city: {
    label: 'City',
    headings: `(?:venue )?(?:city|town)(?: name| state| country| town)?, suburb, locality, metro, stadt, ville, commune, ciudad, municipio, localidad, stad, plaats, gemeente, localite, poblacion, 都市, 開催地, 都道府県, 地域`,
  },
  country: {
    label: 'Country',
    headings: `country(?: code)?, land, pays, pais, 国`,
  },
  festival: {label: 'Festival', headings: `festival(?: name)?, フェス`},
  type: {
    label: 'Kind of show',
    headings: `(?:nonstandard concert |event |show )?type, kind, category, typ, art, kategorie, categorie, tipo, categoria, soort, 種別, 種類`,
  },
  status: {label: 'Status', headings: `status, statut, estado`},
  doors: {
    label: 'Doors time',
    headings: `doors?(?: time| open)?, einlass, portes, puertas, 開場`,
  },
  rating: {
    label: 'Rating',
    headings: `(?:my )?(?:rating|score|stars)(?: out of)?(?: \\d+)*, bewertung, sterne, etoiles, valoracion, puntuacion, nota, cijfer, waardering, 評価`,
  },
  price: {
    label: 'Price',
    headings: `(?:ticket ?)?(?:price|cost|preis|prix|precio|prijs)(?: paid| per ticket| (?:in )?(?:[a-z]{3}|[$£€¥]))?, [$£€¥], (?:amount )?paid, spent, how much, face value, kosten, eintritt, cout, tarif, coste, (?:チケット)?料金, 価格, 金額, チケット代`,
  },
  quantity: {
    label: 'Number of tickets',
    headings: `qty, quantity, (?:(?:number|no|num) )?(?:of )?(?:tickets|tix), anzahl(?: tickets| karten)?, quantite, (?:nombre|nb) de places, cantidad, entradas, aantal, 枚数`,
  },
  currency: {
    label: 'Currency',
    headings: `currency, wahrung, devise, moneda, valuta, 通貨`,
  },
  companions: {
    label: 'Crew',
    headings: `companions?, (?:went |who |seen |attended |who i went )?with(?: whom?)?, friends?, company, begleitung, mit(?: wem)?, avec(?: qui)?, accompagnee? de, con(?: quien(?: fui)?)?, acompanantes?, met(?: wie)?, 同行者`,
  },
  notes: {
    label: 'Notes',
    headings: `notes?, comments?, review, memories, remarks, thoughts, notiz(?:en)?, bemerkung(?:en)?, kommentar, commentaires?, remarques?, notas, comentarios?, opmerking(?:en)?, notities?, メモ, 感想`,
  },
  lat: {
    label: 'Latitude',
    headings: `(?:venue )?lat(?:itude)?, breitengrad, latitud`,
  },
  lng: {
    label: 'Longitude',
    headings: `(?:venue )?(?:lng|lon|long|longitude), langengrad, longitud`,
  },
};

export type Column = keyof typeof COLUMNS;

/** Under such a heading stand the names of events, with their tours and support acts. */
export const EVENT_HEADING = wholeText(
  `(?:concert|event|show|gig)(?:[ _]?(?:name|title))?, title, subject, summary, titel, titre, konzert, veranstaltung, spectacle, evenement, concierto, evento, (?:公演|ライブ|イベント)名`,
);

/** Headings that mean a column only when no plainer heading does, in order of preference. */
const VAGUE_PLACE = wholeText(
  `location, place, where(?: was .+)?, ort, wo, lieu, ou, endroit, sitio, ubicacion, spot, plek, lugar, donde, locatie, waar, 場所`,
);
const VAGUE_HEADINGS: [Column, RegExp][] = [
  ['artist', wholeText(`name, nom, nombre, naam, what, was, quoi, que, wat`)],
  ['artist', EVENT_HEADING],
  ['support', wholeText(`bands, acts, line ?up`)],
  ['venue', VAGUE_PLACE],
  ['city', VAGUE_PLACE],
  ['city', wholeText(`(?:venue )?address, adresse, direccion, adres`)],
  [
    'price',
    wholeText(`ticket, karte, billett?, entrada, boleto, kaartje, チケット`),
  ],
  [
    'price',
    wholeText(`(?:order )?tota+l, amount, gesamt(?:preis)?, montant, importe`),
  ],
];
const PLAIN_HEADINGS = mapValues(COLUMNS, ({headings}) => wholeText(headings));
const HEADINGS: [Column, RegExp][] = [
  ...(Object.entries(PLAIN_HEADINGS) as [Column, RegExp][]),
  ...VAGUE_HEADINGS,
];

const FOUND_BY_WORD: Column[] = [
  'support',
  'companions',
  'rating',
  'price',
  'date',
  'city',
  'artist',
  'venue',
];
/** The day of an order is not the day of its show. */
export const ORDER_DATE =
  /^(?=.*dat[eu])(?=.*(?:order|booking|payment|purchase|invoice|bestel|kauf|achat|commande))/i;
const ABOUT_SOMETHING_ELSE =
  /\b(?:not|id|url|link|count|times|genre|added|created|updated|end|bought|purchased?|origin)\b/;

export const HEADER_SEARCH_ROWS = 30;

/** What each column holds, going by its heading. Null is a column that is not imported. */
export function columnsNamed(headings: string[]): (Column | null)[] {
  const keys = headings.slice(0, MAX_COLUMNS).map(heading =>
    matchKey(heading.slice(0, 60).replace(/([a-z]{2})([A-Z][a-z])/g, '$1 $2'))
      .replace(/\(.*\)|\[.*\]|(?<=^venue) ?[/,&].*/g, '')
      .replace(/[^\p{L}\p{N}$£€¥]+/gu, ' ')
      .trim(),
  );
  const columns: (Column | null)[] = keys.map(key =>
    PLAIN_HEADINGS.support.test(key) ? 'support' : numberedColumn(key),
  );
  const assign = (column: Column, isMatch: (key: string) => boolean): void => {
    const index = keys.findIndex(
      (key, position) =>
        !columns[position] && !ORDER_DATE.test(key) && isMatch(key),
    );
    if (index >= 0 && !columns.includes(column)) {
      columns[index] = column;
    }
  };

  HEADINGS.forEach(([column, pattern]) =>
    assign(column, key => pattern.test(key)),
  );
  // In a row that has one plain heading, a telling word is enough for the others: "Total cost".
  if (columns.some(Boolean)) {
    FOUND_BY_WORD.forEach(column =>
      assign(
        column,
        key =>
          !ABOUT_SOMETHING_ELSE.test(key) &&
          key.split(' ').some(word => PLAIN_HEADINGS[column].test(word)),
      ),
    );
  }
  return columns;
}

/** "Opener 1", "Opener 2". After "Band 1", the other bands are support. */
function numberedColumn(key: string): Column | null {
  const [, name = '', number] = /^(.+?) ?(\d\d?)$/.exec(key) ?? [];
  const [column] = HEADINGS.find(([, pattern]) => pattern.test(name)) ?? [];
  if (column === 'artist') {
    return number === '1' ? column : 'support';
  }
  return column && canRepeat(column) ? column : null;
}

export function canRepeat(column: Column | null): boolean {
  return column === 'support' || column === 'companions' || column === 'notes';
}

export function findHeader(
  rows: string[][],
): {index: number; matches: number} | undefined {
  const scored = rows.slice(0, HEADER_SEARCH_ROWS).map((row, index) => ({
    index,
    matches: columnsNamed(row).filter(Boolean).length,
  }));
  return maxBy(
    scored.filter(({matches}) => matches >= 2),
    ({matches}) => matches,
  );
}
