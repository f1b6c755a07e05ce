import {matchKey} from '../../domain/names';
import {anyOf, wholeText} from './patterns';

export const DOORS = `doors?(?: opens?| time| opening)?, gates?(?: opens?), einlass(?:beginn|zeit)?, t[üu]r[öo]ffnung,
  ouverture(?: des portes)?, portes, apertura(?: de)?(?: puertas)?, puertas, (?:zaal|deuren|deur) (?:gaan |gaat )?open(?:en|t)?, deuren, 開場(?:時間)?`;

/** What a ticket calls its fields, without accents. `otherDate` and `other` list the labels whose values are not the show's. */
const LABEL_WORDS = {
  artist: `artists?, headliner, performer, act, band, kunstler, artiste, artista, artiest, アーティスト名?, 出演者?`,
  event: `event(?: name| title)?, performance, production, show (?:name|title), title, what, was, quoi, que, wat, concert,
    veranstaltung, konzert, evenement, spectacle, manifestation, evento, actuacion, concierto, espectaculo, voorstelling, 公演名?, (?:公演)?タイトル,
    イベント名?`,
  venue: `venue(?: name)?, (?:event )?location, where, place, ort, veranstaltungsort, spielstatte, spielort, wo, salle, lieu, ou,
    recinto, inmueble, ubicacion, lugar, sala, donde, locatie, zaal, waar, 会場名?, 場所`,
  address: `(?:venue )?address, adresse, anschrift, direccion, adres, 住所`,
  city: `city, town, stadt, ville, ciudad, stad`,
  date: `(?:event |show |concert |performance |start |new |rescheduled )?date(?: ?(?:&|and|/) ?time)?, when, (?:neuer )?termin, nouvelle date, nueva fecha, nieuwe datum, wann, (?:veranstaltungs)?datum(?: ?(?:&|und|en|/) ?(?:uhrzeit|zeit|tijd))?,
    date et heure, quand, seance, sesion, funcion, fecha(?: y hora| del evento)?, cuando, wanneer, 公演日時?, 開催日時?, 日時, 日程`,
  doors: `${DOORS}, open`,
  start: `(?:start |show ?)?time, starts?, show, beginn, uhrzeit, debut, heure, inicio, hora, aanvang, tijd, 開演`,
  support: `support(?:ing)?(?: acts?)?, openers?, opening act, special guests?, vorband, vorgruppe, (?:premiere|1ere) partie,
    teloner[oa]s?, artista invitad[oa], voorprogramma, ゲスト`,
  price: `(?:ticket |unit )?price, face value, cost, (?:einzel|ticket)?preis, prix(?: unitaire)?, precio, prijs, (?:チケット)?[料代]金`,
  quantity: `qty, quantity, admits?, nombre de (?:places|billets), (?:number of )?tickets, anzahl, menge, quantite, cantidad, (?:(?:no|numero) de )?entradas, aantal, 枚数`,
  subject: `subject, betreff, objet, asunto, onderwerp, 件名`,
  header: `from, to, cc, sent, reply-to, von, an, gesendet, de, a, envoye, para, enviado, van, aan, verzonden`,
  otherDate: `(?:original|old|previous|sale|ship|issue|print|invoice) date, (?:estimated|expected) (?:\\S+ )?(?:date|delivery|arrival),
    (?:order|booking|purchase|payment|delivery|transaction)(?: date| time| placed(?: on)?)?, (?:ordered|purchased|booked)(?: on)?,
    (?:bestell?|kauf|rechnungs|buchungs|aankoop)datum, (?:bestellt|gekauft) am, date (?:de (?:la )?commande|d'achat), fecha (?:de compra|del? pedido), (?:購入|申込|受付)日時?`,
  other: `tour, (?:shipping|billing|delivery) address, (?:liefer|rechnungs)adresse, (?:customer |guest )?name, attendee, titulaire, titular, customer, (?:ticket ?)?holder, buyer,
    promoter, organi[sz]er, presented by, sec, section, row, seats?, block, area, zone, tier, aisle, category, genre, ages, age (?:limit|restrictions?),
    gate, entrance, entry(?: info)?, level, (?:ticket )?type, (?:order|booking|purchase|payment|delivery|transaction) (?:number|reference|id|no\\.?|method),
    reference, bereich, reihe, platz, eingang, kategorie, veranstalter, bestellnummer, nom, rang, porte, categorie, organisateur,
    nombre, fila, asiento, seccion, sector, zona, puerta, organizador, naam, rij, stoel, vak, ingang, 席種, 座席, 整理番号, 氏名, 主催`,
};

export type Label = keyof typeof LABEL_WORDS;

const LABELS = Object.entries(LABEL_WORDS).map(([label, words]) => ({
  label: label as Label,
  pattern: wholeText(words),
}));

const ANY_LABEL = anyOf(Object.values(LABEL_WORDS).join(', '));
const MORE_LABELS = new RegExp(`^(?:(?: ?/ ?| )${ANY_LABEL}){1,4}$`);

export function labelNamed(text: string): Label | undefined {
  const key = matchKey(text).replace(/^¿| ?[:?]$/g, '');
  return LABELS.find(({pattern}) => pattern.test(key))?.label;
}

/** Also takes several labels, such as "DOORS SECTION ROW" or "Doors / Start", of whose values only the first can be told apart. */
export function leadingLabel(text: string): Label | undefined {
  const [, first = '', others = ''] =
    /^([^ /]+)(.*)/.exec(matchKey(text)) ?? [];
  return (
    labelNamed(text) ??
    (MORE_LABELS.test(others) ? labelNamed(first) : undefined)
  );
}
