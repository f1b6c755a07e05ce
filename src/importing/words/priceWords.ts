import {anyOf, wholeWord} from './patterns';

export const FEE =
  wholeWord(`fees?, charges?, tax(?:es)?, vat, levy, postage, delivery, shipping, handling, insurance, protection, donation, discount, voucher, credit, parking, due, owes?, \\S*gebühr\\w*, versand\\w*, mwst,
  \\w*versicherung, rabatt, frais, assurance, tva, gastos, cargos?, comisi[óo]n, seguro, \\w*kosten, lidmaatschap, 手数料, 利用料, ドリンク`);

export const TOTAL = wholeWord(
  `(?:sub)?tota+l\\w*, amount, paid, payment, charged, visa, mastercard, amex, paypal, for (?:both|all|the pair), altogether, \\w*gesamt\\w*, \\w*summe, \\w*betrag, zusammen,
  montant, payé, importe, pagado, \\w*bedrag, betaald, samen, 合計, 総額, 支払`,
);

export const EACH = wholeWord(
  `each, ea, apiece, per (?:ticket|person|stuk|kaart), pp, je, pro \\w+, à(?= ?€? ?\\d), unitaire, chacun, einzelpreis, por entrada, cada, c/u, @`,
);

export const TICKETS = anyOf(
  `(?:e-?)?tickets?, tix, items?, karten?, places?, billets?, entradas?, boletos?, kaart(?:en|jes)?, uds?\\b, unidades, stück, stk, stuks, 枚`,
);

export const NUMBER_WORDS: [number, string][] = [
  [2, `two, both, a pair of, zwei, deux, dos, twee`],
  [3, `three, drei, trois, tres, drie`],
  [4, `four, vier, quatre, cuatro`],
];
