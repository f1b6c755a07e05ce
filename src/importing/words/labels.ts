import {matchKey} from '../../domain/names';
import {anyOf, wholeText} from './patterns';

export const DOORS = `doors?(?: opens?| time| opening)?, gates?(?: opens?), einlass(?:beginn|zeit)?, (?:t[üu]r|saal)[öo]ffnung,
  ouverture(?: des portes)?, portes, apertura(?: de)?(?: puertas)?, puertas, (?:zaal|deuren|deur|poort(?:en)?|terrein) (?:gaan |gaat )?open(?:en|t)?, deuren, inloop, acceso(?= a (?:partir de )?las), 開場(?:時間)?`;

/** What a ticket calls its fields, without accents. `otherDate` and `other` list the labels whose values are not the show's. */
const LABEL_WORDS = {
  artist: `artists?, headliner, performer, act, band, kunstler, artiste, artista, artiest, (?:出演)?アーティスト名?, 出演者?`,
  event: `event(?: name| title)?, performance, production, show (?:name|title), title, what, was, quoi, que, wat, concert,
    veranstaltung, konzert, evenement, spectacle, manifestation, evento, actuacion, concierto, espectaculo, voorstelling, 公演名?, (?:公演)?タイトル,
    イベント名?`,
  venue: `venue(?: name)?, (?:event )?location, where, place, ort, veranstaltungsort, spielstatte, spielort, wo, salle, lieu, ou,
    recinto, inmueble, ubicacion, lugar, sala, donde, locatie, plaats, zaal, waar, (?:開催|公演)?会場名?, (?:開催)?場所, lokal, veranstaltungsstatte, halle, saal, endroit, lieu de l'evenement, local, sede, espacio`,
  address: `(?:venue )?address, adresse, anschrift, direccion, adres, 住所`,
  city: `city, town, stadt, ville, ciudad, stad`,
  date: `(?:event |show |concert |performance |start |new |rescheduled )?date(?: ?(?:&|and|/) ?time)?, when, (?:neuer )?termin, nouvelle date, nueva fecha, nieuwe datum, wann, (?:veranstaltungs)?datum(?: ?(?:&|und|en|/) ?(?:uhrzeit|zeit|tijd))?,
    date et heure, quand, seance, sesion, funcion, fecha(?: y hora| del evento)?, cuando, wanneer, 公演日時?, 開催日時?, ご?来[店場]日時?, 日付, 日時, 日程`,
  doors: `${DOORS}, open`,
  start: `(?:start |show ?)?time, (?:show |event )?starts?, show, set(?: time)?, scheduled, on stage, beginn, uhrzeit, debut, heure, inicio, hora, aanvang, tijd, horaire, horario, 開演(?:時間)?, 時間, ステージ`,
  support: `support(?:ing|s)?(?: acts?| artists?| bands?)?, openers?, opening acts?, also (?:playing|appearing), special guests?, vorband, vorgruppe, (?:premiere|1ere) partie,
    teloner[oa]s?, (?:artistas?|grupos?|bandas?) invitad[oa]s?, banda soporte, vorprogramm, voorprogramma, (?:スペシャル)?ゲスト(?:アクト)?, (?:サポート|オープニング)・?アクト, o\\.a\\.?, 対バン, 共演`,
  price: `(?:ticket |unit )?price, face value, cost, (?:einzel|ticket)?preis, stuckpreis, prix(?: unitaire)?, precio(?: unitario)?, pvp, prijs, (?:チケット)?[料代]金, ミュージック・?チャージ`,
  quantity: `qty, quantity, admits?, nombre de (?:places|billets), (?:number of )?tickets, anzahl, menge, quantite, cantidad, (?:(?:no|numero) de )?entradas, aantal, qte, 枚数, 人数`,
  subject: `subject, betreff, objet, asunto, onderwerp, 件名`,
  header: `from, to, cc, sent, reply-to, von, an, gesendet, de, a, envoye, para, enviado, van, aan, verzonden`,
  otherDate: `(?:original|old|previous|sale|ship|issue|print|invoice) date, (?:estimated|expected) (?:\\S+ )?(?:date|delivery|arrival),
    (?:order|booking|purchase|payment|delivery|transaction)(?: date| time| placed(?: on)?)?, (?:ordered|purchased|booked)(?: on)?,
    (?:bestell?|kauf|rechnungs|buchungs|aankoop)datum, (?:bestellt|gekauft) am, date (?:de (?:la )?commande|d'achat), fecha (?:de compra|del? pedido), (?:購入|申込|受付)日時?`,
  other: `tour, calendar, alert, seating, owner, party size, (?:shipping|billing|delivery) address, (?:liefer|rechnungs)adresse, (?:customer |guest )?name, attendee, titulaire, titular, customer, (?:ticket ?)?holder, buyer,
    promoter, organi[sz]er, presented by, sec, section, row, seats?, block, area, zone, tier, aisle, category, genre, ages, age (?:limit|restrictions?),
    gate, entrance, (?:last )?entry(?: info)?, curfew, ends?(?: time)?, finish, ende, fin, einde, 終演, level, (?:ticket )?type, (?:order|booking|purchase|payment|delivery|transaction) (?:number|reference|id|no\\.?|method),
    reference, bereich, ebene, loge, sitz(?:platz)?, tribune, preiskategorie, rangee, siege, bloc, acces, niveau, acceso, butaca, silla, nivel, tarifa, asistente, reihe, platz, eingang, kategorie, veranstalter, bestellnummer, nom, rang, porte, categorie, organisateur,
    nombre, fila, asiento, seccion, sector, zona, puerta, organizador, naam, rij, stoel, vak, ingang, 席種, 座席, 整理番号, 氏名, お名前, お席, 券種, 主催`,
};

/** A total is a label only in a row of others, since it also ends a column of charges. */
export type Label = keyof typeof LABEL_WORDS | 'total';

const LABELS = Object.entries(LABEL_WORDS).map(([label, words]) => ({
  label: label as Label,
  pattern: wholeText(words),
}));

const ANY_LABEL = anyOf(Object.values(LABEL_WORDS).join(', '));
const MORE_LABELS = new RegExp(`^(?:(?: ?[/|&·-] ?| )${ANY_LABEL}){1,4}$`);

const keyOf = (text: string): string =>
  matchKey(text).replace(/^¿| ?[:?]$/g, '');

export function labelNamed(text: string): Label | undefined {
  const key = keyOf(text);
  return LABELS.find(({pattern}) => pattern.test(key))?.label;
}

/** Also takes several labels, such as "DOORS SECTION ROW" or "Doors / Start", of whose values only the first can be told apart. */
export function leadingLabel(text: string): Label | undefined {
  const [, first = '', others = ''] = /^([^ /]+)(.*)/.exec(keyOf(text)) ?? [];
  return (
    labelNamed(text) ??
    (MORE_LABELS.test(others) ? labelNamed(first) : undefined)
  );
}
