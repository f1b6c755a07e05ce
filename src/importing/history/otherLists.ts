import {matchKey} from '../../domain/names';
import {MAX_COLUMNS} from '../limits';
import {wholeWord} from '../words/patterns';
import type {Column} from './columns';
import type {Layout} from './layout';

/** The headings of records, plays, films, books, money, journeys and exercise, without accents. */
const OTHER_HEADING =
  wholeWord(`albums?, tracks?, label, catalog(?:ue)?, format, released?, isrc, plays, play count, duration, condition,
  director, runtime, imdb, letterboxd, rewatch, watched, films?, movies?, episode, regie, regisseur, realisateur, pelicula,
  author, isbn\\d*, publisher, pages, autor, auteur, verlag, editeur, editorial,
  balance, debit, credit, payee, merchant, account, transaction, iban, expenses?, saldo, buchungstag, verwendungszweck, solde, libelle, concepto, rekening, af bij,
  flight, airline, destination, distance, calories, pace, opponent, home team,
  アルバム, 曲名, 監督, 著者, 残高, 摘要`);

const ONLY_OF_SHOWS: Column[] = [
  'venue',
  'city',
  'support',
  'festival',
  'doors',
];

/** Whether a sheet lists records, films, payments or the like. */
export function isOtherList(headings: string[], {columns}: Layout): boolean {
  return (
    !ONLY_OF_SHOWS.some(column => columns.includes(column)) &&
    headings
      .slice(0, MAX_COLUMNS)
      .some(heading => OTHER_HEADING.test(matchKey(heading)))
  );
}
