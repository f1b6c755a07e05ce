import {anyOf, wholeWord} from './patterns';

export const FEE =
  wholeWord(`fees?, (?<!music |cover )charges?, minimum, rental, upgrade, add-on, locker, cloakroom, shuttle, membership, merch\\w*, garderobe, vestiaire, kluisje, tax(?:es)?, vat, levy, postage, delivery, shipping, handling, insurance, protection, donation, discount, saved?, savings?, off, refund\\w*, gift card, voucher, credit, parking, due, owes?, \\S*gebühr\\w*, versand\\w*, mwst,
  \\w*versicherung, rabatt, gutschein, gespart, spende, porto, frais, assurance, tva, remise, réduction, économisé, gastos, cargos?, comisi[óo]n, seguro, descuento, ahorr\\w+, iva, envío,
  \\w*kosten, lidmaatschap, korting, bespaard, btw, donatie, 割引, 送料, 手数料, 利用料, サービス料, ドリンク`);

export const TOTAL = wholeWord(
  `(?:sub)?tota+l\\w*, amount, paid, payment, charged, visa, mastercard, amex, paypal, for (?:both|all|the pair), altogether, \\w*gesamt\\w*, \\w*summe, \\w*betrag, zusammen,
  montant, payé, importe, pagado, \\w*bedrag, betaald, samen, 合計, 総額, 支払`,
);

/** Unlike "Total", these do not say that anything was added up. */
export const MERE_AMOUNT = new RegExp(
  `(?:^|: )${anyOf(`amount, paid, betrag, montant, importe, bedrag`)}(?!:? (?:tot|paid|pay|by|with|pag))`,
  'i',
);

export const EACH = wholeWord(
  `each, ea, apiece, (?<=/ ?)(?:ticket|person|karte|stück|billet|place|entrada|ud|stuk|枚), unit(?:ario)?, par (?:billet|place|personne), por persona, stückpreis, 単価, per (?:ticket|person|stuk|kaart), pp, je, pro \\w+, à(?= ?€? ?\\d), unitaire, chacun, einzelpreis, por entrada, cada, c/u, @`,
);

export const TICKETS = anyOf(
  `(?:e-?)?tickets?, tix, items?, karten?, places?, billets?, entradas?, bolet[oa]s?, kaart(?:en|jes)?, uds?\\b, unidades, stück, stk, stuks, 枚`,
);

export const NUMBER_WORDS: [number, string][] = [
  [2, `two, both, a pair of, zwei, deux, dos, twee`],
  [3, `three, drei, trois, tres, drie`],
  [4, `four, vier, quatre, cuatro`],
];

/** A digit after one of these is no count of tickets. */
export const NUMBERED = wholeWord(
  `${anyOf(`tier, phase, release, level, row, seat, block, section, table, [ck]at\\S*, pk, preis(?:gruppe|klasse), reihe, platz, sitz, rang, siège, place, série, zon[ae], fila, asiento, butaca, tramo, fase, rij, stoel, vak`)} \\d(?= )`,
);
